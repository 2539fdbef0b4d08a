import { randomUUID } from 'node:crypto';

/** The pickers and the uploader, over files in memory. */
export function createFileServices(network) {
  const contentsByUri = new Map<string, Buffer>();

  function copyFile({ name, mimeType, buffer }) {
    const uri = `file:///cache/${randomUUID()}`;
    contentsByUri.set(uri, buffer);
    return { uri, fileName: name, kind: mimeType.startsWith('image/') ? 'photo' : 'other' };
  }

  const documentFiles = {
    contentsByUri,
    /** What the member chooses in the next picker. */
    pickedFiles: [],
    /** What a picker returned after Android destroyed the app. */
    pendingFiles: [],
    pickFiles: jest.fn(async () => documentFiles.pickedFiles.splice(0).map(copyFile)),
    takePendingFiles: async () => documentFiles.pendingFiles.splice(0).map(copyFile),
    prepareFile: jest.fn(async (file) => file),
    measureFile: async ({ uri }) => contentsByUri.get(uri).length,
    releaseFile: ({ uri }) => void contentsByUri.delete(uri),
  };

  const fileUploader = {
    async uploadFile({ url, fileUri, headers, signal, onProgress }) {
      const body = new Uint8Array(contentsByUri.get(fileUri));
      const response = await network.fetch(url, { method: 'POST', headers, body, signal });
      onProgress(1);
      return { status: response.status, body: await response.text() };
    },
  };

  return { documentFiles, fileUploader, pdfViewer: { openPdf: jest.fn(), deleteCopy: jest.fn() } };
}
