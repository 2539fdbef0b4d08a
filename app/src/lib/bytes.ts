/** Keeps String.fromCharCode below the engine's limit on arguments. */
const ENCODING_CHUNK_SIZE = 8192;
const BYTES_PER_KB = 1024;
const BYTES_PER_MB = 1024 * 1024;

export function concatenateBytes(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createDataUri(mime: string, bytes: Uint8Array): string {
  let binaryText = '';
  for (let offset = 0; offset < bytes.length; offset += ENCODING_CHUNK_SIZE) {
    binaryText += String.fromCharCode(...bytes.subarray(offset, offset + ENCODING_CHUNK_SIZE));
  }
  return `data:${mime};base64,${btoa(binaryText)}`;
}

export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < BYTES_PER_MB
    ? `${Math.ceil(sizeBytes / BYTES_PER_KB)} KB`
    : `${(sizeBytes / BYTES_PER_MB).toFixed(1)} MB`;
}
