import { describe, expect, it } from 'vitest';
import { createDevEnvironment } from '../../dev/dev-environment.js';
import { createAuthority } from '../../dev/fake-server/pki/authority.js';
import { parseConfig } from './config.js';

const { certificatePem } = await createAuthority();
const requiredSettings = createDevEnvironment('postgres://localhost/ondam', 'http://localhost:3100', certificatePem);

const DEFAULTED_NAMES = ['MIN_APP_VERSION', 'PUBLIC_READ_LIMIT_PER_MINUTE', 'PUBLIC_WRITE_LIMIT_PER_MINUTE'];

describe('parseConfig', () => {
  it.each(Object.keys(requiredSettings).filter((name) => !DEFAULTED_NAMES.includes(name)))(
    'names a missing %s',
    (name) => {
      expect(() => parseConfig({ ...requiredSettings, [name]: undefined })).toThrow(`${name}: missing`);
    },
  );

  it.each([
    ['DATABASE_URL', 'mysql://localhost/ondam'],
    ['PORT', 'eighty'],
    ['CERTIFICATE_TRUST_ANCHORS', '/etc/ondam/ca.pem'],
    ['MIN_APP_VERSION', '1.2'],
    ['JWT_SECRET', 'short'],
    ['ENCRYPTION_KEYS', 'k1:abc'],
    ['CORE_SYSTEM_URL', 'core.internal'],
  ])('names an invalid %s', (name, value) => {
    expect(() => parseConfig({ ...requiredSettings, [name]: value })).toThrow(name);
  });

  it('reduces each of CORS_ORIGINS to the form that browsers send', () => {
    const config = parseConfig({ ...requiredSettings, CORS_ORIGINS: 'https://WWW.ondam.example:443/' });

    expect(config.CORS_ORIGINS).toEqual(['https://www.ondam.example']);
  });

  it('defaults to loopback, secure cookies and no cross-origin access', () => {
    expect(parseConfig(requiredSettings)).toMatchObject({ HOST: '127.0.0.1', SECURE_COOKIES: true, CORS_ORIGINS: [] });
  });
});
