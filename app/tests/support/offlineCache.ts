/** Returns the decrypted offline cache, or an empty string when there is none. */
export async function readOfflineCache({ plainStorage, secureStorage, crypto }) {
  const encryptedText = await plainStorage.getItem('ondam.offlineCache');
  return encryptedText ? crypto.decryptText(encryptedText, await secureStorage.getItem('ondam.offlineCacheKey')) : '';
}
