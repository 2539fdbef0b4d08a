import { TOTP } from 'otpauth';
import { describe, expect, it } from 'vitest';
import { STAFF_PASSWORD, STAFF_TOTP_SECRET } from '../dev/fixtures/staff-logins.js';
import { CryptoService } from '../src/common/crypto/crypto.service.js';
import { CONFIG } from '../src/config/config.js';
import { FilesService } from '../src/files/files.service.js';
import { reencryptDatabase } from '../src/key-rotation/reencrypt-database.js';
import { UsersService } from '../src/users/users.service.js';
import { createMember, PIN } from './support/members.js';
import { advanceClock, app, database, startInstance } from './support/stack.js';
import { createStaffAccount } from './support/staff.js';

const NEW_SECRET = 'a-new-secret-of-thirty-two-characters';

describe('a new PIN_PEPPER', () => {
  async function startRotatedInstances() {
    return [
      await startInstance({ PIN_PEPPER: NEW_SECRET, SECONDARY_PIN_PEPPER: app.get(CONFIG).PIN_PEPPER }),
      await startInstance({ PIN_PEPPER: NEW_SECRET }),
    ];
  }

  it('accepts a PIN without the old pepper after one sign-in with both', async () => {
    const credentials = { deviceToken: (await createMember()).deviceToken, pin: PIN };
    const [withBoth, withNewOnly] = await startRotatedInstances();
    await withNewOnly.api.post('/auth/pin').send(credentials).expect(403);

    await withBoth.api.post('/auth/pin').send(credentials);

    expect((await withNewOnly.api.post('/auth/pin').send(credentials)).ok).toBe(true);
  });

  it('accepts a staff password without the old pepper after one sign-in with both', async () => {
    const { email } = await createStaffAccount();
    const [withBoth, withNewOnly] = await startRotatedInstances();
    const totp = new TOTP({ secret: STAFF_TOTP_SECRET });
    const postSignIn = ({ api }) =>
      api.post('/staff/session').send({ email, password: STAFF_PASSWORD, totpCode: totp.generate() });

    await postSignIn(withBoth);
    advanceClock(30);

    expect((await postSignIn(withNewOnly)).status).toBe(201);
  });
});

it('keeps a member signed in under a new JWT_SECRET', async () => {
  const { accessToken, refreshToken } = await createMember();
  const { api } = await startInstance({ JWT_SECRET: NEW_SECRET });
  await api.get('/contracts').auth(accessToken, { type: 'bearer' }).expect(401);

  const { body } = await api.post('/auth/refresh').send({ refreshToken });

  expect((await api.get('/contracts').auth(body.accessToken, { type: 'bearer' })).status).toBe(200);
});

describe('re-encryption under a new key', () => {
  const newKey = { id: 'new', key: Buffer.alloc(32, 1) };

  function reencryptValues() {
    const config = app.get(CONFIG);
    const cryptoService = new CryptoService({ ...config, ENCRYPTION_KEYS: [newKey, ...config.ENCRYPTION_KEYS] });
    return reencryptDatabase(database.dataSource, cryptoService);
  }

  it('makes a column readable without the old key', async () => {
    const { userId, ci } = await createMember();

    await reencryptValues();

    const instance = await startInstance({ ENCRYPTION_KEYS: [newKey] });
    expect(await instance.app.get(UsersService).getCi(userId)).toBe(ci);
  });

  it.each(['content', 'thumbnail'])("makes a file's %s readable without the old key", async (variant) => {
    const file = { mime: 'image/png', content: Buffer.from('content'), thumbnail: Buffer.from('thumbnail') };
    const { id } = await app.get(FilesService).saveFile(database, file);

    await reencryptValues();

    const instance = await startInstance({ ENCRYPTION_KEYS: [newKey] });
    expect((await instance.app.get(FilesService).readFile(id, variant)).content.toString()).toBe(variant);
  });

  it('finds nothing in a second run', async () => {
    await createMember();
    await reencryptValues();

    expect(await reencryptValues()).toBe(0);
  });
});
