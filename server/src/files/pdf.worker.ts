import { PDFDict, PDFDocument, PDFInvalidObject, PDFName, PDFStream } from '@cantoo/pdf-lib';
import { PDFiumLibrary, type PDFiumPageRender } from '@hyzyla/pdfium';

const RENDER_EDGE_PX = 640;
/** PDFiumLibrary reports every failure as a plain Error. */
const PASSWORD_ERROR_MESSAGE = 'Password required or incorrect password';

export type PdfResult =
  { status: 'decoded'; content: Uint8Array; firstPage: PDFiumPageRender } | { status: 'locked' | 'damaged' };

const library = await PDFiumLibrary.init();

async function renderFirstPage(bytes: Uint8Array): Promise<PDFiumPageRender> {
  const document = await library.loadDocument(bytes);
  try {
    const page = document.getPage(0);
    const { originalWidth, originalHeight } = page.getOriginalSize();
    return await page.render({ scale: RENDER_EDGE_PX / Math.max(originalWidth, originalHeight) });
  } finally {
    document.destroy();
  }
}

async function removeMetadata(bytes: Uint8Array): Promise<Uint8Array> {
  // The empty password opens a PDF that restricts only printing or editing.
  const document = await PDFDocument.load(bytes, { password: '', updateMetadata: false, parseSpeed: Infinity });
  const { context } = document;
  const objects = context.enumerateIndirectObjects();
  // Any change would invalidate the issuer's signature.
  if (objects.some(([, object]) => object instanceof PDFDict && object.has(PDFName.of('ByteRange')))) {
    return bytes;
  }

  for (const [reference, object] of objects) {
    const isXmpStream = object instanceof PDFStream && object.dict.get(PDFName.Type) === PDFName.of('Metadata');
    // Decryption leaves the old cross-reference stream as an invalid object, which would mark the copy as encrypted.
    if (isXmpStream || object instanceof PDFInvalidObject || reference === context.trailerInfo.Info) {
      context.delete(reference);
    }
  }
  context.trailerInfo = { Root: context.trailerInfo.Root };
  return document.save({ updateFieldAppearances: false, objectsPerTick: Infinity });
}

/** Runs in a worker thread. */
export default async function processPdf(bytes: Uint8Array): Promise<PdfResult> {
  try {
    // PDFium opens the input first, because pdf-lib accepts many damaged files.
    (await library.loadDocument(bytes)).destroy();
    const content = await removeMetadata(bytes);
    return { status: 'decoded', content, firstPage: await renderFirstPage(content) };
  } catch (error) {
    return { status: error instanceof Error && error.message === PASSWORD_ERROR_MESSAGE ? 'locked' : 'damaged' };
  }
}
