/** Runs the app benchmarks in the unit tests' environment, outside `npm test`. */
const { projects, testTimeout } = require('./jest.config');

module.exports = {
  ...projects.find(({ displayName }) => displayName === 'unit'),
  displayName: 'benchmark',
  testMatch: ['<rootDir>/test/benchmarks/*.benchmark.{ts,tsx}'],
  testTimeout,
};
