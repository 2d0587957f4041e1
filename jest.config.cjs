module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  // These packages publish only ES modules or untranspiled source.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@shopify/flash-list|d3-|internmap|react-error-boundary))',
  ],
  // The first test of a run transforms React Native.
  testTimeout: 180_000,
};
