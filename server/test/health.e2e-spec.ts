import { DataSource } from 'typeorm';
import { describe, expect, it, vi } from 'vitest';
import { HealthService } from '../src/health/health.service.js';
import { stopServer } from '../src/stop-server.js';
import { createMember } from './support/members.js';
import { api, database, startInstance } from './support/stack.js';

describe('health', () => {
  it.each(['live', 'ready'])('reports a running instance as %s', async (probe) => {
    expect((await api.get(`/health/${probe}`)).status).toBe(200);
  });

  it.each([
    ['live', 200],
    ['ready', 503],
  ])('answers the %s probe with %i without a database', async (probe, expectedStatus) => {
    const instance = await startInstance();
    await instance.app.get(DataSource).destroy();

    expect((await instance.api.get(`/health/${probe}`)).status).toBe(expectedStatus);
  });

  it('reports a draining instance as not ready', async () => {
    const instance = await startInstance();
    instance.app.get(HealthService).startDraining();

    expect((await instance.api.get('/health/ready')).status).toBe(503);
  });
});

it('finishes a running request before it stops', async () => {
  const { accessToken } = await createMember();
  const instance = await startInstance();
  const server = instance.app.getHttpServer();
  let pendingResponse, pendingStop;

  await database.transaction(async (manager) => {
    await manager.query('LOCK TABLE notifications');
    pendingResponse = fetch(`${instance.url}/api/notifications`, {
      headers: { authorization: `Bearer ${accessToken}` },
    });
    await new Promise((resolve) => server.once('request', resolve));
    pendingStop = stopServer(instance.app, 0);
    await vi.waitUntil(() => !server.listening);
  });
  await pendingStop;

  expect((await pendingResponse).status).toBe(200);
});
