import { File } from 'expo-file-system';

export function measureLocalFile(uri: string): Promise<number> {
  return Promise.resolve(new File(uri).size);
}

/** Returns the MIME type of the file's extension, or an empty string if it has none. */
export function readLocalFileType(uri: string): Promise<string> {
  // The native property is null for an unknown extension.
  return Promise.resolve(new File(uri).type || '');
}

/** `uri` must be a copy in the app's cache directory. */
export function releaseLocalFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) {
    file.delete();
  }
}
