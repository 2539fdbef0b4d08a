import type { IncomingMessage } from 'node:http';
import { applyDecorators, StreamableFile } from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiOkResponse } from '@nestjs/swagger';
import { create as createContentDisposition } from 'content-disposition';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { DomainError } from '../common/errors/domain-error.js';
import type { FileContent } from './files.service.js';
import { UploadLimiter } from './upload-limiter.js';
import { UploadSpool } from './upload-spool.js';

const UPLOAD_CONTENT_TYPE = 'application/octet-stream';
const MAX_UPLOAD_SIZE_BYTES = 10_485_760;
const BINARY_SCHEMA = { type: 'string', format: 'binary' };
/** Staff requests have no principal, and share one sender's limits. */
const STAFF_SENDER_ID = 'staff';

const uploadLimiter = new UploadLimiter();

/** Leaves an upload unread, so that no memory is spent on it before its sender is authenticated. */
export function registerUploadParser(fastify: FastifyInstance): void {
  fastify.addContentTypeParser(UPLOAD_CONTENT_TYPE, (_request, _payload, done) => done(null));
}

/**
 * Calls `handleContent` with the request's body. An upload is queued on disk, so memory does not grow with the
 * number of uploads, and a slow sender blocks no other.
 */
export async function processUpload<Result>(
  { headers, principal, raw }: FastifyRequest,
  handleContent: (bytes: Buffer) => Promise<Result>,
): Promise<Result> {
  if (!headers['content-type']?.startsWith(UPLOAD_CONTENT_TYPE)) {
    throw new DomainError('INVALID_REQUEST', `Content-Type must be ${UPLOAD_CONTENT_TYPE}`);
  }
  assertUploadSize(Number(headers['content-length'] ?? 0));

  return uploadLimiter.runUpload<Result>(principal?.userId ?? STAFF_SENDER_ID, async (queueProcessing) => {
    const spool = await UploadSpool.create();
    try {
      for await (const chunk of readChunks(raw)) {
        assertUploadSize(spool.sizeBytes + chunk.length);
        await spool.appendChunk(chunk);
      }
      return await queueProcessing(async () => handleContent(await spool.readContent()));
    } finally {
      await spool.close();
    }
  });
}

async function* readChunks(request: IncomingMessage): AsyncGenerator<Buffer> {
  try {
    // Destroying the request would close the connection before the refusal is sent.
    yield* request.iterator({ destroyOnReturn: false });
  } catch {
    throw new DomainError('INVALID_REQUEST', 'The upload ended before its Content-Length');
  }
}

function assertUploadSize(sizeBytes: number): void {
  if (sizeBytes > MAX_UPLOAD_SIZE_BYTES) {
    throw new DomainError('FILE_TOO_LARGE', `The file exceeds ${MAX_UPLOAD_SIZE_BYTES} bytes`);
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
