import { afterEach, describe, expect, it, vi } from 'vitest';
import { deriveCi } from '../dev/fake-server/state.js';
import { createPolicyLoan } from '../dev/fixtures/loan-contracts.js';
import { User } from '../src/users/user.entity.js';
import {
  createClient,
  createDevice,
  createMember,
  createPerson,
  PIN,
  postVerified,
  verifyIdentity,
} from './support/members.js';
import { advanceClock, api, database } from './support/stack.js';

describe('POST /join/complete', () => {
  it('creates a signed-in member', async () => {
    const { body: tokens } = await postVerified('/join/complete', createPerson({ name: '이지우' }));

    const { body: profile } = await createClient(tokens.accessToken).get('/me');

    expect(profile).toEqual({ id: tokens.userId, name: '이지우', birthDate: '1985-03-01', frozenAt: null });
  });

  it('refuses a weak PIN', async () => {
    const { body } = await postVerified('/join/complete', createPerson(), { pin: '123456' });

    expect(body).toMatchObject({ status: 422, code: 'PIN_SEQUENTIAL_DIGITS' });
  });

  it('requires consent to the terms', async () => {
    const { body } = await postVerified('/join/complete', createPerson(), { termsAccepted: false });

    expect(body).toMatchObject({ code: 'INVALID_REQUEST', detail: expect.stringContaining('termsAccepted') });
  });

  it('refuses an existing member', async () => {
    const member = await createMember();

    const { body } = await postVerified('/join/complete', member.person);

    expect(body).toMatchObject({ status: 409, code: 'ALREADY_MEMBER' });
  });

  it('shows the new holder of a number nothing of the previous holder', async () => {
    const previousHolder = await createMember({ contracts: [createPolicyLoan()] });
    const { body: tokens } = await postVerified('/join/complete', createPerson({ phone: previousHolder.person.phone }));

    const { body } = await createClient(tokens.accessToken).get('/contracts');

    expect(body.items).toEqual([]);
  });

  it('stores neither the phone number nor the CI as plaintext', async () => {
    const { userId, person } = await createMember();

    const storedUser = JSON.stringify(await database.findOneByOrFail(User, { id: userId }));

    expect(storedUser).not.toContain(person.phone);
    expect(storedUser).not.toContain(deriveCi(person));
  });

  it('stores the PIN as an argon2id hash', async () => {
    const { userId } = await createMember();

    const user = await database.findOneByOrFail(User, { id: userId });

    expect(user.simplePinHash).toMatch(/^\$argon2id\$/);
  });
});

describe('a verification token', () => {
  it('works once', async () => {
    const { verificationToken } = await verifyIdentity(createPerson());
    const request = { verificationToken, pin: PIN, termsAccepted: true, ...createDevice() };
    await api.post('/join/complete').send(request).expect(201);

    const { body } = await api.post('/auth/pin-reset').send(request);

    expect(body.code).toBe('VERIFICATION_TOKEN_INVALID');
  });

  it('expires after 10 minutes', async () => {
    const { verificationToken } = await verifyIdentity(createPerson());
    advanceClock(600);

    const { body } = await api.post('/join/validate-pin').send({ verificationToken, pin: PIN });

    expect(body.code).toBe('VERIFICATION_TOKEN_INVALID');
  });
});

describe.each(['Asia/Seoul', 'UTC', 'America/Los_Angeles'])('in process time zone %s', (timeZone) => {
  afterEach(() => vi.unstubAllEnvs());

  it('keeps the birth date unchanged', async () => {
    vi.stubEnv('TZ', timeZone);
    const member = await createMember();

    const { body } = await member.get('/me');

    expect(body.birthDate).toBe('1985-03-01');
  });

  it('refuses the birth date as PIN', async () => {
    vi.stubEnv('TZ', timeZone);
    const { verificationToken } = await verifyIdentity(createPerson({ birthDate: '1985-03-01' }));

    const { body } = await api.post('/join/validate-pin').send({ verificationToken, pin: '850301' });

    expect(body.code).toBe('PIN_MATCHES_BIRTH_DATE');
  });
});
