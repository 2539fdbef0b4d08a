import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { type Environment, parseConfig } from '../../src/config/config.js';
import { createApp } from '../../src/create-app.js';
import { createTemporaryDatabase, dropDatabase } from '../database.js';
import { createDevEnvironment } from '../dev-environment.js';
import { createFakeServer, type FakeServer } from '../fake-server/create-fake-server.js';
import { createEmptyState } from '../fake-server/state.js';
import { addAssetControlRoutes } from './asset-control.routes.js';
import { addCultureControlRoutes } from './culture-control.routes.js';
import { addReviewControlRoutes } from './review-control.routes.js';
import { addTestControlRoutes } from './test-control.routes.js';

export interface TestStack {
  app: NestFastifyApplication;
  environment: Environment;
  fakeServer: FakeServer;
  serverUrl: string;
  fakeServerUrl: string;
  stopStack: () => Promise<void>;
}

/** Starts the API on a temporary database and free ports. No job worker runs; tests run jobs explicitly. */
export async function startTestStack(settings: Environment = {}): Promise<TestStack> {
  const databaseUrl = await createTemporaryDatabase();
  const fakeServer = createFakeServer(await createEmptyState());
  addTestControlRoutes(fakeServer, () => app);
  addAssetControlRoutes(fakeServer, () => app);
  addCultureControlRoutes(fakeServer, () => app);
  addReviewControlRoutes(fakeServer, () => app);
  const fakeServerUrl = await fakeServer.server.listen({ host: '127.0.0.1', port: 0 });

  const environment = {
    ...createDevEnvironment(databaseUrl, fakeServerUrl, fakeServer.state.authority.certificatePem),
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    ...settings,
  };
  const app = await createApp(parseConfig(environment));
  await app.listen(0, '127.0.0.1');

  async function stopStack(): Promise<void> {
    await app.close();
    await fakeServer.server.close();
    await dropDatabase(databaseUrl);
  }
  return { app, environment, fakeServer, serverUrl: await app.getUrl(), fakeServerUrl, stopStack };
}
