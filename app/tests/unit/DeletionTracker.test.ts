import { createFakeBiometrics } from '../../../dev/src/fakes/createFakeBiometrics';
import { createProblem, TOKENS } from '../support/stubApi';
import { loadContractsQuery, requestContracts, startSignedInRuntime } from '../support/stubbedRuntime';

const RECEIVED_REQUEST = { id: 'request-1', state: 'received', closesAccount: false, dataDeletedAt: null };
const DONE_REQUEST = { ...RECEIVED_REQUEST, state: 'done', dataDeletedAt: '2027-01-08T01:01:00Z' };
const CLOSURE = { ...RECEIVED_REQUEST, closesAccount: true };

function createRefusingHandlers(code: string) {
  return {
    'GET /contracts': () => createProblem(401, 'TOKEN_INVALID'),
    'POST /auth/refresh': () => createProblem(401, code),
  };
}

it('clears the caches when a request is received', async () => {
  const runtime = await startSignedInRuntime();
  await loadContractsQuery(runtime);

  await runtime.deletionTracker.trackRequest(RECEIVED_REQUEST);

  expect(runtime.queryClient.getQueryData(['contracts'])).toBeUndefined();
  expect(await runtime.services.plainStorage.getItem('ondam.offlineCache')).toBeNull();
});

it('clears the caches again when the request is done', async () => {
  const runtime = await startSignedInRuntime();
  await runtime.deletionTracker.trackRequest(RECEIVED_REQUEST);
  await loadContractsQuery(runtime);

  await runtime.deletionTracker.trackRequest(DONE_REQUEST);

  expect(runtime.queryClient.getQueryData(['contracts'])).toBeUndefined();
});

it('keeps the caches for a request that was done earlier', async () => {
  const runtime = await startSignedInRuntime();
  await loadContractsQuery(runtime);

  await runtime.deletionTracker.trackRequest(DONE_REQUEST);

  expect(runtime.queryClient.getQueryData(['contracts'])).toBeDefined();
});

it('empties the secure store when the account is closed', async () => {
  const runtime = await startSignedInRuntime(createRefusingHandlers('ACCOUNT_CLOSED'));
  const { services, credentials } = runtime;
  services.biometrics = createFakeBiometrics(services.secureStorage);
  await services.biometrics.createKey();
  await services.secureStorage.setItem('ondam.otp.otp-1', 'otpauth://totp/Ondam');
  await credentials.saveOtpId(TOKENS.userId, 'otp-1');

  await requestContracts(runtime).catch(() => undefined);

  expect([...services.secureStorage.values.keys()]).toEqual([]);
});

it('treats a remote sign-out during a waiting closure as an expired session', async () => {
  const runtime = await startSignedInRuntime(createRefusingHandlers('TOKEN_INVALID'));
  await runtime.deletionTracker.trackRequest(CLOSURE);

  await requestContracts(runtime).catch(() => undefined);

  expect(runtime.authStore.getState()).toMatchObject({ hasSessionExpired: true, isAccountClosed: false });
});
