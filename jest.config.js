const ES_MODULE_PACKAGES = [
  '@bam.tech',
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'react-native',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: { '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  // The first screen test of a run also transforms React Native, with a cold cache.
  testTimeout: 120_000,
};
