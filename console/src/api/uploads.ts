import { ApiError } from '../lib/apiError';

const MAX_UPLOAD_SIZE_BYTES = 10_485_760;

interface UploadOptions {
  body: string;
  bodySerializer: () => File;
  headers: Record<string, string>;
}

/** Request options that send `file` as raw bytes. */
export function createUploadOptions(file: File): UploadOptions {
  // The server answers an oversized upload before reading it, which a browser can report as a network error.
  if (file.size > MAX_UPLOAD_SIZE_BYTES) {
    throw new ApiError('FILE_TOO_LARGE', `file.size ${file.size} exceeds ${MAX_UPLOAD_SIZE_BYTES} bytes`);
  }
  // The generated types declare a binary body as a string, so the serializer supplies the file.
  return { body: file.name, bodySerializer: () => file, headers: { 'Content-Type': 'application/octet-stream' } };
}
