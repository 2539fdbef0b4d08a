import { describe, expect, it } from 'vitest';
import { deriveCardAnswer } from '../dev/fake-server/core-system/security-cards.routes.js';
import { addDevice, createWrongCode } from './support/members.js';
import { createBorrower } from './support/payments.js';
import {
  authorizeRegistration,
  listSecurityDevices,
  postLargePayment,
  registerCard,
} from './support/security-devices.js';
import { injectFault, sendInParallel } from './support/stack.js';

async function getChallenge(member) {
  const [card] = await listSecurityDevices(member);
  return card.cardChallenge;
}

async function createCardHolder() {
  const borrower = await createBorrower();
  const serial = await registerCard(borrower);
  const challenge = await getChallenge(borrower);
  return { ...borrower, serial, challenge, answer: deriveCardAnswer(serial, challenge) };
}

function postWrongAnswers(holder, attemptCount: number) {
  return sendInParallel(attemptCount, () => postLargePayment(holder, 'security_card', createWrongCode(holder.answer)));
}

describe('a security card', () => {
  it('authorizes 1,000,000 won', async () => {
    const holder = await createCardHolder();

    const { body } = await postLargePayment(holder, 'security_card', holder.answer);

    expect(body).toMatchObject({ state: 'done', securityStep: 'card' });
  });

  it('is suspended by 3 failures', async () => {
    const holder = await createCardHolder();
    await postWrongAnswers(holder, 3);

    const { body } = await postLargePayment(holder, 'security_card', holder.answer);

    expect(body.code).toBe('SECURITY_DEVICE_SUSPENDED');
  });

  it('loses no attempt while the core system is down', async () => {
    const holder = await createCardHolder();
    injectFault('POST /core/security-card-checks', 'error');
    await postLargePayment(holder, 'security_card', holder.answer).expect(503);

    const [{ body }] = await postWrongAnswers(holder, 1);

    expect(body.remainingAttempts).toBe(2);
  });

  it('cannot be registered again once suspended, even after it was replaced', async () => {
    const holder = await createCardHolder();
    await postWrongAnswers(holder, 3);
    await registerCard(holder);
    await authorizeRegistration(holder);

    const { body } = await holder.post('/security-devices/registration/card', { serial: holder.serial });

    expect(body.code).toBe('SECURITY_DEVICE_SUSPENDED');
  });

  it('cannot be registered by another member', async () => {
    const { serial } = await createCardHolder();
    const otherMember = await createBorrower();
    await authorizeRegistration(otherMember);

    const { body } = await otherMember.post('/security-devices/registration/card', { serial });

    expect(body.code).toBe('SECURITY_CARD_NOT_FOUND');
  });
});

describe('the pair of positions', () => {
  it('is the same in 100 challenges from two devices', async () => {
    const holder = await createCardHolder();
    const devices = [holder, await addDevice(holder)];

    const challenges = await Promise.all(devices.map((device) => sendInParallel(50, () => getChallenge(device))));

    expect(challenges.flat()).toEqual(Array(100).fill(holder.challenge));
  });

  it('stays after a wrong answer', async () => {
    const holder = await createCardHolder();

    await postWrongAnswers(holder, 1);

    expect(await getChallenge(holder)).toEqual(holder.challenge);
  });

  it('changes after a correct answer', async () => {
    const holder = await createCardHolder();

    await postLargePayment(holder, 'security_card', holder.answer).expect(201);

    expect(await getChallenge(holder)).not.toEqual(holder.challenge);
  });
});
