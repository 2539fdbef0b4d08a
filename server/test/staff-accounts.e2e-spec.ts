import { URI } from 'otpauth';
import { describe, expect, it } from 'vitest';
import { StaffAccount } from '../src/staff/staff-account.entity.js';
import { advanceClock, api, database } from './support/stack.js';
import { createEmail, createSignedInStaff, createStaffAccount, postStaffSignIn } from './support/staff.js';

const NEW_PASSWORD = 'a long new password';

async function inviteStaff() {
  const admin = await createSignedInStaff(['admin']);
  const email = createEmail();
  const { body: invitation } = await admin
    .post('/staff/accounts', { email, name: '한지민', roles: ['reviewer'] })
    .expect(201);
  const { body: details } = await api.post('/staff/setup/start').send(invitation).expect(200);
  return {
    email,
    setupToken: invitation.setupToken,
    password: NEW_PASSWORD,
    totpCode: URI.parse(details.totpUri).generate(),
  };
}

describe('staff setup', () => {
  it('lets the invited person sign in', async () => {
    const setup = await inviteStaff();

    await api.post('/staff/setup/complete').send(setup).expect(204);

    expect((await postStaffSignIn(setup.email, setup)).body).toMatchObject({ name: '한지민', roles: ['reviewer'] });
  });

  it('accepts the token only once', async () => {
    const setup = await inviteStaff();
    await api.post('/staff/setup/complete').send(setup).expect(204);

    expect((await api.post('/staff/setup/complete').send(setup)).body.code).toBe('SETUP_TOKEN_INVALID');
  });

  it('refuses the token after 3 days', async () => {
    const setup = await inviteStaff();

    advanceClock(3 * 86_400);

    expect((await api.post('/staff/setup/start').send(setup)).body.code).toBe('SETUP_TOKEN_INVALID');
  });

  it("needs the authenticator's code", async () => {
    const setup = await inviteStaff();

    expect((await api.post('/staff/setup/complete').send({ ...setup, totpCode: '' })).body.code).toBe(
      'STAFF_TOTP_INCORRECT',
    );
  });
});

describe('staff administration', () => {
  it('refuses an email that is in use', async () => {
    const admin = await createSignedInStaff(['admin']);

    const { body } = await admin.post('/staff/accounts', { email: admin.email, name: '한지민', roles: ['editor'] });

    expect(body.code).toBe('STAFF_EMAIL_IN_USE');
  });

  it('applies a role change to an open session', async () => {
    const admin = await createSignedInStaff(['admin']);
    const reviewer = await createSignedInStaff();

    await admin.patch(`/staff/accounts/${reviewer.id}`, { roles: ['editor'] }).expect(200);

    expect((await reviewer.get('/staff/claims')).status).toBe(403);
  });

  it('signs a deactivated account out', async () => {
    const admin = await createSignedInStaff(['admin']);
    const reviewer = await createSignedInStaff();

    await admin.patch(`/staff/accounts/${reviewer.id}`, { isActive: false }).expect(200);

    expect((await reviewer.get('/staff/session')).status).toBe(401);
  });

  it('ends the session at a reset', async () => {
    const admin = await createSignedInStaff(['admin']);
    const reviewer = await createSignedInStaff();

    await admin.post(`/staff/accounts/${reviewer.id}/reset`).expect(200);

    expect((await reviewer.get('/staff/session')).status).toBe(401);
  });

  it('invalidates the credentials at a reset', async () => {
    const admin = await createSignedInStaff(['admin']);
    const { id, email } = await createStaffAccount();

    await admin.post(`/staff/accounts/${id}/reset`).expect(200);

    expect((await postStaffSignIn(email)).body.code).toBe('STAFF_CREDENTIALS_INCORRECT');
  });

  it('keeps the last admin', async () => {
    await database.updateAll(StaffAccount, { isActive: false });
    const admin = await createSignedInStaff(['admin']);

    expect((await admin.patch(`/staff/accounts/${admin.id}`, { roles: ['reviewer'] })).body.code).toBe('LAST_ADMIN');
  });
});
