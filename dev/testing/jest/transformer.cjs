const { createTransformer } = require('babel-jest');

const { plugins } = require('../../../mobile/babel.config');

const transformer = createTransformer({
  babelrc: false,
  configFile: false,
  // Like Metro's inline requires, lazy imports evaluate a module on its first use.
  presets: [
    [
      'module:@react-native/babel-preset',
      { lazyImportExportTransform: () => true },
    ],
  ],
  plugins,
});

module.exports = {
  ...transformer,
  // The output does not depend on the project, so configString stays out of the key.
  getCacheKey: (source, path, options) =>
    transformer.getCacheKey(source, path, { ...options, configString: '' }),
};
