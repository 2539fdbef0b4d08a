import pLimit from 'p-limit';
import { DomainError } from '../common/errors/domain-error.js';
import { type DecodedImage, decodeImage, readImageMetadata } from './decode-image.js';
import { decodePdf, hasPdfHeader } from './decode-pdf.js';
import type { DecodedFile } from './stored-file.entity.js';

// sharp shares libuv's 4 threads with the PIN hash, so more parallel decoding would stall sign-ins.
const limitImageDecoding = pLimit(2);
// The PDF process runs one task at a time.
const limitPdfDecoding = pLimit(1);

/** Decides the type from the content, removes the metadata and creates a thumbnail. */
export async function decodeFile(bytes: Buffer): Promise<DecodedFile> {
  const isPdf = hasPdfHeader(bytes) && !(await readImageMetadata(bytes));
  return isPdf ? limitPdfDecoding(decodePdf, bytes) : decodePhoto(bytes);
}

/** Like `decodeFile`, where only an image will do. */
export async function decodePhoto(bytes: Buffer): Promise<DecodedImage> {
  if (bytes.length === 0) {
    throw new DomainError('FILE_EMPTY', 'The file has 0 bytes');
  }
  const metadata = await readImageMetadata(bytes);
  if (metadata) {
    return limitImageDecoding(decodeImage, bytes, metadata);
  }
  throw hasPdfHeader(bytes)
    ? new DomainError('PHOTO_REQUIRED', 'The content is a PDF; expected a JPEG or PNG')
    : new DomainError('FILE_TYPE_UNSUPPORTED', 'The content is not a JPEG, PNG or PDF');
}
