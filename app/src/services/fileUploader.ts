import { File } from 'expo-file-system';

export interface UploadRequest {
  url: string;
  fileUri: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** `sentRatio` runs from 0 to 1. */
  onProgress: (sentRatio: number) => void;
}

export interface FileUploaderService {
  /** Posts the file's bytes. Resolves with any HTTP response, and rejects when there is none. */
  uploadFile: (request: UploadRequest) => Promise<{ status: number; body: string }>;
}

export const fileUploader: FileUploaderService = {
  uploadFile: ({ url, fileUri, headers, signal, onProgress }) =>
    new File(fileUri).upload(url, {
      headers,
      signal,
      // An iOS background session waits for a connection instead of failing, and outlives the sign-in.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    }),
};
