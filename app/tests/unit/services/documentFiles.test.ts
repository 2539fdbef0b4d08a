import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { documentFiles } from '../../../src/services/documentFiles';
import { measureLocalFile, readLocalFileType, releaseLocalFile } from '../../../src/services/localFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ getPendingResultAsync: jest.fn(), launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('../../../src/services/localFiles');

const PHOTO = { uri: 'file:///cache/original.heic', fileName: 'IMG_0042.HEIC', kind: 'photo' };
const PNG = { uri: 'file:///cache/original.png', fileName: 'scan.png', kind: 'png' };
const DOCUMENT = { uri: 'file:///cache/document', fileName: 'document', kind: 'other' };

function mockImage(width: number, height: number) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: async ({ format }) => ({ uri: `file:///cache/new.${format}` }),
  };
  const context = { renderAsync: jest.fn(async () => image), resize: jest.fn(() => context), release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return context;
}

beforeEach(() => jest.clearAllMocks());

it('converts a photo to a JPEG with a matching name', async () => {
  mockImage(1200, 1600);

  expect(await documentFiles.prepareFile(PHOTO)).toMatchObject({
    uri: 'file:///cache/new.jpeg',
    fileName: 'IMG_0042.jpg',
  });
});

it("deletes the picker's copy after the conversion", async () => {
  mockImage(1200, 1600);

  await documentFiles.prepareFile(PHOTO);

  expect(releaseLocalFile).toHaveBeenCalledWith('file:///cache/original.heic');
});

it.each([
  [3024, 4032, { width: 2100, height: 2800 }],
  [4032, 3024, { width: 2800, height: 2100 }],
  [1080, 16_000, { width: 630, height: 9333 }],
])('scales %i × %i down to 5.9 megapixels', async (width, height, expected) => {
  const context = mockImage(width, height);

  await documentFiles.prepareFile(PHOTO);

  expect(context.resize).toHaveBeenCalledWith(expected);
});

it('does not enlarge a small photo', async () => {
  const context = mockImage(600, 800);

  await documentFiles.prepareFile(PHOTO);

  expect(context.resize).not.toHaveBeenCalled();
});

it('leaves an image that does not decode for the server to refuse', async () => {
  mockImage(0, 0).renderAsync.mockRejectedValue(new Error('Could not load the image'));

  expect(await documentFiles.prepareFile(PHOTO)).toMatchObject({ uri: PHOTO.uri, fileName: 'IMG_0042.HEIC' });
});

it('leaves a PNG of exactly 10 MB unchanged', async () => {
  mockImage(1080, 16_000);
  jest.mocked(measureLocalFile).mockResolvedValue(10_485_760);

  expect(await documentFiles.prepareFile(PNG)).toEqual(PNG);
});

it('converts a PNG one byte over 10 MB to a scaled JPEG', async () => {
  const context = mockImage(3024, 4032);
  jest.mocked(measureLocalFile).mockResolvedValue(10_485_761);

  const file = await documentFiles.prepareFile(PNG);

  expect(file).toEqual({ uri: 'file:///cache/new.jpeg', fileName: 'scan.jpg', kind: 'photo' });
  expect(context.resize).toHaveBeenCalledWith({ width: 2100, height: 2800 });
});

it('leaves a PDF unchanged', async () => {
  const pdf = { uri: 'file:///cache/1.pdf', fileName: '진단서 (1).pdf', kind: 'other' };

  expect(await documentFiles.prepareFile(pdf)).toEqual(pdf);
});

it.each([
  ['image/heic', 'photo'],
  ['image/png', 'png'],
  ['application/pdf', 'other'],
])('gives a picked file of type %s the kind %s', async (mimeType, expected) => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ uri: 'file:///cache/1', name: 'bill', mimeType }] });

  expect(await documentFiles.pickFiles('files', 10)).toMatchObject([{ kind: expected }]);
});

it('recognizes a PNG from the photo library', async () => {
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ assets: [{ uri: 'file:///cache/1', mimeType: 'image/png' }] });

  expect(await documentFiles.pickFiles('library', 10)).toMatchObject([{ kind: 'png' }]);
});

it('returns no files when the member cancels', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await documentFiles.pickFiles('library', 10)).toEqual([]);
});

it("returns the photo in Android's pending result", async () => {
  jest
    .mocked(getPendingResultAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: PHOTO.uri, fileName: null }] });

  expect(await documentFiles.takePendingFiles()).toEqual([{ uri: PHOTO.uri, fileName: 'photo.jpg', kind: 'photo' }]);
});

it("returns no files when Android's pending result is an error", async () => {
  jest.mocked(getPendingResultAsync).mockResolvedValue({ code: 'ERR_FAILED', message: 'Failed' });

  expect(await documentFiles.takePendingFiles()).toEqual([]);
});

it('rejects a file that is neither an image nor a PDF', async () => {
  jest.mocked(readLocalFileType).mockResolvedValueOnce('application/zip');

  await expect(documentFiles.prepareFile(DOCUMENT)).rejects.toMatchObject({ code: 'FILE_TYPE_UNSUPPORTED' });
});

it.each(['', 'application/octet-stream'])('leaves a file of type "%s" for the server to identify', async (mime) => {
  jest.mocked(readLocalFileType).mockResolvedValueOnce(mime);

  expect(await documentFiles.prepareFile(DOCUMENT)).toBe(DOCUMENT);
});
