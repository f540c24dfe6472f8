module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['src', 'test'],
  testPathIgnorePatterns: ['<rootDir>/test/(api|e2e)/'],
  resolver: './test/support/jest/resolver.cjs',
  globalSetup: './test/support/jest/globalSetup.cjs',
  globalTeardown: './test/support/jest/globalTeardown.cjs',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/flash-list/jestSetup.js',
  ],
  setupFilesAfterEnv: ['./test/support/jest/setupTests.ts'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@gorhom|@shopify/flash-list|standard-navigation))',
  ],
  testTimeout: 120_000,
};
