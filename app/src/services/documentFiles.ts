import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { ApiError } from '../lib/apiError';
import { MAX_FILE_SIZE_BYTES } from '../lib/storedFile';
import { motion } from '../theme/tokens';
import { convertPhoto } from './convertPhoto';
import { measureLocalFile, readLocalFileType, releaseLocalFile } from './localFiles';

const DEFAULT_PHOTO_NAME = 'photo.jpg';
/** `octet-stream` is an unknown type, which the server decides. */
const SUPPORTED_MIME_PATTERN = /^(image\/|application\/(pdf|octet-stream)$)/;

export type DocumentSource = 'camera' | 'library' | 'files';

export interface LocalFile {
  uri: string;
  fileName: string;
  /** `photo` is an image in any format except PNG. */
  kind: 'photo' | 'png' | 'other';
}

export interface DocumentFilesService {
  /** Returns no files if the member cancels. Only the phone's photo library enforces `maxCount`. */
  pickFiles: (source: DocumentSource, maxCount: number) => Promise<LocalFile[]>;
  /** Returns, once, the photos of a picker during which Android destroyed the app's activity. */
  takePendingFiles: () => Promise<LocalFile[]>;
  /**
   * Replaces a photo, or a PNG above MAX_FILE_SIZE_BYTES, with a scaled JPEG. Rejects with FILE_TYPE_UNSUPPORTED if
   * the type is known and is neither an image nor a PDF. Any other file is returned unchanged.
   */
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
        return waitForPhotos(launchCameraAsync({ mediaTypes: 'images' }));
      case 'library':
        return waitForPhotos(
          launchImageLibraryAsync({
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
          kind: getFileKind(mimeType),
        }));
      }
    }
  },

  async takePendingFiles() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? listPhotos(result) : [];
  },

  async prepareFile(file) {
    if (file.kind === 'other') {
      await assertSupportedType(file);
    }
    if (!(await needsConversion(file))) {
      return file;
    }
    // An image that does not decode is sent as it is, so that the server names the cause.
    const jpegUri = await convertPhoto(file.uri).catch(() => null);
    if (jpegUri === null) {
      return { ...file, kind: 'other' };
    }
    releaseLocalFile(file.uri);
    return { uri: jpegUri, fileName: `${file.fileName.replace(/\.\w+$/, '')}.jpg`, kind: 'photo' };
  },

  measureFile: ({ uri }) => measureLocalFile(uri),

  releaseFile: ({ uri }) => releaseLocalFile(uri),
};

/** On iOS the result arrives while the picker is still closing, during which a sheet below it cannot be dismissed. */
async function waitForPhotos(pendingResult: Promise<ImagePickerResult>): Promise<LocalFile[]> {
  const result = await pendingResult;
  if (Platform.OS === 'ios') {
    await new Promise((resolve) => setTimeout(resolve, motion.iosModalDismissalMs));
  }
  return listPhotos(result);
}

/** A picker's type filter is only a hint to Android's file managers and to browsers. */
async function assertSupportedType({ uri }: LocalFile): Promise<void> {
  const mime = await readLocalFileType(uri);
  if (mime && !SUPPORTED_MIME_PATTERN.test(mime)) {
    throw new ApiError('FILE_TYPE_UNSUPPORTED', `MIME type ${mime} is neither an image nor a PDF`);
  }
}

async function needsConversion({ kind, uri }: LocalFile): Promise<boolean> {
  if (kind === 'png') {
    // Converted only when it must be: JPEG turns transparency black, and the manipulator cannot fill it on a phone.
    return (await measureLocalFile(uri)) > MAX_FILE_SIZE_BYTES;
  }
  // A JPEG is converted too, because iOS labels some HEIC photos as JPEG.
  return kind === 'photo';
}

function getFileKind(mimeType: string | undefined): LocalFile['kind'] {
  if (mimeType === 'image/png') {
    return 'png';
  }
  return mimeType?.startsWith('image/') ? 'photo' : 'other';
}

function listPhotos({ assets }: ImagePickerResult): LocalFile[] {
  return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
    uri,
    fileName: fileName ?? DEFAULT_PHOTO_NAME,
    kind: getFileKind(mimeType ?? 'image/jpeg'),
  }));
}
