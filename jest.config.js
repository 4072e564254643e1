const { availableParallelism } = require('node:os');

// A zone behind UTC exposes any code that confuses the local day with the UTC day.
process.env.TZ = 'America/Sao_Paulo';

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'react-redux',
  '@reduxjs',
  'immer',
];

const commonConfig = {
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setupJest.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  // The React Native builds of these packages need globals that Node lacks.
  moduleNameMapper: {
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    '^ws$': '<rootDir>/node_modules/ws/index.js',
  },
  roots: ['<rootDir>/src', '<rootDir>/tests'],
};

const unitTestMatch = ['<rootDir>/src/**/__tests__/**/*.test.{ts,tsx}'];

module.exports = {
  // The first test of a file can include transforming React Native.
  testTimeout: 120_000,
  maxWorkers: Math.min(availableParallelism(), 6),
  // A worker's heap grows with each file that loads React Native.
  workerIdleMemoryLimit: '1GB',
  projects: [
    { ...commonConfig, displayName: 'ios', preset: 'jest-expo/ios', testMatch: unitTestMatch },
    { ...commonConfig, displayName: 'android', preset: 'jest-expo/android', testMatch: unitTestMatch },
    {
      ...commonConfig,
      displayName: 'acceptance',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/tests/acceptance/**/*.test.{ts,tsx}'],
    },
    { displayName: 'build', roots: ['<rootDir>/tests/build'] },
  ],
};
