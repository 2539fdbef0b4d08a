const { createJestProject } = require('../support/createJestProject');

module.exports = {
  rootDir: '../..',
  projects: [createJestProject('ios', ['acceptance']), createJestProject('android', ['acceptance'])],
  globalSetup: '<rootDir>/tests/support/startBackend.js',
  globalTeardown: '<rootDir>/tests/support/stopBackend.js',
  testTimeout: 90_000,
};
