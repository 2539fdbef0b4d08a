import { setTimeout as sleep } from 'node:timers/promises';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { HealthService } from './health/health.service.js';

const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;

/** Fails readiness, keeps serving for `delayMs`, then finishes the running jobs and requests and closes the app. */
export async function stopServer(app: NestFastifyApplication, delayMs: number): Promise<void> {
  app.get(HealthService).startDraining();
  await sleep(delayMs);

  // Node closes only the connections that are idle when the server closes. The rest would stay open until their
  // keep-alive timeout.
  const server = app.getHttpServer();
  const interval = setInterval(() => {
    if (!server.listening) {
      server.closeIdleConnections();
    }
  }, IDLE_CONNECTION_CHECK_INTERVAL_MS);
  await app.close();
  clearInterval(interval);
}
