module.exports = function stopBackend() {
  return globalThis.stopTestStack();
};
