import { extname } from 'node:path';
import type { PDFiumPageRender } from '@hyzyla/pdfium';
import { Logger } from '@nestjs/common';
import { Piscina } from 'piscina';
import sharp from 'sharp';
import { DomainError } from '../common/errors/domain-error.js';
import { createThumbnail } from './decode-image.js';
import type { DecodedFile } from './stored-file.entity.js';

const HEADER_RANGE_BYTES = 1024;
/** Together below the 15 seconds after which a client gives up. */
const CLEAN_TIMEOUT_MS = 10_000;
const RENDER_TIMEOUT_MS = 3000;
const WORKER_IDLE_TIMEOUT_MS = 60_000;
/** PDFiumLibrary reports every failure as a plain Error. */
const PASSWORD_ERROR_MESSAGE = 'Password required or incorrect password';

const logger = new Logger('decodePdf');

// Parsing and rendering are synchronous, so they run in threads that a timeout can terminate.
const workerPool = new Piscina({
  filename: new URL(`pdf.worker${extname(import.meta.url)}`, import.meta.url).href,
  name: 'cleanPdf',
  minThreads: 0,
  idleTimeout: WORKER_IDLE_TIMEOUT_MS,
});
workerPool.on('error', (error) => logger.error(error));

export function hasPdfHeader(bytes: Buffer): boolean {
  return bytes.subarray(0, HEADER_RANGE_BYTES).includes('%PDF-');
}

export async function decodePdf(bytes: Buffer): Promise<DecodedFile> {
  const content = await cleanInWorker(bytes);
  return { mime: 'application/pdf', content, thumbnail: await renderThumbnail(content) };
}

async function cleanInWorker(bytes: Buffer): Promise<Buffer> {
  try {
    return Buffer.from(await runTask<Uint8Array>('cleanPdf', bytes, CLEAN_TIMEOUT_MS));
  } catch (error) {
    if (error instanceof Error && error.message === PASSWORD_ERROR_MESSAGE) {
      throw new DomainError(
        'PDF_PASSWORD_PROTECTED',
        'The PDF needs a password; remove the password and upload it again',
      );
    }
    logger.error(error);
    throw new DomainError('FILE_DAMAGED', `The PDF is invalid, or takes more than ${CLEAN_TIMEOUT_MS} ms to parse`);
  }
}

/** A valid PDF that is too slow to draw is stored without a thumbnail. */
async function renderThumbnail(content: Buffer): Promise<Buffer | null> {
  try {
    const { data, width, height } = await runTask<PDFiumPageRender>('renderFirstPage', content, RENDER_TIMEOUT_MS);
    return await createThumbnail(sharp(data, { raw: { width, height, channels: 4 } }));
  } catch (error) {
    logger.error(error);
    return null;
  }
}

function runTask<Result>(name: 'cleanPdf' | 'renderFirstPage', bytes: Buffer, timeoutMs: number): Promise<Result> {
  return workerPool.run(bytes, { name, signal: AbortSignal.timeout(timeoutMs) });
}
