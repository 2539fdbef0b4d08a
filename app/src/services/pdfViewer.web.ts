import type { PdfViewerService } from './pdfViewer';

/** Safari reads the object URL only after the member confirms the download. */
const OBJECT_URL_TTL_MS = 60_000;

export const pdfViewer: PdfViewerService = {
  openPdf(bytes, fileName) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: 'application/pdf' }));
    link.download = fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_TTL_MS);
    return Promise.resolve();
  },

  // A download belongs to the member.
  deleteCopy: () => undefined,
};
