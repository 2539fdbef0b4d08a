const { availableParallelism } = require('node:os');
const { createJestProject } = require('../support/createJestProject');

module.exports = {
  // The default leaves one of two cores idle.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  rootDir: '../..',
  projects: [createJestProject('ios'), createJestProject('android')],
  globalSetup: '<rootDir>/tests/support/startBackend.js',
  globalTeardown: '<rootDir>/tests/support/stopBackend.js',
  testTimeout: 90_000,
};
