import { createCustomer, enrollCustomer, PIN, WRONG_PIN } from '../../dev/testing/backend';
import { matchTemplate, test } from '../support/screenshotTest';
import { confirmLargeRepayment } from '../support/securityJourneys';

test('guest', async ({ page, app, captureScreen }) => {
  const { auth, common, terms } = app.text;
  await page.goto('/contracts');
  await captureScreen('contracts-guest', auth.prompt.title);
  await page.goto('/terms/privacy');
  await captureScreen('terms', terms.privacy.title);
  await page.goto('/settings');
  await captureScreen('settings-guest', app.text.settings.language.title);
  await page.goto('/unknown');
  await captureScreen('not-found', common.notFound.title);
});

test('join', async ({ page, app, captureScreen }) => {
  const { auth, common, contracts, errors } = app.text;
  const customer = await createCustomer('empty');
  await page.goto('/join');
  await captureScreen('join-1-name', auth.name.question);
  await app.submitField(auth.name.label, customer.name);
  await app.submitField(auth.birthDate.label, '20250101');
  await captureScreen('join-2-birth-date-error', errors.UNDER_MINIMUM_AGE);
  await app.submitField(auth.birthDate.label, customer.birthDate);
  await captureScreen('join-3-phone', auth.phone.question);
  await app.submitField(auth.phone.label, customer.phone);
  await captureScreen('join-4-code', auth.code.question);
  await app.enterReceivedCode(auth.code.label, customer);
  await page.getByRole('checkbox', { name: auth.consent.agreeToAll }).click();
  await captureScreen('join-5-consent', auth.consent.question);
  await app.pressButton(common.back);
  await captureScreen('join-6-discard', common.discard.title);
  await app.pressButton(common.discard.cancel);
  await app.pressButton(auth.consent.submit);
  await app.pressDigits('123456');
  await captureScreen('join-7-weak-pin', errors.PIN_SEQUENTIAL_DIGITS);
  await app.createPin(PIN);
  await captureScreen('home-empty', contracts.empty.title);
});

test('sign-in', async ({ app, captureScreen }) => {
  const { auth, errors } = app.text;
  await app.signInNewMember('empty');
  await app.signOut();
  await app.pressButton(auth.signIn);
  await app.pressDigits(WRONG_PIN.slice(0, 3));
  await captureScreen('sign-in', auth.pin.enter);
  await app.pressDigits(WRONG_PIN.slice(3));
  await captureScreen('sign-in-wrong-pin', matchTemplate(errors.PIN_INCORRECT));
  await app.pressDigits(WRONG_PIN.repeat(4));
  await captureScreen('sign-in-locked', auth.intro.resetPin);
});

test('a new phone, a new number and a forgotten PIN', async ({ page, app, captureScreen }) => {
  const { auth, payments, signIn } = app.text;
  const customer = await createCustomer('loan');
  await enrollCustomer(customer);
  const { phone } = await createCustomer('empty');
  await page.goto('/');
  await app.pressButton(auth.signIn);
  await app.getText(signIn.methods.pin).click();
  await captureScreen('new-phone-1-identity', auth.intro.signIn);
  await app.verifyIdentity({ ...customer, phone });
  await captureScreen('new-phone-2-pin', auth.pin.forgot);
  await app.pressButton(auth.pin.forgot);
  await captureScreen('new-phone-3-reset-notice', auth.reset.question);
  await app.pressButton(auth.reset.submit);
  await app.createPin('402817');
  await captureScreen('new-phone-4-signed-in', auth.pinWasReset);
  await confirmLargeRepayment(app);
  await captureScreen('new-phone-5-hold', payments.securityDeviceOnHold);
  await app.pressButton(payments.amount.change);
  await captureScreen('new-phone-6-amount', payments.amount.question.repayment);
});
