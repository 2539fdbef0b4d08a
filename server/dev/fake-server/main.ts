import { runEntryPoint } from '../../src/common/errors/startup-error.js';
import { getDevDatabaseUrl } from '../database.js';
import { DEV_PORTS } from '../dev-ports.js';
import { createFakeServer } from './create-fake-server.js';
import { getStateFilePath, loadState, saveState } from './state-file.js';

await runEntryPoint(async () => {
  const stateFilePath = getStateFilePath(getDevDatabaseUrl());
  const state = await loadState(stateFilePath);
  saveState(stateFilePath, state);

  const { server } = createFakeServer(state);
  server.addHook('onResponse', (request, _reply, done) => {
    if (request.method !== 'GET') {
      saveState(stateFilePath, state);
    }
    done();
  });
  await server.listen({ host: '0.0.0.0', port: DEV_PORTS.fakeServer });
});
