import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { generateOtpCode } from '../../app/src/lib/otp';
import { runJobs } from '../../dev/testing/backend';
import { closeDefaultAccount, decideClaim } from '../../dev/testing/claims';
import { createStaffLogin, enqueueClaim } from '../../dev/testing/staff';
import { test } from '../support/consoleTest';

async function openNewSetupLink(staff) {
  await staff.signInNewStaff(['admin'], 'staff');
  await staff.submitNewAccount('박지훈', `${randomUUID()}@ondam.example`);
  const setupUrl = await staff.readSetupUrl();
  await staff.page.context().clearCookies();
  await staff.page.goto(setupUrl);
  return setupUrl;
}

async function submitSetup(staff, password) {
  const secret = (await staff.page.getByRole('code').innerText()).replaceAll(' ', '');
  await staff.getField('New password').fill(password);
  await staff.getField('Repeat the password').fill(password);
  await staff.getField('Authenticator code').fill(generateOtpCode(`otpauth://totp/staff?secret=${secret}`, Date.now()));
  await staff.pressButton('Finish and sign in');
}

test('signs a new staff member in through the setup link', async ({ staff }) => {
  await openNewSetupLink(staff);

  await submitSetup(staff, 'twelve-chars');

  await expect(staff.getHeading('Claims')).toBeVisible();
  await expect(staff.getButton('Account menu: 박지훈')).toBeVisible();
});

test('refuses a password of 11 characters', async ({ staff }) => {
  await openNewSetupLink(staff);

  await submitSetup(staff, 'eleven-char');

  await expect(staff.getText('Use at least 12 characters.')).toBeVisible();
});

test('refuses a setup link that was used', async ({ page, staff }) => {
  const setupUrl = await openNewSetupLink(staff);
  await submitSetup(staff, 'twelve-chars');
  await expect(staff.getHeading('Claims')).toBeVisible();

  await page.goto(setupUrl);

  await expect(staff.getText('This link no longer works')).toBeVisible();
});

test('refuses a second account with the same email', async ({ page, staff }) => {
  const { email } = await staff.signInNewStaff(['admin'], 'staff');

  await staff.submitNewAccount('박지훈', email);

  await expect(page.getByRole('alert')).toHaveText('An account with this email already exists.');
});

test('changes the roles of an account', async ({ page, staff }) => {
  const { email } = await createStaffLogin(['editor']);
  await staff.signInNewStaff(['admin'], 'staff');

  await staff.selectAccountAction(email, 'Change roles');
  await page.getByRole('checkbox', { name: 'Reviewer' }).check();
  await staff.pressButton('Save');

  await expect(page.getByRole('row', { name: email })).toContainText('Editor, Reviewer');
});

test('deactivates an account', async ({ page, staff }) => {
  const { email } = await createStaffLogin(['reviewer']);
  await staff.signInNewStaff(['admin'], 'staff');

  await staff.selectAccountAction(email, 'Deactivate');
  await staff.pressButton('Deactivate');

  await expect(page.getByRole('row', { name: email })).toContainText('Deactivated');
});

test('issues a new setup link on a reset', async ({ page, staff }) => {
  const { email } = await createStaffLogin(['reviewer']);
  await staff.signInNewStaff(['admin'], 'staff');

  await staff.selectAccountAction(email, 'Reset sign-in');
  await staff.pressButton('Reset sign-in');
  await page.goto(await staff.readSetupUrl());

  await expect(staff.getHeading('Set up your account')).toBeVisible();
  await expect(page.getByText(email)).toBeVisible();
});

test('lists a document view and a decision in the audit log', async ({ page, staff }) => {
  const { id, claimNo } = await enqueueClaim();
  await staff.signInNewStaff(['admin', 'reviewer'], `claims/${id}`);
  await staff.approveClaim('148500');

  await page.getByRole('link', { name: 'Audit log' }).click();
  await staff.getField('Staff name, number or email').fill(claimNo);

  await expect(page.getByRole('row', { name: `Approved a claim ${claimNo} ₩148,500` })).toBeVisible();
  await expect(page.getByRole('row', { name: `Viewed a claim document ${claimNo}` }).first()).toBeVisible();
});

test('reminds a member of a refused payout from the operations page', async ({ staff }) => {
  const { member, claimNo } = await enqueueClaim();
  await closeDefaultAccount(member);
  await decideClaim(member, { decision: 'approved' });
  await runJobs(member);
  await staff.signInNewStaff(['admin'], 'operations');

  await staff.pressButton(`Remind member: ${claimNo}`);

  await expect(staff.getText('We asked the member again to choose an account.')).toBeVisible();
});
