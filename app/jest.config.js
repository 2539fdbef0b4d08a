const { createJestProject } = require('./tests/support/createJestProject');

module.exports = { ...createJestProject('ios', ['unit', 'rendered']), testTimeout: 60_000 };
