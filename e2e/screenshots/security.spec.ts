import { createCustomer, enrollCustomer, PIN } from '../../dev/testing/backend';
import { test } from '../support/screenshotTest';

test('launch checks', async ({ page, app, captureScreen }) => {
  const { common, launch } = app.text;
  await page.goto('/?fakes=phone,rooted');
  await captureScreen('launch-modified', launch.modified.action);
  await page.goto('/?fakes=phone,outdated');
  await captureScreen('launch-update', launch.update_required.title);
  await page.goto('/?fakes=wifi');
  await captureScreen('launch-wifi', common.wifi.title);
});

test('permissions', async ({ page, app, captureScreen }) => {
  const { common, permissions, signIn } = app.text;
  await page.goto('/permissions?fakes=permissions-denied');
  await captureScreen('permissions', permissions.notice);
  await page.goto('/sign-in');
  await captureScreen('sign-in-picker', signIn.question);
  await app.getText(signIn.methods.joint_cert).click();
  await captureScreen('permissions-request', permissions.phone.request);
  await app.pressButton(permissions.continue);
  await captureScreen('permissions-denied', permissions.phone.denied);
  await app.pressButton(common.back);
  await captureScreen('sign-in-picker-unavailable', permissions.phone.missing);
});

test('biometrics', async ({ page, app, captureScreen }) => {
  const { auth, biometrics, common, payments, security } = app.text;
  await app.signInNewMember('full');
  await page.goto('/security/biometrics?reason=joined&fakes=fingerprint,wifi');
  await captureScreen('biometrics-offer', biometrics.offer.fingerprint);
  await app.pressButton(biometrics.turnOn);
  await captureScreen('biometrics-enabled', biometrics.enabled.fingerprint);
  await page.goto('/security');
  await captureScreen('security', security.noCertificates);
  await page.goto('/contracts');
  await app.getText(payments.action.premium).click();
  await captureScreen('pay-confirm-wifi', common.wifi.title);
  await app.signOut();
  await app.pressButton(auth.signIn);
  await captureScreen('sign-in-biometrics', auth.pin.enter);
});

test('devices, history and PIN change', async ({ page, app, captureScreen }) => {
  const { auth, security } = app.text;
  const customer = await createCustomer('loan');
  await enrollCustomer(customer);
  await app.signInCustomer(customer);
  await page.goto('/security/devices');
  await captureScreen('security-devices', security.devices.current);
  await app.pressButton(/iPhone/);
  await captureScreen('security-devices-sign-out', security.devices.confirmMessage);
  await page.goto('/security/history');
  await captureScreen('security-history', security.history.success);
  await page.goto('/security/password');
  await app.pressDigits(PIN);
  await app.getText(auth.pin.create).waitFor();
  await app.createPin('402817');
  await captureScreen('security-pin-changed', security.pinChanged);
});
