import { expect, it } from 'vitest';
import { api } from './support/stack.js';

it.each([
  ['content-security-policy', "script-src 'self'"],
  ['x-content-type-options', 'nosniff'],
  ['cache-control', 'no-store'],
])('sets %s', async (name, expectedValue) => {
  const { headers } = await api.get('/contracts');

  expect(headers[name]).toContain(expectedValue);
});
