// Runs only in the process that pdf-process.ts starts.
import { PDFiumLibrary, type PDFiumPageRender } from '@hyzyla/pdfium';
import { removePdfMetadata } from './pdf-metadata.js';

const RENDER_EDGE_PX = 640;

const library = await PDFiumLibrary.init();

export async function cleanPdf(bytes: Uint8Array): Promise<Uint8Array> {
  // PDFium opens the input first, because pdf-lib accepts many damaged files.
  const document = await library.loadDocument(bytes);
  const pageCount = document.getPageCount();
  document.destroy();
  if (pageCount === 0) {
    throw new Error('The PDF has no page');
  }
  return removePdfMetadata(bytes);
}

export async function renderFirstPage(bytes: Uint8Array): Promise<PDFiumPageRender> {
  const document = await library.loadDocument(bytes);
  try {
    const page = document.getPage(0);
    const { originalWidth, originalHeight } = page.getOriginalSize();
    return await page.render({
      scale: RENDER_EDGE_PX / Math.max(originalWidth, originalHeight),
      renderFormFields: true,
    });
  } finally {
    document.destroy();
  }
}
