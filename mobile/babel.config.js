const path = require('node:path');

const BUILD_CONFIG_PATH = path.join(__dirname, 'src/config/buildConfig.ts');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // Must be last.
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      // Limited to one file, so that no dependency can copy a variable of the build machine into the bundle.
      test: filename => filename === BUILD_CONFIG_PATH,
      plugins: ['transform-inline-environment-variables'],
    },
  ],
};
