const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@sentry/react-native',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['src', 'dev', 'test'],
  testMatch: ['**/*.test.ts?(x)'],
  // On a cold cache, the first render also transforms React Native's lazily loaded modules.
  testTimeout: 60_000,
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/mockNativeModules.ts'],
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
};
