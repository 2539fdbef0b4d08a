import sharp, { type Metadata, type Sharp } from 'sharp';
import { DomainError } from '../common/errors/domain-error.js';
import type { DecodedFile } from './stored-file.entity.js';

const MAX_INPUT_PIXEL_COUNT = 65_000_000;
/** The decoder holds a progressive or interlaced image in memory as a whole, at up to 2 bytes a sample. */
const MAX_PROGRESSIVE_SAMPLE_COUNT = 50_000_000;
/** It holds some hundred rows of any other. */
const MAX_ROW_PIXEL_COUNT = 20_000;
/** A limit on the long edge would make a scrolling screenshot unreadable. */
const MAX_STORED_PIXEL_COUNT = 16_000_000;
const THUMBNAIL_EDGE_PX = 320;
/** Optimized coding would save 6% of the size, and hold the whole image in memory while it encodes. */
const JPEG_OPTIONS = { quality: 88, optimizeCoding: false };

// An SVG would be parsed in full just to report its format. The cache would keep member documents in memory.
sharp.block({ operation: ['VipsForeignLoadSvg'] });
sharp.cache(false);

export type DecodedImage = DecodedFile & { thumbnail: Buffer };

/** Null if the content is no image. */
export function readImageMetadata(bytes: Buffer): Promise<Metadata | null> {
  return sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => null);
}

/** Turns the image upright, strips its metadata and limits its size. */
export async function decodeImage(bytes: Buffer, metadata: Metadata): Promise<DecodedImage> {
  const { format, compression, space, autoOrient } = metadata;
  const { width, height } = autoOrient;
  if (format !== 'jpeg' && format !== 'png') {
    const fileFormat = compression === 'hevc' ? 'HEIC' : format.toUpperCase();
    throw new DomainError('IMAGE_FORMAT_UNSUPPORTED', `The file is ${fileFormat}; expected JPEG, PNG or PDF`, {
      fileFormat,
    });
  }
  assertDecodableSize(metadata);

  const scale = Math.min(1, Math.sqrt(MAX_STORED_PIXEL_COUNT / (width * height)));
  try {
    const image = sharp(bytes, { failOn: 'error' })
      .autoOrient()
      .resize(Math.ceil(width * scale))
      .toColorspace(space === 'b-w' ? 'b-w' : 'srgb');
    const content = await (format === 'jpeg' ? image.jpeg(JPEG_OPTIONS) : image.png()).toBuffer();
    return { mime: `image/${format}`, content, thumbnail: await createThumbnail(sharp(content)) };
  } catch {
    throw new DomainError('FILE_DAMAGED', `The ${format} image cannot be decoded`);
  }
}

function assertDecodableSize({ width, height, channels, isProgressive }: Metadata): void {
  const maxPixelCount = isProgressive ? Math.floor(MAX_PROGRESSIVE_SAMPLE_COUNT / channels) : MAX_INPUT_PIXEL_COUNT;
  if (width * height > maxPixelCount || width > MAX_ROW_PIXEL_COUNT) {
    throw new DomainError(
      'IMAGE_TOO_LARGE',
      `${width} × ${height} exceeds ${maxPixelCount} pixels or a width of ${MAX_ROW_PIXEL_COUNT}`,
    );
  }
}

export function createThumbnail(image: Sharp, edgePx = THUMBNAIL_EDGE_PX): Promise<Buffer> {
  return image.resize(edgePx, edgePx, { fit: 'inside' }).flatten({ background: 'white' }).jpeg().toBuffer();
}
