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

const project = {
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['**/*.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/mockNativeModules.ts'],
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
};

module.exports = {
  // On a cold cache, the first render also transforms React Native's lazily loaded modules.
  testTimeout: 60_000,
  projects: [
    { ...project, preset: 'jest-expo', displayName: 'iOS', roots: ['src', 'dev', 'test'] },
    { ...project, preset: 'jest-expo/android', roots: ['test/boot'] },
  ],
};
