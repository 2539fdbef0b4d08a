import { randomUUID } from 'node:crypto';
import { createStaffLogin, enqueueClaim } from '../../dev/testing/staff';
import { test } from '../support/consoleScreenshotTest';
import { matchTemplate } from '../support/screenshotTest';

test('sign-in', async ({ page, staff, captureScreen }) => {
  const { auth, errors } = staff.text;
  const login = { ...(await createStaffLogin(['reviewer'])), password: 'incorrect password' };
  await page.goto('/console/');
  await captureScreen('sign-in-1', auth.title);
  await staff.pressButton(auth.signIn);
  await captureScreen('sign-in-2-incomplete', auth.email.invalid);
  await staff.submitCredentials(login);
  await captureScreen('sign-in-3-incorrect', errors.STAFF_CREDENTIALS_INCORRECT);
  for (let attempt = 0; attempt < 5; attempt++) {
    await staff.submitCredentials(login);
  }
  await captureScreen('sign-in-4-locked', staff.getText(matchTemplate(errors.STAFF_LOCKED)));
});

test('unavailable pages', async ({ page, staff, captureScreen }) => {
  const { common, navigation, settings } = staff.text;
  await staff.signInNewStaff(['editor']);
  await staff.pressButton(matchTemplate(settings.menu));
  await captureScreen('shell-1-menu', settings.appearance);
  await page.goto('/console/claims');
  await captureScreen('shell-2-forbidden', navigation.forbidden.title);
  await page.goto('/console/unknown');
  await captureScreen('shell-3-not-found', navigation.notFound.title);
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await captureScreen('shell-4-unreachable', common.loadFailed);
});

test('staff accounts and setup', async ({ page, staff, captureScreen }) => {
  const { accounts, common, setup } = staff.text;
  const email = `jihun-${randomUUID().slice(0, 4)}@ondam.example`;
  await staff.signInNewStaff(['admin', 'reviewer'], 'staff');
  await staff.pressButton(accounts.add);
  await staff.pressButton(accounts.create);
  await captureScreen('staff-1-add', accounts.nameRequired);
  await staff.pressButton(common.cancel);
  await staff.submitNewAccount('박지훈', email);
  await captureScreen('staff-2-invitation', accounts.invitation.title);
  const setupUrl = await staff.readSetupUrl();
  await staff.pressButton(common.close);
  await captureScreen('staff-3-list', email);
  await staff.selectAccountAction(email, accounts.changeRoles);
  await captureScreen('staff-4-roles', common.save);
  await staff.pressButton(common.cancel);
  await staff.selectAccountAction(email, accounts.reset.action);
  await captureScreen('staff-5-reset', accounts.reset.title);
  await staff.pressButton(common.cancel);
  await staff.selectAccountAction(email, accounts.deactivate.action);
  await captureScreen('staff-6-deactivate', accounts.deactivate.title);

  await page.goto(setupUrl);
  await captureScreen('setup-1', setup.title);
  await page.goto('/console/setup#expired');
  await captureScreen('setup-2-invalid-link', setup.invalidLink);
});

test('audit log', async ({ page, staff, captureScreen }) => {
  const { auditLog, common } = staff.text;
  const { id } = await enqueueClaim();
  await staff.signInNewStaff(['admin', 'reviewer'], `claims/${id}`);
  await staff.approveClaim('148500');
  await page.goto('/console/audit-log');
  await captureScreen('audit-1-list', auditLog.actions.claim_approved);
  await staff.getField(auditLog.search).fill('C-000000');
  await captureScreen('audit-2-no-matches', common.noMatches.title);
  await page.route('**/api/staff/audit-log*', (route) => route.abort());
  await page.reload();
  await captureScreen('audit-3-error', common.loadFailed);
  await page.route('**/api/staff/audit-log*', () => undefined);
  await page.reload();
  await captureScreen('audit-4-loading', auditLog.description);
});
