import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { pdfViewer } from '../../../src/services/pdfViewer';

jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { cache: 'file:///cache' } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function mockFile() {
  const file = { uri: 'file:///cache/1.pdf', create: jest.fn(), write: jest.fn(), delete: jest.fn() };
  jest.mocked(File).mockImplementation(() => file);
  return file;
}

it('offers the file to other apps as a PDF', async () => {
  mockFile();

  await pdfViewer.openPdf(Uint8Array.of(1), '진단서.pdf');

  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/1.pdf',
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

it('deletes the unencrypted copy even when sharing fails', async () => {
  const file = mockFile();
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No app opens this type'));

  await expect(pdfViewer.openPdf(Uint8Array.of(1), '진단서.pdf')).rejects.toThrow();

  expect(file.delete).toHaveBeenCalledTimes(1);
});
