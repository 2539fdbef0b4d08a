import { createCipheriv } from 'node:crypto';
import { PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';

const FILE_SIZE_BYTES = 10_000_000;

/** A key stream is noise that is the same in every run. */
function createNoise(width: number, height: number) {
  const pixels = createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16)).update(
    Buffer.alloc(width * height * 3),
  );
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

function createBlankImage(edgePx: number) {
  return sharp({
    create: { width: edgePx, height: edgePx, channels: 3, background: 'white' },
    limitInputPixels: false,
  });
}

/** Decoders ignore the bytes after an image's end. */
function padImage(content: Buffer) {
  return Buffer.concat([content, Buffer.alloc(Math.max(0, FILE_SIZE_BYTES - content.length))]);
}

/** 24 megapixels. */
export async function createLargeJpeg() {
  return padImage(await createNoise(1000, 1500).resize(4000, 6000).jpeg({ quality: 78 }).toBuffer());
}

export async function createLargePng() {
  return padImage(await createNoise(1820, 1820).png().toBuffer());
}

/** One scanned page. */
export async function createLargePdf() {
  const document = await PDFDocument.create();
  const scan = await document.embedJpg(new Uint8Array(await createLargeJpeg()));
  document.addPage().drawImage(scan, { width: 595, height: 842 });
  return Buffer.from(await document.save());
}

/** 225 megapixels. */
export function createHugePng() {
  return createBlankImage(15_000).png({ compressionLevel: 3 }).toBuffer();
}

/** 64 megapixels, in a format that a decoder cannot stream. */
export function createInterlacedImage(format: 'jpeg' | 'png') {
  const image = createBlankImage(8000);
  const encodedImage =
    format === 'png'
      ? image.ensureAlpha().toColorspace('rgb16').png({ progressive: true })
      : image.jpeg({ progressive: true, chromaSubsampling: '4:4:4' });
  return encodedImage.toBuffer();
}
