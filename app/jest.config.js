const { availableParallelism } = require('node:os');
const { transformIgnorePatterns } = require('jest-expo/jest-preset');

module.exports = {
  preset: 'jest-expo',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  // Jest has no XMLHttpRequest, so axios reaches the canned server with its Node build.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
  // nanoid comes only as an ES module.
  transformIgnorePatterns: transformIgnorePatterns.map(pattern =>
    pattern.replace('(?!(', '(?!(nanoid|'),
  ),
  // Jest would leave one core idle, which on two is half.
  maxWorkers: Math.min(4, availableParallelism()),
  testTimeout: 60_000,
};
