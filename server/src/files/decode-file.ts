import pLimit from 'p-limit';
import { DomainError } from '../common/errors/domain-error.js';
import { decodeImage, readImageMetadata } from './decode-image.js';
import { decodePdf, hasPdfHeader } from './decode-pdf.js';
import type { DecodedFile } from './stored-file.entity.js';

// sharp shares libuv's 4 threads with the PIN hash, so more parallel decoding would stall sign-ins.
const limitImageDecoding = pLimit(2);
const limitPdfDecoding = pLimit(2);

/** Decides the type from the content, removes the metadata and creates a thumbnail. */
export async function decodeFile(bytes: Buffer): Promise<DecodedFile> {
  if (bytes.length === 0) {
    throw new DomainError('FILE_EMPTY', 'The file has 0 bytes');
  }
  const imageMetadata = await readImageMetadata(bytes);
  if (imageMetadata) {
    return limitImageDecoding(decodeImage, bytes, imageMetadata);
  }
  if (hasPdfHeader(bytes)) {
    return limitPdfDecoding(decodePdf, bytes);
  }
  throw new DomainError('FILE_TYPE_UNSUPPORTED', 'The content is not a JPEG, PNG or PDF');
}
