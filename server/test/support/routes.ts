import { randomUUID } from 'node:crypto';

/** Reads the OpenAPI files, so a new route is covered without a change here. Only public routes set `security`. */
export function listProtectedRoutes({ paths }) {
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations)
      .filter(([, operation]) => !operation.security)
      .map(([method, operation]) => ({
        method,
        path,
        isUpload: 'application/octet-stream' in (operation.requestBody?.content ?? {}),
      })),
  );
}

export function fillPath(path: string, ids = {}) {
  return path.replace(/\{(\w+)\}/g, (_match, name) => ids[name] ?? randomUUID());
}
