import { extname } from 'node:path';
import { Logger } from '@nestjs/common';
import { Piscina } from 'piscina';
import sharp from 'sharp';
import { DomainError } from '../common/errors/domain-error.js';
import { createThumbnail } from './decode-image.js';
import type { PdfResult } from './pdf.worker.js';
import type { DecodedFile } from './stored-file.entity.js';

const HEADER_RANGE_BYTES = 1024;
const TIMEOUT_MS = 10_000;
const WORKER_IDLE_TIMEOUT_MS = 60_000;

// Parsing and rendering are synchronous, so they run in threads that a timeout can terminate.
const workerPool = new Piscina<Uint8Array, PdfResult>({
  filename: new URL(`pdf.worker${extname(import.meta.url)}`, import.meta.url).href,
  minThreads: 0,
  idleTimeout: WORKER_IDLE_TIMEOUT_MS,
});
workerPool.on('error', (error) => Logger.error(error, 'PdfWorkerPool'));

export function hasPdfHeader(bytes: Buffer): boolean {
  return bytes.subarray(0, HEADER_RANGE_BYTES).includes('%PDF-');
}

export async function decodePdf(bytes: Buffer): Promise<DecodedFile> {
  const result = await processPdf(bytes);
  if (result.status !== 'decoded') {
    throw result.status === 'locked'
      ? new DomainError('PDF_PASSWORD_PROTECTED', 'The PDF needs a password; remove the password and upload it again')
      : new DomainError('FILE_DAMAGED', `The PDF is invalid, or takes more than ${TIMEOUT_MS} ms to decode`);
  }
  const { data, width, height } = result.firstPage;
  const thumbnail = await createThumbnail(sharp(data, { raw: { width, height, channels: 4 } }));
  return { mime: 'application/pdf', content: Buffer.from(result.content), thumbnail };
}

async function processPdf(bytes: Buffer): Promise<PdfResult> {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  try {
    return await workerPool.run(bytes, { signal });
  } catch (error) {
    if (signal.aborted) {
      return { status: 'damaged' };
    }
    throw error;
  }
}
