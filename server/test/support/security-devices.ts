import { URI } from 'otpauth';
import { deriveCardAnswer, issueSecurityCard } from '../../dev/fake-server/core-system/security-cards.routes.js';
import { PIN, readLatestCode } from './members.js';
import { postPayment } from './payments.js';

export function startRegistration(payer, pin = PIN) {
  return payer.post('/security-devices/registration', { pin, paymentAccountId: payer.paymentAccountId });
}

export async function authorizeRegistration(payer) {
  const { body } = await startRegistration(payer).expect(201);
  const submission = { verificationId: body.verificationId, code: readLatestCode(payer.person.phone) };
  await payer.post('/security-devices/registration/verify', submission).expect(204);
}

/** Returns the OTP generator. */
export async function registerOtp(payer) {
  await authorizeRegistration(payer);
  const { body } = await payer.post('/security-devices/registration/otp').expect(201);
  const otp = URI.parse(body.uri);
  await payer.post('/security-devices/registration/complete', body).expect(204);
  return otp;
}

/** Returns the card's serial. */
export async function registerCard(payer) {
  const serial = issueSecurityCard(payer.customer);
  await authorizeRegistration(payer);
  const { body: card } = await payer.post('/security-devices/registration/card', { serial }).expect(201);
  const code = deriveCardAnswer(serial, card.cardChallenge);
  await payer.post('/security-devices/registration/complete', { securityDeviceId: card.id, code }).expect(204);
  return serial;
}

export async function listSecurityDevices(member) {
  const { body } = await member.get('/security-devices').expect(200);
  return body.items;
}

export function postLargePayment(payer, kind: string, code: string, overrides = {}) {
  return postPayment(payer, { amountKrw: '1000000', securityCode: { kind, code }, ...overrides });
}
