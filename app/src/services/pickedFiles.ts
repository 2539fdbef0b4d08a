import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Measures the copy in bytes, because an Android document provider may report no size. */
export function getPickedFileSize({ uri }: DocumentPickerAsset): number {
  return new File(uri).size;
}

/** Returns the content in base64. */
export function readPickedFile({ uri }: DocumentPickerAsset): Promise<string> {
  return new File(uri).base64();
}
