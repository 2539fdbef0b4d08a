import { describe, expect, it } from 'vitest';
import { addDevice, resetPin, WRONG_PIN } from './support/members.js';
import { createBorrower } from './support/payments.js';
import {
  authorizeRegistration,
  listSecurityDevices,
  registerOtp,
  startRegistration,
} from './support/security-devices.js';
import { advanceClock } from './support/stack.js';

describe('registering a security device', () => {
  it('takes the PIN', async () => {
    const { body } = await startRegistration(await createBorrower(), WRONG_PIN);

    expect(body.code).toBe('PIN_INCORRECT');
  });

  it.each(['otp', 'card'])('takes the 1-won code before step %s', async (step) => {
    const borrower = await createBorrower();
    await startRegistration(borrower).expect(201);

    const { body } = await borrower.post(`/security-devices/registration/${step}`, { serial: '1234567890' });

    expect(body.code).toBe('REGISTRATION_EXPIRED');
  });

  it('is authorized for one session only', async () => {
    const borrower = await createBorrower();
    await authorizeRegistration(borrower);
    const otherDevice = await addDevice(borrower);

    const { body } = await otherDevice.post('/security-devices/registration/otp');

    expect(body.code).toBe('REGISTRATION_EXPIRED');
  });

  it('is authorized for one security device only', async () => {
    const borrower = await createBorrower();
    await registerOtp(borrower);

    const { body } = await borrower.post('/security-devices/registration/otp');

    expect(body.code).toBe('REGISTRATION_EXPIRED');
  });

  it('has no effect until it is completed', async () => {
    const borrower = await createBorrower();
    await authorizeRegistration(borrower);

    await borrower.post('/security-devices/registration/otp').expect(201);

    expect(await listSecurityDevices(borrower)).toEqual([]);
  });

  it('is refused after a PIN reset, with the time left', async () => {
    const borrower = await resetPin(await createBorrower());
    advanceClock(400);

    const { body } = await startRegistration(borrower);

    expect(body).toMatchObject({ code: 'REGISTRATION_ON_HOLD', retryAfterSeconds: 86_000 });
  });

  it('is possible 24 hours after a PIN reset', async () => {
    const borrower = await resetPin(await createBorrower());
    advanceClock(86_400);

    const response = await startRegistration(await addDevice(borrower));

    expect(response.status).toBe(201);
  });
});
