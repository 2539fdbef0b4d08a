import { expect } from '@playwright/test';
import { generateOtpCode } from '../../app/src/lib/otp';
import { PIN } from '../../dev/testing/backend';
import { CERTIFICATE_PASSWORD, decideApproval, downloadCertificate } from '../../dev/testing/credentials';
import { authorizeRegistration, chooseCertificateFile, confirmLargeRepayment } from '../support/securityJourneys';
import { test } from '../support/test';

async function openSignInMethod(app, name: RegExp) {
  await app.signOut();
  await app.pressButton('Sign in');
  await app.pressButton('Other ways to sign in');
  await app.pressButton(name);
}

test('a registered certificate file signs in', { tag: '@pc' }, async ({ page, app }) => {
  const file = await downloadCertificate(await app.signInNewMember('loan'));
  await page.goto('/security/certificates/add');
  await chooseCertificateFile(app, file);
  await app.submitField('Certificate password', CERTIFICATE_PASSWORD);
  await app.pressDigits(PIN);
  await app.pressButton('Done');
  await openSignInMethod(app, /Joint certificate/);

  await chooseCertificateFile(app, file);
  await app.submitField('Certificate password', CERTIFICATE_PASSWORD);

  await expect(app.getText('Hello, 서연')).toBeVisible();
});

test('a certificate sent to the phone gets a 13-digit code', async ({ page, app }) => {
  const file = await downloadCertificate(await app.signInNewMember('loan'));
  await page.goto('/security/certificates');
  await app.pressButton('Send to my phone');

  await chooseCertificateFile(app, file);

  await expect(app.getText(/^\d{4} \d{4} \d{5}$/)).toBeVisible();
});

test("a provider's approval signs in", async ({ app }) => {
  const customer = await app.signInNewMember('loan');
  await openSignInMethod(app, /Third-party certificate/);
  await app.pressButton('MoaTalk');
  await expect(app.getText('Approve it in MoaTalk')).toBeVisible();

  await decideApproval(customer, 'approved');

  await expect(app.getText('Hello, 서연')).toBeVisible();
});

test("an authenticator app's code pays 1,500,000 won", async ({ app }) => {
  const customer = await app.signInNewMember('loan');
  await confirmLargeRepayment(app);
  await app.pressButton(/Digital OTP/);
  await authorizeRegistration(app, customer);
  const setupKey = await app.getText(/^([A-Z2-7]{4} ?){8}$/).innerText();
  const uri = `otpauth://totp/Ondam?secret=${setupKey.replaceAll(' ', '')}`;
  await app.submitField('OTP code', generateOtpCode(uri, Date.now()));
  await app.pressButton('Done');

  await app.submitField('OTP code', generateOtpCode(uri, Date.now() + 30_000));
  await app.pressDigits(PIN);

  await expect(app.getText('₩1,500,000 repaid')).toBeVisible();
});
