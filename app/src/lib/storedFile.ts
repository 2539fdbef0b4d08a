export const MAX_FILE_SIZE_BYTES = 10_485_760;

/** A file that the server holds. Its paths are relative to the API's address. */
export interface StoredFile {
  /** Differs whenever the content does. */
  id: string;
  fileName: string;
  path: string;
  /** Answers 404 for a PDF that has no thumbnail. */
  thumbnailPath: string;
  isPdf: boolean;
  sizeBytes?: number;
}
