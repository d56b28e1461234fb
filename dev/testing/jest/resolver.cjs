const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveForReanimated = require('react-native-reanimated/jest/resolver');

// The worklets plugin cannot compile bottom-sheet's CommonJS build, so use Metro's entry point.
function selectEntryPoint(manifest) {
  return manifest.name === '@gorhom/bottom-sheet'
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;
}

module.exports = (request, options) =>
  resolveForReanimated(request, {
    ...options,
    defaultResolver: (path, { extensions }) =>
      resolveForReactNative(path, {
        ...options,
        extensions,
        packageFilter: selectEntryPoint,
      }),
  });
