import { PDFDocument } from '@cantoo/pdf-lib';
import { createSampleDocument } from '../../dev/fixtures/sample-documents.js';

export const PDF = await createSampleDocument('bill.pdf');

export async function createPdf(editDocument: (document: PDFDocument) => void) {
  const document = await PDFDocument.load(PDF);
  editDocument(document);
  return Buffer.from(await document.save());
}
