/** Forbids each layer to import the layers listed before it. */
function createLayerZones(sourceDirectory, layers) {
  const paths = layers.map(names =>
    names.map(name => `${sourceDirectory}/${name}`),
  );
  return paths.slice(1).map((target, index) => ({
    target,
    from: paths.slice(0, index + 1).flat(),
    message:
      'A layer imports only the layers below it; see docs/architecture.md.',
  }));
}

export const IMPORT_ZONES = [
  ...createLayerZones('backend/src', [
    ['server'],
    ['handlers', 'jobs', 'middleware'],
    ['services'],
    ['repository'],
    ['auth', 'config', 'db', 'storage', 'utils'],
  ]),
  {
    target: ['backend/src/handlers', 'backend/src/jobs'],
    from: 'backend/src/repository',
    except: ['./jobs.ts'],
    message: 'Handlers and jobs call services, which check access.',
  },
  ...createLayerZones('mobile/src', [
    ['app'],
    ['navigation/screenGroups'],
    ['screens'],
    ['features'],
    ['components'],
    ['context', 'theme'],
    ['offline'],
    ['api'],
    ['device', 'utils'],
  ]),
  {
    target: [
      'api',
      'app',
      'components',
      'context',
      'features',
      'navigation',
      'notifications',
      'offline',
      'screens',
      'theme',
      'utils',
    ].map(name => `mobile/src/${name}`),
    from: 'mobile/src/device/native',
    message: 'Only an entry point imports native adapters. Call useDevice().',
  },
  {
    target: ['backend', 'contracts', 'mobile'],
    from: ['dev', 'e2e', 'bench'],
    message: 'The product must work with dev/ deleted.',
  },
  { target: ['contracts', 'mobile'], from: 'backend' },
  { target: ['backend', 'contracts'], from: 'mobile' },
];

export const DEVICE_LIBRARY_PATTERN = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@kingstinct/react-native-healthkit',
    '@notifee/react-native',
    '@react-native-async-storage/*',
    '@react-native-camera-roll/*',
    '@react-native-community/datetimepicker',
    '@react-native-community/netinfo',
    'react-native-capture-protection',
    'react-native-compressor',
    'react-native-contacts',
    'react-native-haptic-feedback',
    'react-native-health-connect',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-maps',
    'react-native-share',
    'react-native-view-shot',
    'react-native-vision-camera',
  ],
  message: 'Only mobile/src/device/native imports device libraries.',
};

export const OVERSIZED_IMPORTS = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/NAME; the root adds 1.9 MB.',
  },
  { name: 'libphonenumber-js', message: 'Import libphonenumber-js/min.' },
];
