import { readOfflineCache } from '../support/offlineCache';
import { createContractList, createDeferred, LOAN } from '../support/stubApi';
import { loadContractsQuery, startRuntime, startSignedInRuntime } from '../support/stubbedRuntime';

const MEMBER_B_TOKENS = { userId: 'member-b', accessToken: 'access-b', refreshToken: 'refresh-b' };

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

function flushThrottledWrites() {
  return jest.advanceTimersByTimeAsync(3000);
}

async function startWithCachedContracts(deviceOverrides = {}) {
  const runtime = await startSignedInRuntime({}, deviceOverrides);
  await loadContractsQuery(runtime);
  await flushThrottledWrites();
  return runtime;
}

it('stores contracts only in encrypted form', async () => {
  const { services: device } = await startWithCachedContracts();

  expect(await readOfflineCache(device)).toContain(LOAN.contractNo);
  expect([...device.plainStorage.values.values()].join()).not.toContain(LOAN.contractNo);
});

it('keeps contracts after a refetch failed', async () => {
  const runtime = await startWithCachedContracts();
  runtime.services.network.disconnect();
  await loadContractsQuery(runtime);
  await flushThrottledWrites();

  const { queryClient } = await startRuntime(runtime.services);

  expect(queryClient.getQueryData(['contracts'])).toMatchObject({ items: [LOAN] });
});

it('is erased with its key at sign-out, even with a write pending', async () => {
  const runtime = await startWithCachedContracts();
  await loadContractsQuery(runtime);

  await runtime.sessionManager.endSession();

  await flushThrottledWrites();
  expect(await runtime.services.plainStorage.getItem('ondam.offlineCache')).toBeNull();
  expect([...runtime.services.secureStorage.values.keys()]).toEqual(['ondam.deviceToken']);
});

it('is not restored for another member', async () => {
  const runtime = await startWithCachedContracts();
  await runtime.credentials.saveTokens(MEMBER_B_TOKENS);

  const { queryClient } = await startRuntime(runtime.services);

  expect(queryClient.getQueryData(['contracts'])).toBeUndefined();
});

it('stores nothing in a browser', async () => {
  const { services: device } = await startWithCachedContracts({ secureStorage: null });

  expect(await device.plainStorage.getItem('ondam.offlineCache')).toBeNull();
});

it("neither shows nor stores member A's response that arrives after member B signed in", async () => {
  const requestReceived = createDeferred();
  const responseForA = createDeferred();
  const runtime = await startSignedInRuntime({
    'GET /contracts': () => {
      requestReceived.resolve();
      return responseForA.promise;
    },
  });
  const queryOfA = loadContractsQuery(runtime);
  await requestReceived.promise;
  await runtime.sessionManager.startSession(MEMBER_B_TOKENS);

  responseForA.resolve(createContractList(LOAN));

  await queryOfA;
  await flushThrottledWrites();
  expect(runtime.queryClient.getQueryData(['contracts'])).toBeUndefined();
  expect(await readOfflineCache(runtime.services)).not.toContain(LOAN.contractNo);
});
