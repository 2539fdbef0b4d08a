import { constants, deflateSync } from 'node:zlib';
import { PDFDocument, PDFName } from '@cantoo/pdf-lib';

const BLOCK = Buffer.alloc(2 ** 20, ' ');
const BLOCK_COUNT = 2048;

/** Two layers of Flate that expand to 2 GiB of spaces. */
function createCompressedSpaces() {
  // A full flush makes the block independent of what precedes it, so it can be repeated.
  const block = deflateSync(BLOCK, { finishFlush: constants.Z_FULL_FLUSH });
  const [header, body] = [block.subarray(0, 2), block.subarray(2)];
  return deflateSync(Buffer.concat([header, ...Array(BLOCK_COUNT).fill(body)]));
}

/** A PDF of a few kilobytes with a stream that expands when its page is drawn, or when its objects are parsed. */
export async function createExpandingPdf(streamKind: 'content' | 'objects') {
  const document = await PDFDocument.create();
  const { context } = document;
  const Filter = ['FlateDecode', 'FlateDecode'];
  const stream = context.register(context.stream(createCompressedSpaces(), { Filter, Type: 'Marker', N: 1, First: 4 }));
  document.addPage().node.set(PDFName.of(streamKind === 'content' ? 'Contents' : 'Unused'), stream);
  const text = Buffer.from(await document.save({ useObjectStreams: false })).toString('latin1');
  // pdf-lib does not write an object stream that it has not made.
  return Buffer.from(streamKind === 'objects' ? text.replace('/Marker', '/ObjStm') : text, 'latin1');
}
