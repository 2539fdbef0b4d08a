import pLimit from 'p-limit';
import sharp, { type Metadata } from 'sharp';
import { getResolvedPDFJS } from 'unpdf';
import { DomainError } from '../common/errors/domain-error.js';
import type { FileMime } from './stored-file.entity.js';

const MAX_INPUT_PIXEL_COUNT = 65_000_000;
/** A limit on the long edge would make a scrolling screenshot unreadable. */
const MAX_STORED_PIXEL_COUNT = 16_000_000;
const THUMBNAIL_EDGE_PX = 320;
const JPEG_QUALITY = 88;
const PDF_HEADER_RANGE_BYTES = 1024;

// sharp shares libuv's 4 threads with the PIN hash, so more parallel decoding would stall sign-ins.
const limitDecoding = pLimit(2);

// An SVG would be parsed in full just to report its format. The cache would keep member documents in memory.
sharp.block({ operation: ['VipsForeignLoadSvg'] });
sharp.cache(false);

export interface DecodedFile {
  mime: FileMime;
  content: Buffer;
  thumbnail: Buffer | null;
}

/** Decides the type from the content. An image is turned upright, stripped of its metadata and limited in size. */
export async function decodeFile(bytes: Buffer): Promise<DecodedFile> {
  if (bytes.length === 0) {
    throw new DomainError('FILE_EMPTY', 'The file has 0 bytes');
  }
  const metadata = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => null);
  return metadata ? limitDecoding(decodeImage, bytes, metadata) : decodePdf(bytes);
}

async function decodeImage(bytes: Buffer, { format, compression, space, autoOrient }: Metadata): Promise<DecodedFile> {
  const { width, height } = autoOrient;
  if (format !== 'jpeg' && format !== 'png') {
    const fileFormat = compression === 'hevc' ? 'HEIC' : format.toUpperCase();
    throw new DomainError('IMAGE_FORMAT_UNSUPPORTED', `The file is ${fileFormat}; expected JPEG, PNG or PDF`, {
      fileFormat,
    });
  }
  if (width * height > MAX_INPUT_PIXEL_COUNT) {
    throw new DomainError('IMAGE_TOO_LARGE', `${width} × ${height} exceeds ${MAX_INPUT_PIXEL_COUNT} pixels`);
  }

  const scale = Math.min(1, Math.sqrt(MAX_STORED_PIXEL_COUNT / (width * height)));
  try {
    const image = sharp(bytes, { failOn: 'error' })
      .autoOrient()
      .resize(Math.ceil(width * scale))
      .toColorspace(space === 'b-w' ? 'b-w' : 'srgb');
    const content = await (format === 'jpeg' ? image.jpeg({ quality: JPEG_QUALITY }) : image.png()).toBuffer();
    return { mime: `image/${format}`, content, thumbnail: await createThumbnail(content) };
  } catch {
    throw new DomainError('FILE_DAMAGED', `The ${format} image cannot be decoded`);
  }
}

function createThumbnail(image: Buffer): Promise<Buffer> {
  return sharp(image)
    .resize(THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX, { fit: 'inside' })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}

async function decodePdf(bytes: Buffer): Promise<DecodedFile> {
  if (!bytes.subarray(0, PDF_HEADER_RANGE_BYTES).includes('%PDF-')) {
    throw new DomainError('FILE_TYPE_UNSUPPORTED', 'The content is not a JPEG, PNG or PDF');
  }

  const { getDocument } = await getResolvedPDFJS();
  // A copy, because pdf.js takes ownership of its input.
  const loadingTask = getDocument({ data: new Uint8Array(bytes), verbosity: 0 });
  try {
    const document = await loadingTask.promise;
    await document.getPage(1);
    return { mime: 'application/pdf', content: bytes, thumbnail: null };
  } catch (error) {
    throw error instanceof Error && error.name === 'PasswordException'
      ? new DomainError('PDF_PASSWORD_PROTECTED', 'The PDF needs a password; remove the password and upload it again')
      : new DomainError('FILE_DAMAGED', 'The PDF cannot be decoded');
  } finally {
    await loadingTask.destroy();
  }
}
