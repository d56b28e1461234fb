const reactNativePreset = require('@react-native/jest-preset/jest-preset');

// Inherited by the workers. Rendering allocates so fast that the default 16 MB causes frequent collections.
process.env.NODE_OPTIONS = `${process.env.NODE_OPTIONS ?? ''} --max-semi-space-size=64`;

// Packages that are published as ES modules, Flow or TypeScript, or that contain worklets.
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@dr.pogodin',
  '@gorhom',
  '@kingstinct',
  '@legendapp',
  '@noble',
  '@shopify',
  'lucide-react-native',
  'standard-navigation',
  'plist',
  'uuid',
];

// Parts of those packages that are already plain CommonJS.
const PRECOMPILED_PATHS = [
  'react-native/Libraries/Renderer/implementations/',
  'react-native-(screens|svg)/lib/commonjs/(?!fabric/)',
  '@legendapp/list/react-native.js',
];

const BOTH_PLATFORM_TESTS = [
  '<rootDir>/{mobile,dev/fakes}/**/*.test.tsx',
  '<rootDir>/e2e/acceptance/*.test.tsx',
  // These screens read Platform.
  '<rootDir>/e2e/app/{signIn,workouts}.test.tsx',
];

// The other whole-app tests run once, divided between the platforms by their first letter.
const IOS_APP_TESTS = '<rootDir>/e2e/app/[a-m]*.test.tsx';
const ANDROID_APP_TESTS = '<rootDir>/e2e/app/[^a-m]*.test.tsx';

// These render nothing, so one platform runs them.
const LOGIC_TESTS = '<rootDir>/{mobile,dev/fakes,dev/scenes}/**/*.test.{js,ts}';

// Each read of a global in Jest's sandbox calls into Node. These become module parameters instead.
const INJECTED_GLOBALS = [
  '__DEV__',
  'Array',
  'Boolean',
  'Error',
  'Function',
  'JSON',
  'Map',
  'Math',
  'Number',
  'Object',
  'Promise',
  'Reflect',
  'Set',
  'String',
  'WeakMap',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    testMatch,
    roots: ['<rootDir>/mobile', '<rootDir>/dev', '<rootDir>/e2e'],
    haste: { ...reactNativePreset.haste, defaultPlatform: platform },
    resolver: '<rootDir>/dev/testing/jest/resolver.cjs',
    testEnvironment: '<rootDir>/dev/testing/jest/environment.cjs',
    globals: { __DEV__: true },
    sandboxInjectedGlobals: INJECTED_GLOBALS,
    transform: {
      '/(backend/src/.+|dev/testing/test[^/]+)\\.ts$':
        '<rootDir>/dev/testing/jest/nodeModuleTransformer.cjs',
      '\\.(js|mjs|ts|tsx)$': '<rootDir>/dev/testing/jest/transformer.cjs',
      '\\.(jpg|png)$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    transformIgnorePatterns: [
      `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
      `node_modules/(${PRECOMPILED_PATHS.join('|')})`,
    ],
    setupFiles: [
      ...reactNativePreset.setupFiles,
      '<rootDir>/dev/testing/jest/loadCanvasKit.cjs',
      '@shopify/react-native-skia/jestSetup.js',
      'react-native-gesture-handler/jestSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/jest/setup.ts'],
  };
}

module.exports = {
  projects: [
    createProject('ios', [...BOTH_PLATFORM_TESTS, IOS_APP_TESTS, LOGIC_TESTS]),
    createProject('android', [...BOTH_PLATFORM_TESTS, ANDROID_APP_TESTS]),
  ],
  // Even on 2 cores, since tests often wait on timers. Each worker holds up to 12 PostgreSQL connections.
  maxWorkers: 5,
  workerIdleMemoryLimit: '1200MB',
  testTimeout: 180_000,
};
