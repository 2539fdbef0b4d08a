import { TRANSIENT_QUERY_OPTIONS } from '../../src/api/queryClient';
import { createStubApi } from '../support/stubApi';
import { startRuntime } from '../support/stubbedRuntime';
import { createTestDevice } from '../support/testDevice';

async function startWithDevice() {
  const device = createTestDevice(createStubApi());
  return { device, queryClient: (await startRuntime(device)).queryClient };
}

async function listRestoredKeys(device) {
  const { queryClient } = await startRuntime(device);
  return queryClient.getQueriesData({}).map(([queryKey]) => queryKey);
}

it('stores no member data', async () => {
  const { device, queryClient } = await startWithDevice();

  queryClient.setQueryData(['bookmarks', 'ids'], ['poem-1']);
  queryClient.setQueryData(['public', 'poem'], 'text');

  expect(await listRestoredKeys(device)).toEqual([['public', 'poem']]);
});

it('stores no transient query', async () => {
  const { device, queryClient } = await startWithDevice();

  await queryClient.fetchQuery({ ...TRANSIENT_QUERY_OPTIONS, queryKey: ['public', 'search'], queryFn: () => 'text' });

  expect(await listRestoredKeys(device)).toEqual([]);
});

it('drops the oldest query when the size limit is reached', async () => {
  const { device, queryClient } = await startWithDevice();

  queryClient.setQueryData(['public', 'old'], 'a'.repeat(400_000), { updatedAt: 1 });
  queryClient.setQueryData(['public', 'new'], 'b'.repeat(400_000), { updatedAt: 2 });

  expect(await listRestoredKeys(device)).toEqual([['public', 'new']]);
});

it('starts empty if the stored text is unreadable', async () => {
  const device = createTestDevice(createStubApi());
  await device.plainStorage.setItem('ondam.publicCache', '{');

  expect(await listRestoredKeys(device)).toEqual([]);
});
