import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import supertest from 'supertest';
import { DataSource } from 'typeorm';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createDatabaseIfMissing, dropDatabase, getDevDatabaseUrl } from '../dev/database.js';
import { CONFIG } from '../src/config/config.js';
import { createApp } from '../src/create-app.js';
import { migrateDatabase } from '../src/database/migrate-database.js';
import { HealthService } from '../src/health/health.service.js';
import { MetricsService } from '../src/metrics/metrics.service.js';
import { stopServer } from '../src/stop-server.js';
import { createMember } from './support/members.js';
import { api, app, database, startInstance } from './support/stack.js';

describe('the web app', () => {
  let directory, instance, site;

  beforeAll(async () => {
    directory = await mkdtemp(join(tmpdir(), 'ondam-web-'));
    await mkdir(join(directory, 'assets'));
    const files = {
      'index.html': '<p>page</p>',
      'favicon.ico': 'icon',
      'assets/index-1a2b.js': 'script',
      'assets/index-1a2b.js.br': brotliCompressSync('script'),
      'assets/index-1a2b.js.gz': gzipSync('script'),
      'assets/index-1a2b.js.map': '{}',
    };
    await Promise.all(Object.entries(files).map(([name, content]) => writeFile(join(directory, name), content)));
    instance = await createApp({ ...app.get(CONFIG), WEB_APP_DIRECTORY: directory, CONSOLE_DIRECTORY: directory });
    await instance.listen(0, '127.0.0.1');
    site = supertest(await instance.getUrl());
  });

  afterAll(async () => {
    await instance.close();
    await rm(directory, { recursive: true });
  });

  it.each([
    ['/assets/index-1a2b.js', 'public, max-age=31536000, immutable'],
    ['/console/assets/index-1a2b.js', 'public, max-age=31536000, immutable'],
    ['/favicon.ico', 'no-cache'],
    ['/contracts/123', 'no-store'],
    ['/assets/123', 'no-store'],
    ['/console/claims', 'no-store'],
  ])('serves %s with cache-control %s', async (path, expectedValue) => {
    const { headers } = await site.get(path).accept('text/html').expect(200);

    expect(headers['cache-control']).toBe(expectedValue);
  });

  it.each([
    ['gzip, deflate, br', 'br'],
    ['gzip', 'gzip'],
    ['identity', undefined],
  ])('answers accept-encoding %s with content-encoding %s', async (acceptedEncodings, expectedEncoding) => {
    const { headers } = await site.get('/assets/index-1a2b.js').set('Accept-Encoding', acceptedEncodings).expect(200);

    expect(headers['content-encoding']).toBe(expectedEncoding);
  });

  it.each(['/assets/index-1a2b.js.map', '/assets/index-0000.js'])('answers 404 for %s', async (path) => {
    expect((await site.get(path)).status).toBe(404);
  });
});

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

it('labels request metrics with the route pattern', async () => {
  const metricsUrl = await app.get(MetricsService).startListening('127.0.0.1', 0);
  await api.get(`/culture/${randomUUID()}`);

  const { text } = await supertest(metricsUrl).get('/metrics');

  expect(text).toContain('http_request_duration_seconds_count{method="GET",route="/api/culture/:id",status="404"} 1');
});

it('migrates an empty database from two parallel commands', async () => {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = `ondam_test_${randomUUID().slice(0, 8)}`;
  await createDatabaseIfMissing(url.href);
  onTestFinished(() => dropDatabase(url.href));

  const results = await Promise.allSettled([migrateDatabase(url.href), migrateDatabase(url.href)]);

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled']);
});
