/** A file that the server holds. Its paths are relative to the API's address. */
export interface StoredFile {
  /** Differs whenever the content does. */
  id: string;
  fileName: string;
  path: string;
  /** Null for a PDF. */
  thumbnailPath: string | null;
  sizeBytes?: number;
}
