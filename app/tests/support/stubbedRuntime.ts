import { readData } from '../../src/api/http/apiClient';
import { OFFLINE_QUERY_OPTIONS } from '../../src/api/queryClient';
import { createRuntime } from '../../src/runtime/createRuntime';
import { createStubApi, TOKENS } from './stubApi';
import { createTestDevice } from './testDevice';

export async function startRuntime(device) {
  const runtime = createRuntime({ apiUrl: 'http://api.test/api', services: device });
  await runtime.restoration;
  return runtime;
}

export async function startSignedInRuntime(handlers = {}, deviceOverrides = {}) {
  const runtime = await startRuntime({ ...createTestDevice(createStubApi(handlers)), ...deviceOverrides });
  await runtime.sessionManager.startSession(TOKENS);
  return runtime;
}

export function requestContracts({ memberApi }) {
  return readData(memberApi.GET('/contracts'));
}

export function loadContractsQuery(runtime) {
  return runtime.queryClient.prefetchQuery({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: ['contracts'],
    queryFn: () => requestContracts(runtime),
    staleTime: 0,
  });
}
