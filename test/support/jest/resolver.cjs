const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

// bottom-sheet's CommonJS build touches every React Native export on import, so Jest reads its source as Metro does.
function selectPackageEntry(manifest) {
  return manifest.name === '@gorhom/bottom-sheet'
    ? {...manifest, main: manifest['react-native']}
    : manifest;
}

module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    defaultResolver: (path, workletOptions) =>
      resolveReactNative(path, {
        ...workletOptions,
        defaultResolver: options.defaultResolver,
        packageFilter: selectPackageEntry,
      }),
  });
