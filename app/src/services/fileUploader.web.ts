import type { FileUploaderService } from './fileUploader';

/** Uses XMLHttpRequest, because fetch reports no upload progress. */
export const fileUploader: FileUploaderService = {
  async uploadFile({ url, fileUri, headers, signal, onProgress }) {
    const blob = await (await fetch(fileUri)).blob();
    signal.throwIfAborted();
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', url);
      Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
      request.upload.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = () => reject(new Error('The upload received no response'));
      request.onabort = () => reject(new Error('The upload was aborted'));
      signal.addEventListener('abort', () => request.abort());
      request.send(blob);
    });
  },
};
