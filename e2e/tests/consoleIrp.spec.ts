import { expect } from '@playwright/test';
import { runJobs } from '../../dev/testing/backend';
import { decideIrpApplication } from '../../dev/testing/claims';
import { enqueueIrpApplication } from '../../dev/testing/staff';
import { test } from '../support/consoleTest';

async function openNewApplication(staff) {
  const application = await enqueueIrpApplication();
  await staff.signInNewReviewer(`irp/${application.id}`);
  return application;
}

test('shows the ID photo beside the application', async ({ page, staff }) => {
  await openNewApplication(staff);

  await expect(page.getByRole('img', { name: 'ID photo' })).toBeVisible();
  await expect(page.getByRole('region', { name: 'Details' })).toContainText(/한빛전자.*₩300,000/);
});

test('opens a pension contract after an approval', async ({ staff }) => {
  const { applicationNo, member } = await openNewApplication(staff);

  await staff.approveIrpApplication();
  await runJobs(member);

  await staff.openIrpApplication(applicationNo);
  await expect(staff.getText('Approved. The pension contract is open.')).toBeVisible();
});

test('shows the reason of a rejected application', async ({ page, staff }) => {
  const { applicationNo } = await openNewApplication(staff);

  await staff.rejectOpenItem('The photo is blurred.');

  await staff.openIrpApplication(applicationNo);
  await expect(page.getByRole('listitem').last()).toHaveText(/^Rejected.*The photo is blurred\.$/);
});

test('lists a decided application under Closed', async ({ page, staff }) => {
  const { id, member } = await enqueueIrpApplication();
  await decideIrpApplication(member, { decision: 'rejected', message: 'The ID has expired.' });
  await staff.signInNewReviewer('irp');

  await staff.selectTab('closed');

  await expect(page.locator(`a[href*="${id}"]`)).toContainText('Rejected');
});

test('reports a conflict when another reviewer decided the application first', async ({ page, staff }) => {
  const { member } = await openNewApplication(staff);
  await staff.pressButton('Approve');
  await decideIrpApplication(member, { decision: 'rejected', message: 'The ID has expired.' });

  await staff.pressButton('Approve and open');

  await expect(page.getByRole('alert')).toContainText('This changed while you had it open');
  await expect(staff.getText('The ID has expired.')).toBeVisible();
});
