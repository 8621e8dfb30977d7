// These directories import neither React Native nor Expo, so their tests run in plain Node.
const NODE_DIRECTORIES = [
  'src/database',
  'src/format',
  'src/pacing',
  'src/recap',
  'src/recording',
  'server',
  'dev/release',
  'dev/replay',
].map((directory) => `<rootDir>/${directory}/`);

// Packages that publish only ES modules or untranspiled source.
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@reduxjs',
  '@shopify/flash-list',
  'color',
  'immer',
  'nanoid',
  'p-limit',
  'react-error-boundary',
  'react-redux',
  'yocto-queue',
];
const transformIgnorePatterns = [`/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`];

export default {
  // With a cold cache, a file's first render also transpiles React Native.
  testTimeout: 240000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: NODE_DIRECTORIES.map((directory) => `${directory}**/*.test.js`),
      transformIgnorePatterns,
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver.js',
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/e2e/', ...NODE_DIRECTORIES],
      transformIgnorePatterns,
      setupFilesAfterEnv: ['<rootDir>/dev/testing/jestSetup.js'],
    },
  ],
};
