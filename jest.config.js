// Workers inherit TZ. A zone behind UTC exposes code that confuses local days with UTC days.
process.env.TZ = 'America/Phoenix';

const UNTRANSPILED_PACKAGE_PREFIXES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'expo',
  'immer',
  'react-error-boundary',
  'react-native',
  'react-redux',
  'standard-navigation',
];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testPathIgnorePatterns: ['<rootDir>/test/integration/', '<rootDir>/test/release/'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGE_PREFIXES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: { '^axios$': 'axios/dist/node/axios.cjs' },
    clearMocks: true,
  };
}

module.exports = {
  projects: [createPlatformProject('ios'), createPlatformProject('android')],
  // The first render in a file transpiles React Native's lazily required modules.
  testTimeout: 60_000,
};
