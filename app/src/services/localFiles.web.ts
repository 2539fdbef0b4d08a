export async function measureLocalFile(uri: string): Promise<number> {
  const blob = await (await fetch(uri)).blob();
  return blob.size;
}

/** A browser makes no copy: `uri` is an object URL. */
export function releaseLocalFile(uri: string): void {
  URL.revokeObjectURL(uri);
}
