import { describe, expect, it } from 'vitest';
import { api, app, startInstance } from './support/stack.js';
import { createSignedInStaff } from './support/staff.js';

it.each([
  ['content-security-policy', "script-src 'self' 'wasm-unsafe-eval';"],
  ['content-security-policy', "frame-ancestors 'none'"],
  ['x-content-type-options', 'nosniff'],
  ['cache-control', 'no-store'],
])('sets %s to %s', async (name, expectedValue) => {
  const { headers } = await api.get('/contracts');

  expect(headers[name]).toContain(expectedValue);
});

it('gives each response its own request id', async () => {
  const [firstResponse, secondResponse] = await Promise.all([api.get('/contracts'), api.get('/contracts')]);

  expect(firstResponse.headers['x-request-id']).not.toBe(secondResponse.headers['x-request-id']);
});

describe('the Origin of a write', () => {
  it.each(['https://other.example', 'http://127.0.0.1:1', 'null'])('is refused when it is %s', async (origin) => {
    const { status, body } = await api.post('/auth/refresh').set('Origin', origin).send({});

    expect({ status, code: body.code }).toEqual({ status: 403, code: 'ORIGIN_NOT_ALLOWED' });
  });

  it("cannot end a staff session when it is another site's", async () => {
    const staff = await createSignedInStaff();

    await staff.delete('/staff/session').set('Origin', 'https://other.example').expect(403);

    expect((await staff.get('/staff/session')).status).toBe(200);
  });

  it("is accepted when it is the server's own", async () => {
    const staff = await createSignedInStaff();

    const { status } = await staff.delete('/staff/session').set('Origin', await app.getUrl());

    expect(status).toBe(204);
  });

  it('is accepted when CORS_ORIGINS lists it', async () => {
    const instance = await startInstance({ CORS_ORIGINS: ['https://www.ondam.example'] });

    const { body } = await instance.api.post('/auth/refresh').set('Origin', 'https://www.ondam.example').send({});

    expect(body.code).toBe('TOKEN_INVALID');
  });
});
