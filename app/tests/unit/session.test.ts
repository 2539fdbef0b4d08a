import { createContractList, createProblem, TOKENS } from '../support/stubApi';
import { requestContracts, startRuntime, startSignedInRuntime } from '../support/stubbedRuntime';

const ROTATED_TOKENS = { userId: TOKENS.userId, accessToken: 'access-2', refreshToken: 'refresh-2' };

function startWithExpiredToken(refreshHandler) {
  return startSignedInRuntime({
    'GET /contracts': ({ headers }) =>
      headers.authorization === 'Bearer access-2' ? createContractList() : createProblem(401, 'TOKEN_INVALID'),
    'POST /auth/refresh': refreshHandler,
  });
}

it('shares one refresh between parallel 401s', async () => {
  const refreshHandler = jest.fn(() => ROTATED_TOKENS);
  const runtime = await startWithExpiredToken(refreshHandler);

  await Promise.all([requestContracts(runtime), requestContracts(runtime), requestContracts(runtime)]);

  expect(refreshHandler).toHaveBeenCalledTimes(1);
});

it.each([
  ['expired', -1, ['Bearer access-2']],
  ['valid', 60, [expect.stringContaining('header.')]],
])(
  'sends one request after a launch with a stored token that is %s',
  async (_state, remainingSeconds, expectedHeaders) => {
    const claims = Buffer.from(JSON.stringify({ exp: Math.floor(Date.now() / 1000) + remainingSeconds }));
    const contractsHandler = jest.fn(() => createContractList());
    const { services, credentials } = await startSignedInRuntime({
      'GET /contracts': contractsHandler,
      'POST /auth/refresh': () => ROTATED_TOKENS,
    });
    await credentials.saveTokens({ ...TOKENS, accessToken: `header.${claims.toString('base64url')}.signature` });

    await requestContracts(await startRuntime(services));

    expect(contractsHandler.mock.calls.map(([{ headers }]) => headers.authorization)).toEqual(expectedHeaders);
  },
);

it('keeps the rotated refresh token in the secure store', async () => {
  const runtime = await startWithExpiredToken(() => ROTATED_TOKENS);

  await requestContracts(runtime);

  expect(await runtime.services.secureStorage.getItem('ondam.refreshToken')).toBe('refresh-2');
});

it.each([
  ['NETWORK_ERROR', () => Promise.reject(new Error('Network is down'))],
  ['INTERNAL_ERROR', () => createProblem(500, 'INTERNAL_ERROR')],
])('stays signed in when the refresh fails with %s', async (code, refreshHandler) => {
  const runtime = await startWithExpiredToken(refreshHandler);

  await expect(requestContracts(runtime)).rejects.toMatchObject({ code });

  expect(runtime.authStore.getState().userId).toBe(TOKENS.userId);
});

it.each([
  ['is refused', () => createProblem(401, 'TOKEN_INVALID')],
  ["returns another member's tokens", () => ({ ...ROTATED_TOKENS, userId: 'member-b' })],
])('signs out when the refresh %s', async (_description, refreshHandler) => {
  const runtime = await startWithExpiredToken(refreshHandler);

  await expect(requestContracts(runtime)).rejects.toMatchObject({ code: 'SESSION_ENDED' });

  expect(runtime.authStore.getState().userId).toBeNull();
});

it('ignores the tokens that the keychain kept after an uninstall', async () => {
  const { services: device } = await startSignedInRuntime();
  device.plainStorage.values.clear();

  const runtime = await startRuntime(device);

  expect(runtime.authStore.getState()).toMatchObject({ userId: null, isDeviceRegistered: false });
});

it('deletes the PDF copy once at a signed-in launch', async () => {
  const { services } = await startSignedInRuntime();
  services.pdfViewer.deleteCopy.mockClear();

  await startRuntime(services);

  expect(services.pdfViewer.deleteCopy).toHaveBeenCalledTimes(1);
});

it('deletes the PDF copy at sign-out', async () => {
  const { services, sessionManager } = await startSignedInRuntime();
  services.pdfViewer.deleteCopy.mockClear();

  await sessionManager.signOut();

  expect(services.pdfViewer.deleteCopy).toHaveBeenCalledTimes(1);
});
