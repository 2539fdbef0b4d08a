import { MAX_FILE_SIZE_BYTES } from '@ondam/app/src/lib/storedFile';
import { ApiError } from '../lib/apiError';

interface UploadOptions {
  body: string;
  bodySerializer: () => File;
  headers: Record<string, string>;
}

/** Request options that send `file` as raw bytes. */
export function createUploadOptions(file: File): UploadOptions {
  // The server answers an oversized upload before reading it, which a browser can report as a network error.
  if (file.size > MAX_FILE_SIZE_BYTES) {
    throw new ApiError('FILE_TOO_LARGE', `file.size ${file.size} exceeds ${MAX_FILE_SIZE_BYTES} bytes`);
  }
  // The generated types declare a binary body as a string, so the serializer supplies the file.
  return { body: file.name, bodySerializer: () => file, headers: { 'Content-Type': 'application/octet-stream' } };
}
