const reactNativePreset = require('@react-native/jest-preset/jest-preset');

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

const COMPONENT_TESTS = [
  '<rootDir>/{mobile,dev/fakes}/**/*.test.tsx',
  '<rootDir>/e2e/{acceptance,app}/*.test.tsx',
];

// These render nothing, so one platform runs them.
const LOGIC_TESTS = [
  '<rootDir>/{mobile,dev/fakes,dev/scenes}/**/*.test.{js,ts}',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    testMatch,
    roots: ['<rootDir>/mobile', '<rootDir>/dev', '<rootDir>/e2e'],
    haste: { ...reactNativePreset.haste, defaultPlatform: platform },
    resolver: '<rootDir>/dev/testing/jest/resolver.cjs',
    testEnvironment: '<rootDir>/dev/testing/jest/environment.cjs',
    transform: {
      '/(backend/src/.+|dev/testing/test[^/]+)\\.ts$':
        '<rootDir>/dev/testing/jest/nodeModuleTransformer.cjs',
      '\\.(js|mjs|ts|tsx)$': '<rootDir>/dev/testing/jest/transformer.cjs',
      '\\.(jpg|png)$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    transformIgnorePatterns: [
      `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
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
    createProject('ios', [...COMPONENT_TESTS, ...LOGIC_TESTS]),
    createProject('android', COMPONENT_TESTS),
  ],
  // Each worker holds a backend with its own PostgreSQL connections.
  maxWorkers: Math.min(require('node:os').availableParallelism(), 4),
  workerIdleMemoryLimit: '1200MB',
  testTimeout: 180_000,
};
