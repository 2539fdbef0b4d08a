import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface PdfViewerService {
  /** Hands the PDF to the system: a phone offers the apps that open it, and a browser downloads it. */
  openPdf: (bytes: Uint8Array<ArrayBuffer>, fileName: string) => Promise<void>;
}

export const pdfViewer: PdfViewerService = {
  async openPdf(bytes, fileName) {
    // A fixed name, because fileName is the member's input and may not be a valid path segment.
    const file = new File(Paths.cache, 'ondam-document.pdf');
    file.create({ overwrite: true });
    try {
      file.write(bytes);
      await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: fileName });
    } finally {
      file.delete();
    }
  },
};
