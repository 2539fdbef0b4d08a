import sharp from 'sharp';
import { decodePhoto } from '../files/decode-file.js';
import { createThumbnail } from '../files/decode-image.js';
import type { DecodedFile } from '../files/stored-file.entity.js';

/** The widths of a phone's screen and of a card on it, at three pixels a point. */
const DETAIL_EDGE_PX = 1200;
const CARD_EDGE_PX = 600;

export async function decodeCoverImage(bytes: Buffer): Promise<DecodedFile> {
  const { content } = await decodePhoto(bytes);
  return {
    mime: 'image/jpeg',
    content: await createThumbnail(sharp(content), DETAIL_EDGE_PX),
    thumbnail: await createThumbnail(sharp(content), CARD_EDGE_PX),
  };
}
