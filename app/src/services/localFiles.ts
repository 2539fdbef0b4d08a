import { File } from 'expo-file-system';

export function measureLocalFile(uri: string): Promise<number> {
  return Promise.resolve(new File(uri).size);
}

/** `uri` must be a copy in the app's cache directory. */
export function releaseLocalFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) {
    file.delete();
  }
}
