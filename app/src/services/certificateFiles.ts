import { getRandomValues } from 'expo-crypto';
import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import type { CertificateBundle, OpenedCertificate } from '../lib/certificates/certificateTypes';
import { importCertificateParser } from './importCertificateParser';
import { releaseLocalFile } from './localFiles';
import { getPickedFileSize, readPickedFile } from './pickedFiles';

/** 32,000 characters in base64, the API's limit for each field of a bundle. */
const MAX_FILE_SIZE_BYTES = 24_000;

export interface CertificateFilesService {
  /** Returns null if the member cancels the picker. */
  pickBundle: () => Promise<CertificateBundle | null>;
  openBundle: (bundle: CertificateBundle, password: string) => Promise<OpenedCertificate>;
}

export const certificateFiles: CertificateFilesService = {
  async pickBundle() {
    // No type filter: signPri.key has no MIME type of its own, and iOS takes it for a Keynote document.
    const { canceled, assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true, base64: false });
    if (canceled) {
      return null;
    }
    const files = await readAndReleaseFiles(assets);
    const { createCertificateBundle } = await importCertificateParser();
    return createCertificateBundle(files);
  },

  async openBundle(bundle, password) {
    installRandomSource();
    const { openCertificateBundle } = await importCertificateParser();
    await waitForPaint();
    return openCertificateBundle(bundle, password);
  },
};

async function readAndReleaseFiles(assets: DocumentPickerAsset[]): Promise<string[]> {
  try {
    const assetsWithinLimit = assets.filter((asset) => getPickedFileSize(asset) <= MAX_FILE_SIZE_BYTES);
    return await Promise.all(assetsWithinLimit.map(readPickedFile));
  } finally {
    assets.forEach(({ uri }) => releaseLocalFile(uri));
  }
}

/** Hermes has no Web Crypto, and without it node-forge seeds its RSA blinding from Math.random. */
function installRandomSource(): void {
  if (typeof globalThis.crypto?.getRandomValues !== 'function') {
    Object.assign(globalThis, { crypto: { ...globalThis.crypto, getRandomValues } });
  }
}

/** Lets the caller's progress indicator appear before the thread blocks. A frame callback runs before its paint. */
function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}
