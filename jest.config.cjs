module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: '<rootDir>/test/native/support/environment.mjs',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  // Added to the preset's transforms, which omit this extension.
  transform: {'\\.mjs$': 'babel-jest'},
  // These packages publish only ES modules or untranspiled source.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@shopify/flash-list|d3-|internmap|react-error-boundary))',
  ],
  // The first test of a run transforms React Native.
  testTimeout: 600_000,
};
