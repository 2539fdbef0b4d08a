export async function measureLocalFile(uri: string): Promise<number> {
  return (await readBlob(uri)).size;
}

export async function readLocalFileType(uri: string): Promise<string> {
  return (await readBlob(uri)).type;
}

/** A browser makes no copy: `uri` is an object URL. */
export function releaseLocalFile(uri: string): void {
  URL.revokeObjectURL(uri);
}

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}
