const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { require: requireTypeScript } = require('tsx/cjs/api');

module.exports = class SamerollEnvironment extends ReactNativeEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    this.global.requireInNode = path => requireTypeScript(path, __filename);
    this.global.setTimeout = (...parameters) => {
      const timer = setTimeout(...parameters);
      this.timers.push(new WeakRef(timer));
      return timer;
    };
  }

  async teardown() {
    // TanStack Query's five-minute garbage collection timers would keep Jest from exiting.
    this.timers.forEach(timer => clearTimeout(timer.deref()));
    await super.teardown();
  }
};
