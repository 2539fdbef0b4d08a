import { createDeferred, createProblem, TOKENS } from '../support/stubApi';
import { startSignedInRuntime } from '../support/stubbedRuntime';

const STORED = { status: 201, body: '{}' };

function startRuntime(uploadFile, handlers = {}) {
  return startSignedInRuntime(handlers, { fileUploader: { uploadFile } });
}

function startUpload({ memberFiles }) {
  const options = { fileUri: 'file:///bill.jpg', signal: new AbortController().signal, onProgress: jest.fn() };
  return memberFiles.uploadFile('/claims/1/documents', options);
}

function createStalledUploader() {
  return jest.fn(({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)));
}

afterEach(() => jest.useRealTimers());

it('times an upload out after 15 seconds without progress', async () => {
  const runtime = await startRuntime(createStalledUploader());
  jest.useFakeTimers();
  const onError = jest.fn();
  startUpload(runtime).catch(onError);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(onError).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'TIMEOUT' }));
});

it('lets an upload that makes progress run for a minute', async () => {
  const uploadFile = createStalledUploader();
  const runtime = await startRuntime(uploadFile);
  jest.useFakeTimers();
  void startUpload(runtime);
  const { onProgress, signal } = uploadFile.mock.calls[0][0];

  for (const sentRatio of [0.2, 0.4, 0.6, 0.8, 1]) {
    await jest.advanceTimersByTimeAsync(12_000);
    onProgress(sentRatio);
  }

  expect(signal.aborted).toBe(false);
});

it('uploads again with refreshed tokens after a 401', async () => {
  const uploadFile = jest.fn().mockResolvedValueOnce({ status: 401, body: '' }).mockResolvedValueOnce(STORED);
  const runtime = await startRuntime(uploadFile, {
    'POST /auth/refresh': () => ({ ...TOKENS, accessToken: 'access-b' }),
  });

  await startUpload(runtime);

  expect(uploadFile.mock.calls.map(([{ headers }]) => headers.authorization)).toEqual([
    'Bearer access-a',
    'Bearer access-b',
  ]);
});

it('withholds an upload response that arrives after sign-out', async () => {
  const response = createDeferred();
  const runtime = await startRuntime(() => response.promise);
  const pendingUpload = startUpload(runtime);
  await runtime.sessionManager.endSession();

  response.resolve(STORED);

  await expect(pendingUpload).rejects.toMatchObject({ code: 'SESSION_ENDED' });
});

it("does not take a captive portal's page for a stored upload", async () => {
  const runtime = await startRuntime(async () => ({ status: 200, body: '<html>' }));

  await expect(startUpload(runtime)).rejects.toMatchObject({ code: 'NETWORK_ERROR' });
});

it('downloads the bytes and type of a file', async () => {
  const { memberFiles } = await startSignedInRuntime({
    'GET /irp/1/photo': () => new Response('abc', { headers: { 'content-type': 'image/jpeg' } }),
  });

  expect(await memberFiles.downloadFile('/irp/1/photo')).toEqual({
    mime: 'image/jpeg',
    bytes: Uint8Array.of(97, 98, 99),
  });
});

it("rejects a download with the server's error code", async () => {
  const { memberFiles } = await startSignedInRuntime({ 'GET /irp/1/photo': () => createProblem(404, 'NOT_FOUND') });

  await expect(memberFiles.downloadFile('/irp/1/photo')).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

it('rejects a download that is shorter than its content-length', async () => {
  const { memberFiles } = await startSignedInRuntime({
    'GET /irp/1/photo': () => new Response('abc', { headers: { 'content-type': 'image/jpeg', 'content-length': '4' } }),
  });

  await expect(memberFiles.downloadFile('/irp/1/photo')).rejects.toMatchObject({ code: 'NETWORK_ERROR' });
});

it('accepts a download whose content-length is that of its compressed body', async () => {
  const headers = { 'content-type': 'image/jpeg', 'content-encoding': 'gzip', 'content-length': '23' };
  const { memberFiles } = await startSignedInRuntime({ 'GET /irp/1/photo': () => new Response('abc', { headers }) });

  expect((await memberFiles.downloadFile('/irp/1/photo')).bytes).toHaveLength(3);
});

it('times a download out although its body ignores the abort signal', async () => {
  const { memberFiles } = await startSignedInRuntime({ 'GET /irp/1/photo': () => new Response(new ReadableStream()) });
  jest.useFakeTimers();
  const onError = jest.fn();
  memberFiles.downloadFile('/irp/1/photo').catch(onError);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'TIMEOUT' }));
});
