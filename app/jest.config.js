const { availableParallelism } = require('node:os');
const { createJestProject } = require('./tests/support/createJestProject');

module.exports = {
  // The default leaves one of two cores idle.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  projects: [createJestProject('ios')],
  testTimeout: 60_000,
};
