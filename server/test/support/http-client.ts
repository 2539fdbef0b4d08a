import { api } from './stack.js';

/** Sends `headers` with every request. */
export function createHttpClient(headers: Record<string, string>) {
  return {
    get: (path: string) => api.get(path).set(headers),
    delete: (path: string) => api.delete(path).set(headers),
    post: (path: string, body = {}) => api.post(path).set(headers).send(body),
    put: (path: string, body = {}) => api.put(path).set(headers).send(body),
    patch: (path: string, body = {}) => api.patch(path).set(headers).send(body),
    upload: (path: string, content: Buffer) =>
      api.post(path).set(headers).type('application/octet-stream').send(content),
  };
}
