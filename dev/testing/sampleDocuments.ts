import { crc32, deflateSync } from 'node:zlib';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const WHITE = 255;

/** In the form that Playwright's file chooser takes. */
export interface SampleFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

interface Rectangle {
  left: number;
  top: number;
  width: number;
  height: number;
  grayLevel: number;
}

/** A drawn page with a heading and lines of text. */
export function createBillImage(name = 'bill.png'): SampleFile {
  const heading = { left: 60, top: 70, width: 260, height: 28, grayLevel: 90 };
  // The lines depend on `name`, so the server does not take two sample files for the same document.
  const lines = Array.from({ length: 10 }, (_, index) => ({
    left: 60,
    top: 160 + index * 56,
    width: 280 + (crc32(`${name}${index}`) % 200),
    height: 14,
    grayLevel: 200,
  }));
  return { name, mimeType: 'image/png', buffer: drawPng(600, 800, [heading, ...lines]) };
}

export function createIdCardImage(): SampleFile {
  const buffer = drawPng(856, 540, [
    { left: 0, top: 0, width: 856, height: 540, grayLevel: 238 },
    { left: 580, top: 80, width: 210, height: 270, grayLevel: 170 },
    { left: 70, top: 80, width: 300, height: 40, grayLevel: 90 },
    { left: 70, top: 190, width: 400, height: 22, grayLevel: 180 },
    { left: 70, top: 260, width: 340, height: 22, grayLevel: 180 },
    { left: 270, top: 440, width: 320, height: 26, grayLevel: 140 },
  ]);
  return { name: 'id-card.png', mimeType: 'image/png', buffer };
}

/** One A4 page with a heading. */
export function createPdf(name = '진단서 (1).pdf'): SampleFile {
  const content = 'BT /F1 40 Tf 70 720 Td (Medical certificate) Tj ET 0.8 g 70 640 450 14 re 70 590 380 14 re f';
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(body + crossReferences + trailer) };
}

/** An 8-bit grayscale PNG. */
function drawPng(imageWidth: number, imageHeight: number, rectangles: Rectangle[]): Buffer {
  const rows = Array.from({ length: imageHeight }, () => Buffer.alloc(imageWidth, WHITE));
  for (const { left, top, width, height, grayLevel } of rectangles) {
    rows.slice(top, top + height).forEach((row) => row.fill(grayLevel, left, left + width));
  }
  const header = Buffer.alloc(13);
  header.writeUInt32BE(imageWidth, 0);
  header.writeUInt32BE(imageHeight, 4);
  header.writeUInt8(8, 8);
  const noFilter = Buffer.of(0);
  return Buffer.concat([
    PNG_SIGNATURE,
    createPngChunk('IHDR', header),
    createPngChunk('IDAT', deflateSync(Buffer.concat(rows.flatMap((row) => [noFilter, row])))),
    createPngChunk('IEND', Buffer.alloc(0)),
  ]);
}

function createPngChunk(type: string, data: Buffer): Buffer {
  const content = Buffer.concat([Buffer.from(type), data]);
  const chunk = Buffer.alloc(content.length + 8);
  chunk.writeUInt32BE(data.length, 0);
  content.copy(chunk, 4);
  chunk.writeUInt32BE(crc32(content), content.length + 4);
  return chunk;
}
