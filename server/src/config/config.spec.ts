import { describe, expect, it } from 'vitest';
import { createDevEnvironment } from '../../dev/dev-environment.js';
import { parseConfig } from './config.js';

const requiredSettings = createDevEnvironment('postgres://localhost/ondam', 'http://localhost:3100');

describe('parseConfig', () => {
  it.each(Object.keys(requiredSettings))('names a missing %s', (name) => {
    expect(() => parseConfig({ ...requiredSettings, [name]: undefined })).toThrow(`${name}: missing`);
  });

  it.each([
    ['DATABASE_URL', 'mysql://localhost/ondam'],
    ['PORT', 'eighty'],
    ['JWT_SECRET', 'short'],
    ['ENCRYPTION_KEYS', 'k1:abc'],
    ['CORE_SYSTEM_URL', 'core.internal'],
  ])('names an invalid %s', (name, value) => {
    expect(() => parseConfig({ ...requiredSettings, [name]: value })).toThrow(name);
  });

  it('defaults to loopback, secure cookies and no cross-origin access', () => {
    expect(parseConfig(requiredSettings)).toMatchObject({ HOST: '127.0.0.1', SECURE_COOKIES: true, CORS_ORIGINS: [] });
  });
});
