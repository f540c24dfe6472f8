const {join} = require('node:path');
const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

const SOURCE_DIRECTORY = join(__dirname, '../../../src');

/** Expands the `@/` path alias of tsconfig.json. */
function expandAlias(request) {
  return request.startsWith('@/')
    ? join(SOURCE_DIRECTORY, request.slice(2))
    : request;
}

// bottom-sheet's CommonJS build touches every React Native export on import, so Jest reads its source as Metro does.
function selectPackageEntry(manifest) {
  return manifest.name === '@gorhom/bottom-sheet'
    ? {...manifest, main: manifest['react-native']}
    : manifest;
}

module.exports = (request, options) =>
  resolveWorklets(expandAlias(request), {
    ...options,
    defaultResolver: (path, workletOptions) =>
      resolveReactNative(path, {
        ...workletOptions,
        defaultResolver: options.defaultResolver,
        packageFilter: selectPackageEntry,
      }),
  });
