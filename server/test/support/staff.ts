import { randomUUID } from 'node:crypto';
import { TOTP } from 'otpauth';
import { STAFF_PASSWORD, STAFF_TOTP_SECRET } from '../../dev/fixtures/staff-logins.js';
import { createTestStaff } from '../../dev/fixtures/test-accounts.js';
import { createHttpClient } from './http-client.js';
import { api, app } from './stack.js';

export function createEmail() {
  return `${randomUUID()}@ondam.example`;
}

export function createStaffAccount(roles = ['reviewer']) {
  return createTestStaff(app, { email: createEmail(), name: '정하늘', roles });
}

export function postStaffSignIn(email: string, overrides = {}) {
  const totpCode = new TOTP({ secret: STAFF_TOTP_SECRET }).generate();
  return api.post('/staff/session').send({ email, password: STAFF_PASSWORD, totpCode, ...overrides });
}

export async function createSignedInStaff(roles = ['reviewer']) {
  const { id, email } = await createStaffAccount(roles);
  const { headers } = await postStaffSignIn(email).expect(201);
  const [cookie] = headers['set-cookie'][0].split(';');
  return { id, email, cookie, ...createHttpClient({ Cookie: cookie }) };
}
