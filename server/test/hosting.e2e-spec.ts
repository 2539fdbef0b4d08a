import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { CONFIG } from '../src/config/config.js';
import { createApp } from '../src/create-app.js';
import { app } from './support/stack.js';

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
