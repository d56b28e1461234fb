const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const {
  assertReleaseEnvironment,
  getCacheVersion,
} = require('./buildEnvironment');

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // node_modules and the contracts workspace are in the repository root.
  watchFolders: [path.resolve(__dirname, '..')],
  cacheVersion: getCacheVersion(process.env),
  transformer: {
    // Metro calls this once per bundle, so the check covers Xcode and Gradle builds alike.
    getTransformOptions(entryFiles, options, getDependenciesOf) {
      if (!options.dev) {
        assertReleaseEnvironment(process.env);
      }
      return defaultConfig.transformer.getTransformOptions(
        entryFiles,
        options,
        getDependenciesOf,
      );
    },
  },
});
