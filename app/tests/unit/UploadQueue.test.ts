import { setImmediate as flushPromises } from 'node:timers/promises';
import { UploadQueue } from '../../src/state/UploadQueue';
import { createDeferred } from '../support/stubApi';
import { createTestDevice } from '../support/testDevice';

async function startQueue(sendFile, sizesBytes = [100]) {
  const device = createTestDevice();
  const { documentFiles } = device;
  documentFiles.pickedFiles = sizesBytes.map((sizeBytes, index) => ({
    name: `${index}.pdf`,
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(sizeBytes),
  }));
  const queue = new UploadQueue(device, sendFile);
  queue.addFiles(await documentFiles.pickFiles());
  await flushPromises();
  return { queue, documentFiles, getUploads: () => queue.store.getState().uploads };
}

it('deletes the local copy of a stored file', async () => {
  const { documentFiles } = await startQueue(jest.fn());

  expect(documentFiles.contentsByUri.size).toBe(0);
});

it('retries under the same upload id', async () => {
  const sendFile = jest.fn().mockRejectedValueOnce(new Error('No response'));
  const { queue, getUploads } = await startQueue(sendFile);
  const [{ id }] = getUploads();

  queue.retryUpload(id);
  await flushPromises();

  expect(sendFile.mock.calls.map(([{ uploadId }]) => uploadId)).toEqual([id, id]);
});

it('sends the next file after a failure', async () => {
  const { getUploads } = await startQueue(jest.fn().mockRejectedValueOnce(new Error('No response')), [100, 100]);

  expect(getUploads().map(({ file }) => file.fileName)).toEqual(['0.pdf']);
});

it('sends a file of exactly 10 MB', async () => {
  const sendFile = jest.fn();

  await startQueue(sendFile, [10_485_760]);

  expect(sendFile).toHaveBeenCalledTimes(1);
});

it('refuses a file one byte over 10 MB', async () => {
  const { getUploads } = await startQueue(jest.fn(), [10_485_761]);

  expect(getUploads()[0].error).toMatchObject({ code: 'FILE_TOO_LARGE' });
});

it('aborts a running upload that is removed', async () => {
  const sendFile = jest.fn(() => createDeferred().promise);
  const { queue, getUploads } = await startQueue(sendFile);

  queue.removeUpload(getUploads()[0].id);

  expect(sendFile.mock.calls[0][0].signal.aborted).toBe(true);
});
