const { mergeConfig } = require('@react-native/metro-config');

const appConfig = require('../../mobile/metro.config');

module.exports = mergeConfig(appConfig, {
  // Debug builds request /index.bundle, which Metro resolves against the server root.
  server: { unstable_serverRoot: __dirname },
});
