import { applyDecorators, StreamableFile } from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiOkResponse } from '@nestjs/swagger';
import { create as createContentDisposition } from 'content-disposition';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import getRawBody from 'raw-body';
import { DomainError } from '../common/errors/domain-error.js';
import type { FileContent } from './files.service.js';

const UPLOAD_CONTENT_TYPE = 'application/octet-stream';
const MAX_UPLOAD_SIZE_BYTES = 10_485_760;
const BINARY_SCHEMA = { type: 'string', format: 'binary' };

/** Leaves an upload unread, so that no memory is spent on it before its sender is authenticated. */
export function registerUploadParser(fastify: FastifyInstance): void {
  fastify.addContentTypeParser(UPLOAD_CONTENT_TYPE, (_request, _payload, done) => done(null));
}

export async function readUpload({ headers, raw }: FastifyRequest): Promise<Buffer> {
  if (!headers['content-type']?.startsWith(UPLOAD_CONTENT_TYPE)) {
    throw new DomainError('INVALID_REQUEST', `Content-Type must be ${UPLOAD_CONTENT_TYPE}`);
  }
  try {
    return await getRawBody(raw, { length: headers['content-length'], limit: MAX_UPLOAD_SIZE_BYTES });
  } catch (error) {
    throw error instanceof Error && error.name === 'PayloadTooLargeError'
      ? new DomainError('FILE_TOO_LARGE', `The file exceeds ${MAX_UPLOAD_SIZE_BYTES} bytes`)
      : new DomainError('INVALID_REQUEST', 'The upload ended before its Content-Length');
  }
}

export function createFileResponse({ mime, content }: FileContent, fileName?: string): StreamableFile {
  return new StreamableFile(content, { type: mime, disposition: createContentDisposition(fileName) });
}

export function ApiFileBody(): MethodDecorator {
  return applyDecorators(ApiConsumes(UPLOAD_CONTENT_TYPE), ApiBody({ schema: BINARY_SCHEMA }));
}

export function ApiFileResponse(): MethodDecorator {
  return ApiOkResponse({ content: { '*/*': { schema: BINARY_SCHEMA } } });
}
