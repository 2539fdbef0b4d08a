import { createTransport } from '../../src/api/http/transport';

const REQUEST = { url: 'http://api.test/api/contracts', method: 'GET', headers: {} };

afterEach(() => jest.useRealTimers());

it('times out after 15 seconds', async () => {
  jest.useFakeTimers();
  const fetch = (_url, { signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  const onError = jest.fn();
  createTransport({ fetch }, jest.fn())(REQUEST).catch(onError);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(onError).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'TIMEOUT' }));
});

it("treats a captive portal's page as a network error", async () => {
  const fetch = async () => new Response('<html>', { status: 401, headers: { 'content-type': 'text/html' } });

  await expect(createTransport({ fetch }, jest.fn())(REQUEST)).rejects.toMatchObject({ code: 'NETWORK_ERROR' });
});

it.each([
  ['truncated', '{"items":['],
  ['empty', ''],
])('treats a JSON body that is %s as a network error', async (_description, body) => {
  const fetch = async () => new Response(body, { status: 201, headers: { 'content-type': 'application/json' } });

  await expect(createTransport({ fetch }, jest.fn())(REQUEST)).rejects.toMatchObject({ code: 'NETWORK_ERROR' });
});
