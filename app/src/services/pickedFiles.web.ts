import type { DocumentPickerAsset } from 'expo-document-picker';

export function getPickedFileSize(asset: DocumentPickerAsset): number {
  return getBrowserFile(asset).size;
}

/** Returns the content in base64. */
export async function readPickedFile(asset: DocumentPickerAsset): Promise<string> {
  const bytes = new Uint8Array(await getBrowserFile(asset).arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

function getBrowserFile({ file }: DocumentPickerAsset): File {
  if (!file) {
    throw new Error('The document picker returned an asset without file');
  }
  return file;
}
