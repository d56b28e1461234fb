const { createTransformer } = require('babel-jest');

const { plugins } = require('../../../mobile/babel.config');

module.exports = createTransformer({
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
