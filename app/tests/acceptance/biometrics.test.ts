import { act, fireEvent, screen } from '@testing-library/react-native';
import { createCustomer, PIN, WRONG_PIN } from '../../../dev/testing/backend';
import { createFakeBiometrics } from '../../../dev/src/fakes/createFakeBiometrics';
import { launchApp, pressButton, pressControl, pressDigits } from '../support/app';
import { expectAlert, expectText } from '../support/expectations';
import { acceptTerms, createPin, enterRepayment, signOut, verifyIdentity } from '../support/journeys';
import { createDeferred } from '../support/stubApi';
import { createTestDevice } from '../support/testDevice';

async function joinUntilOffer(kind = 'fingerprint') {
  const device = createTestDevice();
  device.biometrics = createFakeBiometrics(device.secureStorage, kind);
  await launchApp(device, 'join');
  await verifyIdentity(await createCustomer('loan'));
  await acceptTerms();
  await createPin(PIN);
  await screen.findByText(`Use your ${kind} next time?`);
  return device;
}

async function joinWithBiometrics(kind = 'fingerprint') {
  const device = await joinUntilOffer(kind);
  await pressButton('Turn on');
  await pressButton('Done');
  return device;
}

/** Testing Library's matchers know only the iOS switch. Android's calls its value `on`. */
function isSwitchOn({ props }) {
  return props.value ?? props.on;
}

async function findBiometricsSwitch() {
  await pressButton('Settings');
  await pressButton('Security');
  return screen.findByLabelText('Fingerprint');
}

it.each([
  ['fingerprint', 'Fingerprint'],
  ['face', 'Face recognition'],
])('signs in by %s after the offer at Join was accepted', async (kind, keyName) => {
  await joinWithBiometrics(kind);
  await signOut();
  await pressButton('Sign in');

  await pressButton(keyName);

  await expectText('Hello, 서연');
});

it('opens sign-in on the last method used', async () => {
  await joinWithBiometrics();
  await signOut();
  await pressButton('Sign in');
  await pressButton('Fingerprint');
  await signOut();

  await pressButton('Sign in');

  await expectText('Hello, 서연');
});

it('approves a payment without the PIN', async () => {
  await joinWithBiometrics();
  await pressControl('tab', 'Contracts');
  await enterRepayment('200000');

  await pressButton('Repay ₩200,000');

  await expectText('₩200,000 repaid');
});

it('does not prompt when the key becomes available after a failed PIN attempt', async () => {
  const { network, biometrics } = await joinWithBiometrics();
  const signText = jest.spyOn(biometrics, 'signText');
  const authMethodsDelay = createDeferred();
  network.fetchResponse = async (url, init) => {
    if (url.endsWith('/api/auth-methods')) {
      await authMethodsDelay.promise;
    }
    return fetch(url, init);
  };
  await pressControl('tab', 'Contracts');
  await enterRepayment('200000');
  await pressButton('Repay ₩200,000');
  await pressDigits(WRONG_PIN);
  await expectAlert(/Attempts left: 4/);

  authMethodsDelay.resolve();
  await screen.findByRole('button', { name: 'Fingerprint' });
  await pressDigits(PIN);

  await expectText('₩200,000 repaid');
  expect(signText).not.toHaveBeenCalled();
});

it('still works after a canceled prompt', async () => {
  const { biometrics } = await joinWithBiometrics();
  await signOut();
  await pressButton('Sign in');
  biometrics.cancelNextPrompt();
  await pressButton('Fingerprint');

  await pressButton('Fingerprint');

  await expectText('Hello, 서연');
});

it("falls back to the PIN and stays off after the phone's biometrics changed", async () => {
  const { biometrics } = await joinWithBiometrics();
  await signOut();
  await biometrics.changeBiometrics();
  await pressButton('Sign in');
  await pressButton('Fingerprint');
  await screen.findByText(/biometrics changed/);

  await pressDigits(PIN);

  expect(isSwitchOn(await findBiometricsSwitch())).toBe(false);
});

it('is turned on later in Settings with the PIN', async () => {
  await joinUntilOffer();
  await pressButton('Not now');
  const biometricsSwitch = await findBiometricsSwitch();
  await act(async () => fireEvent(biometricsSwitch, 'valueChange', true));

  await pressDigits(PIN);

  await pressButton('Done');
  expect(isSwitchOn(await screen.findByLabelText('Fingerprint'))).toBe(true);
});

it('points to the PIN when the sensor is locked out', async () => {
  const { biometrics } = await joinWithBiometrics();
  await signOut();
  biometrics.signText = async () => ({ status: 'failed' });
  await pressButton('Sign in');

  await pressButton('Fingerprint');

  await expectAlert(/Use your simple password\./);
});

it('is refused once the PIN has locked', async () => {
  await joinWithBiometrics();
  await signOut();
  await pressButton('Sign in');
  for (let attemptCount = 0; attemptCount < 5; attemptCount++) {
    await pressDigits(WRONG_PIN);
  }
  await pressButton('Back');
  await pressButton('Sign in');

  await pressButton('Fingerprint');

  await expectAlert(/Biometrics were turned off/);
});
