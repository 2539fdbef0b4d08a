import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { convertPhoto } from './convertPhoto';
import { measureLocalFile, releaseLocalFile } from './localFiles';

const DEFAULT_PHOTO_NAME = 'photo.jpg';

export type DocumentSource = 'camera' | 'library' | 'files';

export interface LocalFile {
  uri: string;
  fileName: string;
  isPhoto: boolean;
}

export interface DocumentFilesService {
  /** Returns no files if the member cancels. Only the phone's photo library enforces `maxCount`. */
  pickFiles: (source: DocumentSource, maxCount: number) => Promise<LocalFile[]>;
  /** Returns, once, the photos of a picker during which Android destroyed the app's activity. */
  takePendingFiles: () => Promise<LocalFile[]>;
  /** Replaces a photo with a scaled JPEG. Any other file is returned unchanged. */
  prepareFile: (file: LocalFile) => Promise<LocalFile>;
  /** Returns the size in bytes. */
  measureFile: (file: LocalFile) => Promise<number>;
  /** Deletes the app's unencrypted copy. */
  releaseFile: (file: LocalFile) => void;
}

export const documentFiles: DocumentFilesService = {
  async pickFiles(source, maxCount) {
    const isMultiple = maxCount > 1;
    switch (source) {
      case 'camera':
        return listPhotos(await launchCameraAsync({ mediaTypes: 'images' }));
      case 'library':
        return listPhotos(
          await launchImageLibraryAsync({
            mediaTypes: 'images',
            allowsMultipleSelection: isMultiple,
            selectionLimit: maxCount,
          }),
        );
      case 'files': {
        const { assets } = await getDocumentAsync({
          type: ['image/*', 'application/pdf'],
          multiple: isMultiple,
          copyToCacheDirectory: true,
          base64: false,
        });
        return (assets ?? []).map(({ uri, name, mimeType }) => ({
          uri,
          fileName: name,
          isPhoto: isPhotoType(mimeType),
        }));
      }
    }
  },

  async takePendingFiles() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? listPhotos(result) : [];
  },

  async prepareFile(file) {
    // A JPEG is converted too, because iOS labels some HEIC photos as JPEG.
    // An image that does not decode is sent as it is, so that the server names the cause.
    const jpegUri = file.isPhoto ? await convertPhoto(file.uri).catch(() => null) : null;
    if (jpegUri === null) {
      return { ...file, isPhoto: false };
    }
    releaseLocalFile(file.uri);
    return { uri: jpegUri, fileName: `${file.fileName.replace(/\.\w+$/, '')}.jpg`, isPhoto: true };
  },

  measureFile: ({ uri }) => measureLocalFile(uri),

  releaseFile: ({ uri }) => releaseLocalFile(uri),
};

/** A PNG file stays as it is: JPEG would turn a scan's transparent background black. */
function isPhotoType(mimeType: string | undefined): boolean {
  return mimeType !== 'image/png' && Boolean(mimeType?.startsWith('image/'));
}

function listPhotos({ assets }: ImagePickerResult): LocalFile[] {
  return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
    uri,
    fileName: fileName ?? DEFAULT_PHOTO_NAME,
    isPhoto: isPhotoType(mimeType ?? 'image/jpeg'),
  }));
}
