import { expect } from '@playwright/test';
import { runJobs } from '../../dev/testing/backend';
import { decideClaim } from '../../dev/testing/claims';
import { enqueueClaim, resubmitClaim } from '../../dev/testing/staff';
import { listAccessibilityViolations } from '../support/accessibility';
import { test } from '../support/consoleTest';

async function openClaimInReview(staff) {
  const claim = await enqueueClaim();
  await staff.createStaffSession(['reviewer']);
  await staff.assignClaim(claim.id);
  await staff.page.goto(`/console/claims/${claim.id}`);
  await expect(staff.getField('Amount to pay')).toBeVisible();
  return claim;
}

test('pays an approved claim from the chosen benefit', async ({ page, staff }) => {
  const { claimNo, member } = await openClaimInReview(staff);

  await staff.selectOption('Benefit', 'Fracture diagnosis');
  await staff.approveClaim('200,000');
  await runJobs(member);

  await staff.openClaim(claimNo);
  await expect(page.getByRole('region', { name: 'Decision' })).toContainText(/has been paid.*₩200,000/);
  await expect(page.getByText('₩100,000 left')).toBeVisible();
});

test('shows the coverage left of the chosen benefit', async ({ page, staff }) => {
  await openClaimInReview(staff);

  await staff.selectOption('Benefit', 'Fracture diagnosis');

  await expect(page.getByRole('region', { name: 'Details' })).toContainText('Coverage left₩300,000');
});

test('shows the facts and the whole timeline of a resubmitted claim without scrolling', async ({ page, staff }) => {
  const { id, member } = await enqueueClaim();
  await decideClaim(member, { decision: 'more_info', message: 'Please send the prescription.' });
  await resubmitClaim(member, '처방전.jpg');
  await staff.signInNewReviewer(`claims/${id}`);

  await staff.startReview();

  await expect(staff.getText('Member')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('list', { name: 'Timeline' })).toBeInViewport({ ratio: 1 });
});

test('approves a claim with the keyboard alone', async ({ page, staff }) => {
  const { id, claimNo } = await enqueueClaim();
  await staff.signInNewReviewer(`claims/${id}`);
  await expect(staff.getButton('Start review')).toBeVisible();

  await page.keyboard.press('s');
  await expect(staff.getButton('Approve')).toBeEnabled();
  await page.keyboard.type('a148500\n');
  await expect(staff.getButton('Approve and pay')).toBeFocused();
  await page.keyboard.press('Enter');

  await expect(staff.getText(`${claimNo} approved`)).toBeVisible();
});

test('treats shortcut keys in a message as text', async ({ page, staff }) => {
  const { claimNo } = await openClaimInReview(staff);
  await expect(staff.getButton('Ask for more')).toBeEnabled();

  await page.keyboard.press('m');
  await page.keyboard.type('ask for a jaw x-ray');
  await page.keyboard.press('Control+Enter');

  await expect(staff.getText(`${claimNo}: request sent`)).toBeVisible();
  await staff.openClaim(claimNo);
  await expect(staff.getText('ask for a jaw x-ray')).toBeVisible();
});

for (const [amount, expectedError] of [
  ['', 'Enter the amount to pay.'],
  ['-5000', 'Enter the amount in digits.'],
  ['1500.5', 'Enter a whole number of won.'],
  ['300001', 'Only ₩300,000 of this benefit is left.'],
]) {
  test(`refuses to approve the amount "${amount}"`, async ({ staff }) => {
    await openClaimInReview(staff);
    await staff.selectOption('Benefit', 'Fracture diagnosis');

    await staff.submitAmount(amount);

    await expect(staff.getField('Amount to pay')).toHaveAccessibleDescription(expectedError);
  });
}

test('shows a request for information in the timeline', async ({ page, staff }) => {
  const { claimNo } = await openClaimInReview(staff);

  await staff.requestInformation('Please send the itemized bill.');

  await staff.openClaim(claimNo);
  await expect(page.getByRole('listitem').last()).toHaveText(
    /^More information requested.*Please send the itemized bill\.$/,
  );
});

test('shows a rejection and its reason in the timeline', async ({ page, staff }) => {
  const { claimNo } = await openClaimInReview(staff);

  await staff.rejectOpenItem('Cosmetic treatment is not covered.');

  await staff.openClaim(claimNo);
  await expect(page.getByRole('listitem').last()).toHaveText(/^Rejected.*Cosmetic treatment is not covered\.$/);
});

test('needs a message to ask for more', async ({ staff }) => {
  await openClaimInReview(staff);

  await staff.pressButton('Ask for more');
  await staff.pressButton('Send request');

  await expect(staff.getText('Tell the member what to send.')).toBeVisible();
});

for (const [description, reason, expectedError] of [
  ['a blank reason', '  ', 'Give the member a reason.'],
  ['a reason of 1,001 syllables', '가'.repeat(1001), 'Use at most 1,000 characters.'],
]) {
  test(`refuses to reject with ${description}`, async ({ staff }) => {
    await openClaimInReview(staff);
    await staff.pressButton('Reject');

    await staff.getField('Reason for rejection').fill(reason);
    await staff.pressButton('Send rejection');

    await expect(staff.getField('Reason for rejection')).toHaveAccessibleDescription(expectedError);
  });
}

test('keeps the typed reason when another reviewer decided first', async ({ page, staff }) => {
  const { member } = await openClaimInReview(staff);
  await staff.pressButton('Reject');
  await staff.getField('Reason for rejection').fill('The receipt is for another patient.');
  await decideClaim(member, { decision: 'approved', amountKrw: '90000' });

  await staff.pressButton('Send rejection');
  await staff.pressButton('Reject and notify');

  await expect(page.getByRole('alert')).toContainText('This changed while you had it open');
  await expect(staff.getText('₩90,000')).toBeVisible();
  await expect(staff.getText('The receipt is for another patient.')).toBeVisible();
});

test('keeps the typed amount when the claim was resubmitted meanwhile', async ({ page, staff }) => {
  const { member } = await openClaimInReview(staff);
  await decideClaim(member, { decision: 'more_info', message: 'Please send the prescription.' });
  await resubmitClaim(member, '처방전.jpg');

  await staff.submitAmount('148500');
  await staff.pressButton('Approve and pay');

  await expect(page.getByRole('alert')).toContainText('This changed while you had it open');
  await staff.pressButton('Start review');
  await expect(staff.getField('Amount to pay')).toHaveValue('148,500');
});

test('keeps the typed amount after a network failure', async ({ page, staff }) => {
  await openClaimInReview(staff);
  await page.route('**/decision', (route) => route.abort());

  await staff.submitAmount('148500');
  await staff.pressButton('Approve and pay');

  await expect(page.getByRole('alert')).toContainText('We can’t reach the server.');
  await expect(staff.getField('Amount to pay')).toHaveValue('148,500');
});

test('asks before closing the tab discards a typed message', async ({ page, staff }) => {
  await openClaimInReview(staff);
  await staff.pressButton('Reject');
  await staff.getField('Reason for rejection').fill('The receipt is for another patient.');
  const dialog = page.waitForEvent('dialog');

  await page.close({ runBeforeUnload: true });

  expect((await dialog).type()).toBe('beforeunload');
});

test('focuses a message that is opened again, so that typing runs no shortcut', async ({ staff }) => {
  await openClaimInReview(staff);
  await staff.pressButton('Ask for more');
  await staff.getField('What should the member send?').fill('Please send');
  await staff.pressButton('Back');

  await staff.pressButton('Ask for more');

  await expect(staff.getField('What should the member send?')).toBeFocused();
});

test("does not reuse a request's text as the reason for a rejection", async ({ staff }) => {
  await openClaimInReview(staff);
  await staff.pressButton('Ask for more');
  await staff.getField('What should the member send?').fill('Please send the itemized bill.');
  await staff.pressButton('Back');

  await staff.pressButton('Reject');

  await expect(staff.getField('Reason for rejection')).toHaveValue('');
});

test('reports a decision that fails after the reviewer has left the claim', async ({ page, staff }) => {
  const { claimNo } = await openClaimInReview(staff);
  const pendingRoutes = [];
  await page.route('**/decision', (route) => pendingRoutes.push(route));
  await staff.submitAmount('148500');
  await staff.pressButton('Approve and pay');
  await page.getByRole('link', { name: 'IRP applications' }).click();
  await expect(staff.getHeading('IRP applications')).toBeVisible();

  await pendingRoutes[0].abort();

  await expect(page.getByRole('alert')).toContainText(`Your decision on ${claimNo} wasn’t confirmed.`);
});

test('warns that another reviewer has the claim', async ({ page, staff }) => {
  const { id, member } = await enqueueClaim();
  await decideClaim(member, { decision: 'in_review' });

  await staff.signInNewReviewer(`claims/${id}`);

  await expect(page.getByRole('alert')).toHaveText('한지민 is reviewing this claim.');
});

test('has no accessibility violations on the review screen', async ({ staff }) => {
  await openClaimInReview(staff);
  await expect(staff.getButton('Approve')).toBeEnabled();

  expect(await listAccessibilityViolations(staff.page)).toEqual([]);
});
