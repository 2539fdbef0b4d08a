import { PIN } from '../../dev/testing/backend';
import { answerCardQuestion, issueSecurityCard } from '../../dev/testing/credentials';
import { matchTemplate, test } from '../support/screenshotTest';
import { authorizeRegistration, confirmLargeRepayment } from '../support/securityJourneys';

test('OTP on a phone', async ({ page, app, captureScreen }) => {
  const { otp, registration } = app.text.securityDevices;
  const customer = await app.signInOnFakePhone('loan');
  await page.goto('/security/digital_otp/register');
  await captureScreen('otp-1-account', registration.question);
  await authorizeRegistration(app, customer);
  await captureScreen('otp-2-registered', registration.doneMessage);
  await page.goto('/security/digital_otp');
  await captureScreen('otp-3-details', otp.onThisPhone);
  await confirmLargeRepayment(app);
  await captureScreen('otp-4-payment', otp.useCode);
});

test('OTP in a browser, and the hold after a PIN reset', async ({ page, app, captureScreen }) => {
  const { authenticator, hold } = app.text.securityDevices;
  const customer = await app.signInNewMember('loan');
  await page.goto('/security/digital_otp/register');
  await authorizeRegistration(app, customer);
  await captureScreen('otp-5-authenticator', authenticator.question);
  await page.goto('/reset-password');
  await app.verifyIdentity(customer);
  await app.pressButton(app.text.auth.reset.submit);
  await app.createPin('402817');
  await app.getText(app.text.auth.pinWasReset).waitFor();
  await page.goto('/security/digital_otp/register');
  await captureScreen('otp-6-hold', hold.title);
});

test('security card', async ({ page, app, captureScreen }) => {
  const { errors, securityDevices } = app.text;
  const { answerLabel, serialLabel, serialQuestion, warning } = securityDevices.card;
  const customer = await app.signInNewMember('loan');
  const card = await issueSecurityCard(customer);
  await confirmLargeRepayment(app);
  await app.getText(securityDevices.kinds.security_card).click();
  await authorizeRegistration(app, customer);
  await captureScreen('card-1-serial', serialQuestion);
  await app.submitField(serialLabel, card.serial);
  await captureScreen('card-2-challenge', warning);
  await app.submitField(answerLabel, answerCardQuestion(card, await page.getByRole('heading').last().innerText()));
  await app.pressButton(app.text.common.done);

  async function payWithWrongAnswer(): Promise<void> {
    await app.submitField(answerLabel, '0000');
    await app.pressDigits(PIN);
  }
  await payWithWrongAnswer();
  await app.getText(warning).waitFor();
  await captureScreen('card-3-wrong', matchTemplate(errors.SECURITY_CODE_INCORRECT));
  await payWithWrongAnswer();
  await payWithWrongAnswer();
  await captureScreen('card-4-suspended', securityDevices.replace);
});

test('an OTP on another phone', async ({ page, app, captureScreen }) => {
  const { otp, registration } = app.text.securityDevices;
  const customer = await app.signInOnFakePhone('loan');
  await page.goto('/security/digital_otp/register');
  await authorizeRegistration(app, customer);
  await app.getText(registration.doneMessage).waitFor();
  await page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith('ondam.otp.'))
      .forEach((key) => localStorage.removeItem(key)),
  );

  await confirmLargeRepayment(app);
  await captureScreen('otp-7-other-phone', otp.unavailable);
});
