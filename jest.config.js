const {availableParallelism} = require('node:os');

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['src', 'test'],
  testPathIgnorePatterns: [
    '<rootDir>/test/(api|e2e)/',
    // NAME.test.ts runs the files of each such directory NAME.
    '<rootDir>/test/(acceptance|screens/.+)/',
  ],
  resolver: './test/support/jest/resolver.cjs',
  globalSetup: './test/support/jest/globalSetup.cjs',
  globalTeardown: './test/support/jest/globalTeardown.cjs',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/flash-list/jestSetup.js',
  ],
  setupFilesAfterEnv: ['./test/support/jest/setupTests.ts'],
  // Babel takes minutes on a cold cache, so it gets only the files that need it:
  // Flow source, libraries with worklets, and tests, whose jest.mock() calls it hoists.
  transform: {
    'node_modules/(@?react-native|@gorhom/bottom-sheet|react-native-drawer-layout)/.+\\.(js|tsx?)$':
      'babel-jest',
    '\\.test\\.tsx?$': 'babel-jest',
    '\\.(js|tsx?)$': './test/support/jest/esbuildTransformer.cjs',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@gorhom|@shopify/flash-list|standard-navigation|p-limit|yocto-queue))',
  ],
  // Reading a global is slow inside Jest's sandbox, and React reads these for every element.
  sandboxInjectedGlobals: ['Array', 'Error', 'Map', 'Math', 'Object', 'Set'],
  // The default leaves one core idle, which is half of a small machine.
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 120_000,
};
