import { File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { releaseLocalFile } from './localFiles';

const PDF_MIME = 'application/pdf';
const FLAG_GRANT_READ_URI_PERMISSION = 1;
/** Fixed, because a document's own name is the member's input and may not be a valid path segment. */
const COPY_FILE_NAME = 'ondam-document.pdf';

export interface PdfViewerService {
  /** Android opens a viewer, iOS offers the apps that open PDFs, and a browser downloads the file. */
  openPdf: (bytes: Uint8Array<ArrayBuffer>, fileName: string) => Promise<void>;
  /** Deletes the unencrypted copy. `openPdf` cannot, because the other app may read it later. */
  deleteCopy: () => void;
}

export const pdfViewer: PdfViewerService = {
  async openPdf(bytes) {
    const file = new File(Paths.cache, COPY_FILE_NAME);
    file.create({ overwrite: true });
    file.write(bytes);
    if (Platform.OS === 'android') {
      await startActivityAsync('android.intent.action.VIEW', {
        data: file.contentUri,
        type: PDF_MIME,
        flags: FLAG_GRANT_READ_URI_PERMISSION,
      });
    } else {
      await shareAsync(file.uri, { mimeType: PDF_MIME, UTI: 'com.adobe.pdf' });
    }
  },

  deleteCopy: () => releaseLocalFile(new File(Paths.cache, COPY_FILE_NAME).uri),
};
