import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { pdfViewer } from '../../../src/services/pdfViewer';

jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { cache: 'file:///cache' } }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function mockFile() {
  const file = {
    uri: 'file:///cache/1.pdf',
    contentUri: 'content://ondam/1.pdf',
    exists: true,
    create: jest.fn(),
    write: jest.fn(),
    delete: jest.fn(),
  };
  jest.mocked(File).mockImplementation(() => file);
  return file;
}

it('offers the file to other apps on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  mockFile();

  await pdfViewer.openPdf(Uint8Array.of(1), '진단서.pdf');

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/1.pdf', expect.objectContaining({ UTI: 'com.adobe.pdf' }));
});

it('opens a viewer with read access on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  mockFile();

  await pdfViewer.openPdf(Uint8Array.of(1), '진단서.pdf');

  expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
    data: 'content://ondam/1.pdf',
    type: 'application/pdf',
    flags: 1,
  });
});

it('keeps the copy until deleteCopy', async () => {
  const file = mockFile();
  await pdfViewer.openPdf(Uint8Array.of(1), '진단서.pdf');
  expect(file.delete).not.toHaveBeenCalled();

  pdfViewer.deleteCopy();

  expect(file.delete).toHaveBeenCalledTimes(1);
});
