import type { PDFiumPageRender } from '@hyzyla/pdfium';
import { Logger } from '@nestjs/common';
import sharp from 'sharp';
import { DomainError } from '../common/errors/domain-error.js';
import { createThumbnail } from './decode-image.js';
import { PdfMemoryError, PdfProcess, PdfProcessError } from './pdf-process.js';
import type { DecodedFile } from './stored-file.entity.js';

const HEADER_RANGE_BYTES = 1024;
/** Together below the 15 seconds after which a client gives up. */
const CLEAN_TIMEOUT_MS = 8000;
const RENDER_TIMEOUT_MS = 5000;
/** PDFiumLibrary reports every failure as a plain Error. */
const PASSWORD_ERROR_MESSAGE = 'Password required or incorrect password';

const logger = new Logger('decodePdf');
const pdfProcess = new PdfProcess();

export function hasPdfHeader(bytes: Buffer): boolean {
  return bytes.subarray(0, HEADER_RANGE_BYTES).includes('%PDF-');
}

export async function decodePdf(bytes: Buffer): Promise<DecodedFile> {
  const content = await cleanPdf(bytes);
  return { mime: 'application/pdf', content, thumbnail: await renderThumbnail(content) };
}

async function cleanPdf(bytes: Buffer): Promise<Buffer> {
  try {
    return Buffer.from(await pdfProcess.runTask<Uint8Array>({ name: 'cleanPdf', bytes }, CLEAN_TIMEOUT_MS));
  } catch (error) {
    if (error instanceof PdfProcessError) {
      throw error;
    }
    if (error instanceof Error && error.message === PASSWORD_ERROR_MESSAGE) {
      throw new DomainError(
        'PDF_PASSWORD_PROTECTED',
        'The PDF needs a password; remove the password and upload it again',
      );
    }
    logger.error(error);
    throw new DomainError(
      'FILE_DAMAGED',
      `The PDF is invalid, or parsing it exceeds the memory limit or ${CLEAN_TIMEOUT_MS} ms`,
    );
  }
}

/** A valid PDF that is too slow to draw is stored without a thumbnail. */
async function renderThumbnail(content: Buffer): Promise<Buffer | null> {
  try {
    const { data, width, height } = await pdfProcess.runTask<PDFiumPageRender>(
      { name: 'renderFirstPage', bytes: content },
      RENDER_TIMEOUT_MS,
    );
    return await createThumbnail(sharp(data, { raw: { width, height, channels: 4 } }));
  } catch (error) {
    if (error instanceof PdfMemoryError) {
      throw new DomainError('FILE_DAMAGED', "Drawing the PDF's first page exceeds the memory limit");
    }
    logger.error(error);
    return null;
  }
}
