import { describe, expect, it } from 'vitest';
import { SECONDS_PER_DAY } from '../src/common/dates.js';
import { PURGE_JOB } from '../src/purge/purge.service.js';
import { deleteData } from './support/deletion-requests.js';
import { createMember, createPerson, postRefresh, requestSignInChallenge, requestSmsCode } from './support/members.js';
import { createBorrower } from './support/payments.js';
import { authorizeRegistration, startRegistration } from './support/security-devices.js';
import { advanceClock, api, database, runJob } from './support/stack.js';
import { createSignedInStaff } from './support/staff.js';

const HOUR_SECONDS = 3600;
const bundle = { format: 'pkcs12', pkcs12: 'AAAA' };

async function countRows(table: string) {
  const [{ count }] = await database.query(`SELECT count(*)::integer FROM ${table}`);
  return count;
}

async function closeAccount() {
  await deleteData(await createMember(), { closesAccount: true });
}

describe.each([
  ['challenges', HOUR_SECONDS, requestSignInChallenge],
  ['rate_limit_counters', 2 * SECONDS_PER_DAY, () => requestSmsCode(createPerson())],
  ['phone_verifications', HOUR_SECONDS, () => requestSmsCode(createPerson())],
  [
    'approval_requests',
    HOUR_SECONDS,
    () => api.post('/auth/cert/requests').send({ providerCode: 'moa', person: createPerson() }).expect(201),
  ],
  [
    'certificate_transfers',
    HOUR_SECONDS,
    async () => (await createMember()).post('/certificates/transfers', { bundle }),
  ],
  [
    'account_verifications',
    HOUR_SECONDS,
    async () =>
      (await createMember())
        .post('/payment-accounts/verifications', { bankCode: '901', accountNumber: '110123456789' })
        .expect(201),
  ],
  ['security_device_registrations', HOUR_SECONDS, async () => startRegistration(await createBorrower())],
  ['security_device_registrations', HOUR_SECONDS, async () => authorizeRegistration(await createBorrower())],
  ['staff_sessions', 13 * HOUR_SECONDS, () => createSignedInStaff()],
  ['refresh_tokens', 31 * SECONDS_PER_DAY, () => createMember()],
  ['closed_account_tokens', 366 * SECONDS_PER_DAY, closeAccount],
])('%s', (table, expiredAgeSeconds, createRow) => {
  it('keeps a valid row', async () => {
    await createRow();

    await runJob(PURGE_JOB);

    expect(await countRows(table)).toBeGreaterThan(0);
  });

  it('has an expired row deleted', async () => {
    await createRow();
    advanceClock(expiredAgeSeconds);

    await runJob(PURGE_JOB);

    expect(await countRows(table)).toBe(0);
  });
});

it('purges more rows than one batch holds', async () => {
  await database.query(
    "INSERT INTO challenges (text, scope, expires_at) SELECT number, 'test', '2027-01-01' FROM generate_series(1, 2500) number",
  );

  await runJob(PURGE_JOB);

  expect(await countRows("challenges WHERE scope = 'test'")).toBe(0);
});

it('still detects the reuse of an old refresh token', async () => {
  const firstTokens = await createMember();
  const { body: secondTokens } = await postRefresh(firstTokens);
  advanceClock(20 * SECONDS_PER_DAY);
  const { body: thirdTokens } = await postRefresh(secondTokens);
  advanceClock(20 * SECONDS_PER_DAY);
  await runJob(PURGE_JOB);
  const { body: fourthTokens } = await postRefresh(thirdTokens).expect(200);

  await postRefresh(firstTokens);

  expect((await postRefresh(fourthTokens)).status).toBe(401);
});
