import { PIN } from '../../dev/testing/backend';
import { matchTemplate, test } from '../support/screenshotTest';

test('freezing and lifting', async ({ page, app, captureScreen }) => {
  const { accountFreeze, payments } = app.text;
  const customer = await app.signInNewMember('full');
  await page.goto('/contracts');
  await app.getText(payments.action.premium).click();
  await captureScreen('freeze-payment-link', accountFreeze.suspiciousCall);
  await app.pressButton(accountFreeze.suspiciousCall);
  await captureScreen('freeze-offer', accountFreeze.offer.title);
  await app.pressButton(accountFreeze.offer.action);
  await captureScreen('freeze-confirm', accountFreeze.confirm.title);
  await app.pressButton(accountFreeze.confirm.action);
  await captureScreen('freeze-frozen', accountFreeze.lift.action);
  await page.goto('/');
  await captureScreen('freeze-home', accountFreeze.frozen.summary);
  await page.goto('/security');
  await captureScreen('freeze-security', accountFreeze.frozen.badge);
  await page.goto('/security/password');
  await captureScreen('freeze-blocked', accountFreeze.blocked.title);
  await app.pressButton(accountFreeze.blocked.action);
  await app.pressButton(accountFreeze.lift.action);
  await captureScreen('freeze-lift-identity', accountFreeze.lift.introduction);
  await app.verifyIdentity(customer);
  await captureScreen('freeze-lift-pin', accountFreeze.lift.pinPurpose);
  await app.pressDigits(PIN);
  await captureScreen('freeze-lifted', accountFreeze.lift.done);
});

test('a freeze that fails, and one on hold', async ({ page, app, captureScreen }) => {
  const { accountFreeze, errors } = app.text;
  const customer = await app.signInNewMember('empty');
  await page.goto('/security/freeze');
  await page.route('**/api/account-freeze', (route) => route.abort(), { times: 1 });
  await app.pressButton(accountFreeze.offer.action);
  await app.pressButton(accountFreeze.confirm.action);
  await captureScreen('freeze-error', errors.NETWORK_ERROR);
  await app.pressButton(accountFreeze.confirm.action);
  await app.getButton(accountFreeze.lift.action).waitFor();
  await page.goto('/reset-password');
  await app.verifyIdentity(customer);
  await app.pressButton(app.text.auth.reset.submit);
  await app.createPin('402817');
  await app.getText(app.text.auth.pinWasReset).waitFor();
  await page.goto('/security/freeze');
  await captureScreen('freeze-hold', matchTemplate(accountFreeze.hold.title));
});
