import { describe, expect, it } from 'vitest';
import { createFund, createTrust } from '../dev/fixtures/savings-contracts.js';
import { addDevice, createWrongCode, resetPin, WRONG_PIN } from './support/members.js';
import { createBorrower, createPayer, postPayment } from './support/payments.js';
import { listSecurityDevices, postLargePayment, registerOtp } from './support/security-devices.js';
import { advanceClock, sendInParallel } from './support/stack.js';

async function createOtpHolder() {
  const borrower = await createBorrower();
  return { ...borrower, otp: await registerOtp(borrower) };
}

describe('with the PIN alone', () => {
  it.each([
    ['999999', { state: 'done', securityStep: 'none' }],
    ['1000000', { status: 403, code: 'SECURITY_CODE_REQUIRED' }],
  ])('%s won gives %j', async (amountKrw, expected) => {
    const { body } = await postPayment(await createOtpHolder(), { amountKrw });

    expect(body).toMatchObject(expected);
  });
});

describe('an OTP code', () => {
  it('authorizes 1,000,000 won', async () => {
    const holder = await createOtpHolder();

    const { body } = await postLargePayment(holder, 'digital_otp', holder.otp.generate());

    expect(body).toMatchObject({ state: 'done', securityStep: 'otp' });
  });

  it('succeeds in one of two parallel transactions on different contracts', async () => {
    const investor = await createPayer(createFund(), createTrust());
    const code = (await registerOtp(investor)).generate();

    const responses = await Promise.all(
      investor.contractIds.map((contractId) =>
        postLargePayment(investor, 'digital_otp', code, { contractId, kind: 'buy' }),
      ),
    );

    expect(responses.map(({ body }) => body.state ?? body.code).sort()).toEqual(['SECURITY_CODE_USED', 'done']);
  });

  it('is not used up by a wrong PIN', async () => {
    const holder = await createOtpHolder();
    await postLargePayment(holder, 'digital_otp', holder.otp.generate(), { pin: WRONG_PIN }).expect(403);

    const { body } = await postLargePayment(holder, 'digital_otp', holder.otp.generate());

    expect(body.state).toBe('done');
  });

  it.each([
    [30, 201],
    [60, 403],
  ])('that is %i seconds old answers %i', async (seconds, status) => {
    const holder = await createOtpHolder();
    const code = holder.otp.generate();
    advanceClock(seconds);

    const response = await postLargePayment(holder, 'digital_otp', code);

    expect(response.status).toBe(status);
  });

  it('with Hangul in it counts as incorrect', async () => {
    const { body } = await postLargePayment(await createOtpHolder(), 'digital_otp', '12345육');

    expect(body).toMatchObject({ code: 'SECURITY_CODE_INCORRECT', remainingAttempts: 4 });
  });
});

describe('an OTP', () => {
  it('is suspended by 5 failures', async () => {
    const holder = await createOtpHolder();
    await sendInParallel(5, () => postLargePayment(holder, 'digital_otp', createWrongCode(holder.otp.generate())));

    const { body } = await postLargePayment(holder, 'digital_otp', holder.otp.generate());

    expect(body.code).toBe('SECURITY_DEVICE_SUSPENDED');
  });

  it('stops working when it is replaced', async () => {
    const holder = await createOtpHolder();
    await registerOtp(holder);

    const { body } = await postLargePayment(holder, 'digital_otp', holder.otp.generate());

    expect(body.code).toBe('SECURITY_CODE_INCORRECT');
  });

  it('is revoked by a PIN reset', async () => {
    const holder = await resetPin(await createOtpHolder());

    expect(await listSecurityDevices(holder)).toEqual([]);
  });

  it('is revoked when its phone is signed out remotely', async () => {
    const otherDevice = await addDevice(await createOtpHolder());
    const { body: devices } = await otherDevice.get('/devices');

    await otherDevice.delete(`/devices/${devices.items.find(({ isCurrent }) => !isCurrent).id}`).expect(204);

    expect(await listSecurityDevices(otherDevice)).toEqual([]);
  });
});
