import {
  finishSyncs,
  linkDeposit,
  linkInstitutions,
  setConsentEnd,
  setInstitutionFailure,
} from '../../dev/testing/assets';
import { matchTemplate, test } from '../support/screenshotTest';

test('overdue premium, shortfall and consents', async ({ page, app, captureScreen }) => {
  const { actionItems, schedule } = app.text;
  const customer = await app.signInNewMember('overdue');
  await page.goto('/');
  await captureScreen('home-overdue-premium', matchTemplate(actionItems.kinds.overdue_premium.title));
  await linkDeposit(customer, '400000');
  await linkInstitutions(customer, ['CARD000001', 'CARD000002']);
  await setConsentEnd(customer, 'CARD000001', 10);
  await setConsentEnd(customer, 'CARD000002', 10);
  await page.reload();
  await captureScreen('home-action-items', matchTemplate(actionItems.kinds.consent_ending.title));
  await app.getText(matchTemplate(actionItems.kinds.shortfall.title)).click();
  await captureScreen('schedule-shortfall', matchTemplate(schedule.shortfall.message));
  await app.getText(schedule.linkedKinds.card).scrollIntoViewIfNeeded();
  await captureScreen('schedule-linked-items', schedule.linkedKinds.card);
});

test('ended consent and failed connection', async ({ page, app, captureScreen }) => {
  const customer = await app.signInNewMember('full');
  await setInstitutionFailure(customer, 'BANK000902', '50001');
  await linkInstitutions(customer, ['BANK000901', 'BANK000902']);
  await finishSyncs(customer);
  await setConsentEnd(customer, 'BANK000901', -1);
  await page.goto('/');
  await captureScreen('home-connection-items', app.text.actionItems.kinds.connection_failed.title);
});

test('shortfall after a payment', async ({ page, app, captureScreen }) => {
  const shortfall = {
    date: '2027-01-14',
    amountKrw: '84000',
    paymentsKrw: '356000',
    depositsKrw: '400000',
    depositsUpdatedAt: '2027-01-08T00:00:00.000Z',
    debitsKrw: '128000',
  };
  await app.signInNewMember('full');
  await page.route('**/api/schedule/shortfall', (route) => route.fulfill({ json: { shortfall } }));
  await page.goto('/schedule');
  await captureScreen('schedule-shortfall-debits', matchTemplate(app.text.schedule.shortfall.messageWithDebits));
});

test('action items and shortfall failed', async ({ page, app, captureScreen }) => {
  const { actionItems, schedule } = app.text;
  await app.signInNewMember('full');
  await page.route(/api\/(action-items|schedule\/shortfall)/, (route) => route.fulfill({ status: 500, json: {} }));
  await page.goto('/');
  await captureScreen('home-action-items-error', actionItems.loadFailed);

  await page.goto('/schedule');
  await captureScreen('schedule-shortfall-error', schedule.shortfall.loadFailed);
});

test('Home offline', async ({ page, context, app, captureScreen }) => {
  const { common, schedule } = app.text;
  await app.signInNewMember('full');
  await page.goto('/');
  await app.getText(new RegExp(`^${schedule.contractKinds.loan} · `)).waitFor();
  await context.setOffline(true);
  await captureScreen('home-offline', common.offline.disconnected);

  await app.pressButton(common.openActionMenu);
  await captureScreen('home-action-menu-offline', common.offline.unreachable);
});
