import {
  PDFArray,
  type PDFContext,
  PDFDict,
  PDFDocument,
  PDFInvalidObject,
  PDFName,
  type PDFObject,
  PDFRef,
  PDFStream,
} from '@cantoo/pdf-lib';

/** Keeps only what the document's catalog refers to, without XMP. Returns `bytes` if saving again would harm it. */
export async function removePdfMetadata(bytes: Uint8Array): Promise<Uint8Array> {
  // The empty password opens a PDF that restricts only printing or editing.
  const document = await PDFDocument.load(bytes, { password: '', updateMetadata: false, parseSpeed: Infinity });
  const { context } = document;
  const reachableObjects = collectReachableObjects(context, document.catalog);
  if ([...reachableObjects].some((object) => isSignature(object) || object instanceof PDFInvalidObject)) {
    return bytes;
  }

  for (const [reference, object] of context.enumerateIndirectObjects()) {
    if (!reachableObjects.has(object) || isXmpStream(object)) {
      context.delete(reference);
    }
  }
  context.trailerInfo = { Root: context.trailerInfo.Root };
  return document.save({ updateFieldAppearances: false, objectsPerTick: Infinity });
}

function collectReachableObjects(context: PDFContext, root: PDFObject): Set<PDFObject | undefined> {
  const objects = new Set<PDFObject | undefined>([root]);
  // The iteration also visits the objects that it adds.
  for (const object of objects) {
    listChildren(context, object).forEach((child) => objects.add(child));
  }
  return objects;
}

function listChildren(context: PDFContext, object: PDFObject | undefined): (PDFObject | undefined)[] {
  if (object instanceof PDFRef) {
    return [context.lookup(object)];
  }
  if (object instanceof PDFStream) {
    return [object.dict];
  }
  if (object instanceof PDFArray) {
    return object.asArray();
  }
  return object instanceof PDFDict ? object.values() : [];
}

function isSignature(object: PDFObject | undefined): boolean {
  return object instanceof PDFDict && object.has(PDFName.of('ByteRange'));
}

function isXmpStream(object: PDFObject): boolean {
  return object instanceof PDFStream && object.dict.get(PDFName.Type) === PDFName.of('Metadata');
}
