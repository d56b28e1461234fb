const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { require: requireTypeScript } = require('tsx/cjs/api');

module.exports = class SamerollEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.requireInNode = path => requireTypeScript(path, __filename);
  }
};
