import { randomUUID } from 'node:crypto';
import { addCustomer, deriveCi, type Portfolio } from '../../dev/fake-server/state.js';
import { createAccount } from '../../dev/fixtures/banks.js';
import { createHttpClient } from './http-client.js';
import { api, fakeState } from './stack.js';

export const PIN = '135790';
export const WRONG_PIN = '246801';

let personCount = 0;

export function createPerson(overrides = {}) {
  personCount += 1;
  return {
    name: `김서${String.fromCodePoint(0xac00 + personCount)}`,
    birthDate: '1985-03-01',
    phone: `0105000${String(personCount).padStart(4, '0')}`,
    ...overrides,
  };
}

export function createDevice(platform = 'ios') {
  return { deviceId: randomUUID(), deviceName: 'Test device', platform };
}

/** Reads the code in the newest SMS or deposit notice sent to `phone`. */
export function readLatestCode(phone: string) {
  const messages = fakeState.messages.filter((message) => message.phone === phone);
  return messages.flatMap(({ text }) => text.match(/\d{4,6}/) ?? [])[0] ?? '';
}

export function createWrongCode(code: string) {
  return code.replace(/\d/g, (digit) => String((Number(digit) + 1) % 10));
}

export async function requestSmsCode(person) {
  const { body } = await api.post('/join/sms').send(person).expect(201);
  const phone = person.phone.replace('+82', '0').replace(/\D/g, '');
  return { verificationId: body.verificationId, code: readLatestCode(phone) };
}

export async function verifyIdentity(person) {
  const smsCode = await requestSmsCode(person);
  const { body } = await api.post('/join/verify').send(smsCode).expect(200);
  return body;
}

/** Verifies `person` by SMS and posts the verification token to `path` from a new device. */
export async function postVerified(path: string, person, overrides = {}) {
  const { verificationToken } = await verifyIdentity(person);
  return api.post(path).send({ verificationToken, pin: PIN, termsAccepted: true, ...createDevice(), ...overrides });
}

export function createClient(accessToken: string) {
  return createHttpClient({ Authorization: `Bearer ${accessToken}` });
}

export async function createMember({ contracts = [], accounts = [createAccount()] }: Partial<Portfolio> = {}) {
  const person = createPerson();
  const customer = addCustomer(fakeState, person, { contracts, accounts });
  const { body: tokens } = await postVerified('/join/complete', person);
  return { ...tokens, ...createClient(tokens.accessToken), person, customer, ci: deriveCi(person) };
}

export function postPin(member, pin: string) {
  return api.post('/auth/pin').send({ deviceToken: member.deviceToken, pin });
}

export function postRefresh({ refreshToken }) {
  return api.post('/auth/refresh').send({ refreshToken });
}

/** Signs the member in on a further registered device. */
export async function addDevice(member, platform = 'android') {
  const { body: tokens } = await postVerified('/auth/devices', member.person, { platform });
  return { ...member, ...tokens, ...createClient(tokens.accessToken) };
}

/** Returns the member as signed in by the reset, with the same PIN as before. */
export async function resetPin(member) {
  const { body: tokens } = await postVerified('/auth/pin-reset', member.person);
  return { ...member, ...createClient(tokens.accessToken) };
}

export async function listFailedSignInMethods(member) {
  const { body } = await member.get('/login-records').expect(200);
  return body.items.filter(({ success }) => !success).map(({ method }) => method);
}

export async function requestSignInChallenge() {
  const { body } = await api.post('/auth/challenges').expect(201);
  return body.challenge;
}
