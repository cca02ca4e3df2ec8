const {availableParallelism} = require('node:os');

// Name prefixes of the packages that resolve to ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@bam.tech',
  '@reduxjs',
  '@sentry',
  'immer',
  'nativewind',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  maxWorkers: Math.min(availableParallelism(), 4),
  // A worker's heap grows with each file. At 2 GB its exit outlasts Jest's 500 ms timeout.
  workerIdleMemoryLimit: '600MB',
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/jestSetup.ts'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  // The first render of a test file transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
};
