import { PIN } from '../../dev/testing/backend';
import { CERTIFICATE_PASSWORD, decideApproval, downloadCertificate } from '../../dev/testing/credentials';
import { test } from '../support/screenshotTest';
import { chooseCertificateFile } from '../support/securityJourneys';

test('provider certificate', async ({ page, app, captureScreen }) => {
  const { auth, certificates, assets, signIn } = app.text;
  const { approval } = certificates;
  const customer = await app.signInNewMember('loan');
  await app.signOut();
  await app.pressButton(auth.signIn);
  await app.pressButton(signIn.otherMethods);
  await app.getText(signIn.methods.third_party_cert).click();
  await captureScreen('provider-list', certificates.provider.unavailable);
  await app.pressButton(/모아톡|MoaTalk/);
  await captureScreen('provider-pending', approval.pending.message);
  for (const state of ['declined', 'expired'] as const) {
    await decideApproval(customer, state);
    await captureScreen(`provider-${state}`, approval[state].title);
    await app.pressButton(approval.requestAgain);
    await app.getText(approval.pending.message).waitFor();
  }
  await decideApproval(customer, 'approved');
  await app.getText(assets.netWorth).waitFor();
  await page.clock.install();
  await page.goto('/security/certificates');
  await captureScreen('certificates-providers', certificates.empty.title);
  await app.pressButton(certificates.transfer.send);
  await chooseCertificateFile(app, await downloadCertificate(customer));
  await captureScreen('certificates-transfer-code', certificates.transfer.enterOnPhone);
  await page.clock.fastForward('05:00');
  await captureScreen('certificates-transfer-expired', certificates.transfer.expired);
});

test('joint certificate on a phone', async ({ page, app, captureScreen }) => {
  const { auth, certificates, common, errors, signIn } = app.text;
  const customer = await app.signInOnFakePhone('loan');
  await page.goto('/security/certificates');
  await captureScreen('certificates-empty', certificates.empty.title);
  await app.pressButton(certificates.import.title);
  await app.pressButton(certificates.transfer.receive);
  await captureScreen('certificates-receive', certificates.transfer.question);
  await app.pressButton(common.back);
  await chooseCertificateFile(app, Buffer.from('text'));
  await captureScreen('certificates-file-error', errors.NOT_A_CERTIFICATE);
  await chooseCertificateFile(app, await downloadCertificate(customer));
  await app.submitField(certificates.password.label, CERTIFICATE_PASSWORD);
  await app.pressDigits(PIN);
  await captureScreen('certificates-registered', certificates.import.done);
  await app.pressButton(common.done);
  await captureScreen('certificates-list', certificates.stored);
  await app.pressButton(certificates.remove.action);
  await captureScreen('certificates-remove', certificates.remove.title);
  await app.signOut();
  await app.pressButton(auth.signIn);
  await app.pressButton(signIn.otherMethods);
  await app.getText(signIn.methods.joint_cert).click();
  await app.submitField(certificates.password.label, 'wrong password');
  await captureScreen('certificates-sign-in', errors.CERTIFICATE_PASSWORD_INCORRECT);
});
