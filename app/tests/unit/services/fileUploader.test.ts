import { File } from 'expo-file-system';
import { fileUploader } from '../../../src/services/fileUploader';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));

it.each([
  [250, 1000, 0.25],
  [0, 0, 0],
])('reports %i of %i bytes as the ratio %d', async (bytesSent, totalBytes, expected) => {
  const upload = async (_url, options) => options.onProgress({ bytesSent, totalBytes });
  jest.mocked(File).mockImplementation(() => ({ upload }));
  const onProgress = jest.fn();

  await fileUploader.uploadFile({ url: 'http://api.test/api', fileUri: 'file:///1.jpg', headers: {}, onProgress });

  expect(onProgress).toHaveBeenCalledWith(expected);
});
