const { forkTestStack } = require('../../../dev/testing/forkTestStack');

module.exports = async function startBackend() {
  globalThis.stopTestStack = await forkTestStack();
};
