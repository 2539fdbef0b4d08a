import { randomUUID } from 'node:crypto';

/** Reads the OpenAPI files, so a new route is covered without a change here. Only public routes set `security`. */
function listRoutes({ paths }) {
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      method,
      path,
      isPublic: Boolean(operation.security),
      isUpload: 'application/octet-stream' in (operation.requestBody?.content ?? {}),
    })),
  );
}

export function listProtectedRoutes(document) {
  return listRoutes(document).filter(({ isPublic }) => !isPublic);
}

export function listPublicRoutes(document) {
  return listRoutes(document).filter(({ isPublic }) => isPublic);
}

export function fillPath(path: string, ids = {}) {
  return path.replace(/\{(\w+)\}/g, (_match, name) => ids[name] ?? randomUUID());
}
