import { expect } from '@playwright/test';
import { decideClaim } from '../../dev/testing/claims';
import { enqueueClaim } from '../../dev/testing/staff';
import { PHONE } from '../playwright.config';
import { test } from '../support/consoleTest';

/** Other tests share the open queue, but "Mine" lists only this reviewer's claims. Returns them in its order. */
async function openTwoAssignedClaims(staff) {
  const claims = [await enqueueClaim(), await enqueueClaim()];
  await staff.createStaffSession(['reviewer']);
  for (const { id } of claims) {
    await staff.assignClaim(id);
  }
  await staff.page.goto('/console/claims');
  await staff.selectTab('mine');
  await expect(staff.page.getByRole('radio', { name: 'Mine', includeHidden: true })).toBeChecked();
  await expect(staff.getClaimRows()).toHaveCount(2);
  return claims;
}

test('finds a claim by its number', async ({ staff }) => {
  const { claimNo } = await enqueueClaim();
  await enqueueClaim();
  await staff.signInNewReviewer();

  await staff.getField('Name or claim number').fill(claimNo);

  await expect(staff.getClaimRows()).toHaveText([new RegExp(claimNo)]);
});

for (const [decision, expectedBadge] of [
  ['more_info', 'Waiting'],
  ['rejected', 'Rejected'],
] as const) {
  test(`finds a claim in state ${decision} from the Mine tab`, async ({ staff }) => {
    const { claimNo, member } = await enqueueClaim();
    await decideClaim(member, { decision, message: 'The receipt is unreadable.' });
    await staff.signInNewReviewer('claims?view=mine');

    await staff.getField('Name or claim number').fill(claimNo);

    await expect(staff.getClaimRows()).toHaveText([new RegExp(`${claimNo}${expectedBadge}$`)]);
  });
}

test('returns to the selected tab when the search is cleared', async ({ page, staff }) => {
  await staff.signInNewReviewer('claims?view=closed&search=김서연');

  await staff.pressButton('Clear');

  await expect(page.getByRole('radio', { name: 'Closed', includeHidden: true })).toBeChecked();
  await expect(staff.getField('Name or claim number')).toBeEmpty();
});

test('shows the treatment and the number of files in a row', async ({ staff }) => {
  const { claimNo } = await enqueueClaim({ fileNames: ['bill.pdf', 'prescription.pdf'] });

  await staff.signInNewReviewer(`claims?search=${claimNo}`);

  await expect(staff.getClaimRows()).toHaveText([/Outpatient · 2 files/]);
});

test('lists a claim that waits for the member under its status on Open', async ({ page, staff }) => {
  const { id, member } = await enqueueClaim();
  await decideClaim(member, { decision: 'more_info', message: 'Please send the prescription.' });
  await staff.signInNewReviewer();

  await staff.selectOption('Status', 'Waiting for member');

  await expect(page.locator(`a[href*="${id}"]`)).toContainText('Waiting');
});

test('lists a rejected claim under Closed', async ({ page, staff }) => {
  const { id, member } = await enqueueClaim();
  await decideClaim(member, { decision: 'rejected', message: 'Not covered.' });
  await staff.signInNewReviewer();

  await staff.selectTab('closed');

  await expect(page.locator(`a[href*="${id}"]`)).toContainText('Rejected');
});

test('filters by treatment type', async ({ staff }) => {
  const { claimNo } = await enqueueClaim();
  await staff.signInNewReviewer(`claims?search=${claimNo}&treatmentType=outpatient`);
  await expect(staff.getClaimRows()).toHaveCount(1);

  await staff.selectOption('Treatment', 'Surgery');

  await expect(staff.getText('No matches')).toBeVisible();
});

test('keeps the filters after a reload', async ({ page, staff }) => {
  await staff.signInNewReviewer();
  await staff.getField('Name or claim number').fill('김서연');
  await expect(staff.getButton('Clear')).toBeVisible();
  await staff.selectOption('Status', 'Paid');
  await expect(staff.getField('Status')).toHaveValue('Paid');

  await page.reload();

  await expect(staff.getField('Name or claim number')).toHaveValue('김서연');
  await expect(staff.getField('Status')).toHaveValue('Paid');
});

test('appends the second page without repeating a claim', async ({ staff }) => {
  const { member } = await enqueueClaim();
  for (let index = 0; index < 20; index++) {
    await enqueueClaim({ fileNames: ['bill.pdf'] }, member);
  }
  await staff.signInNewReviewer();
  await expect(staff.getClaimRows()).toHaveCount(20);

  await staff.pressButton('Show more');

  await expect(staff.getClaimRows().nth(20)).toBeVisible();
  const urls = await staff.getClaimRows().evaluateAll((links) => links.map(({ href }) => href));
  expect(new Set(urls).size).toBe(urls.length);
});

test('loads the queue on retry after a network failure', async ({ page, staff }) => {
  const { claimNo } = await enqueueClaim();
  await page.route('**/api/staff/claims?*', (route) => route.abort(), { times: 1 });
  await staff.signInNewReviewer(`claims?search=${claimNo}`);

  await staff.pressButton('Try again');

  await expect(staff.getClaimRows()).toHaveCount(1);
});

test('moves through the queue with J and K', async ({ page, staff }) => {
  const [first, second] = await openTwoAssignedClaims(staff);

  await page.keyboard.press('j');
  await page.keyboard.press('j');
  await expect(staff.getHeading(second.claimNo)).toBeVisible();

  await page.keyboard.press('k');
  await expect(staff.getHeading(first.claimNo)).toBeVisible();
});

test('reads shortcuts under a Korean keyboard layout', async ({ page, context, staff }) => {
  const [first] = await openTwoAssignedClaims(staff);
  const devTools = await context.newCDPSession(page);

  await devTools.send('Input.dispatchKeyEvent', { type: 'keyDown', key: 'ㅓ', code: 'KeyJ' });

  await expect(staff.getHeading(first.claimNo)).toBeVisible();
});

test('returns from a claim to the queue on a phone', async ({ page, staff }) => {
  await page.setViewportSize(PHONE.viewport);
  await openTwoAssignedClaims(staff);
  await staff.getClaimRows().first().click();
  await expect(staff.getClaimRows()).toHaveCount(0);

  await page.getByRole('link', { name: 'Back to the list' }).click();

  await expect(staff.getClaimRows()).toHaveCount(2);
});

test('confirms only the latest of two decisions', async ({ page, staff }) => {
  const [, second] = await openTwoAssignedClaims(staff);
  await staff.getClaimRows().first().click();
  await staff.approveClaim('148500');
  await expect(staff.getHeading(second.claimNo)).toBeVisible();

  await staff.approveClaim('148500');

  await expect(page.getByText(/^C-[\d-]+ approved$/)).toHaveText([`${second.claimNo} approved`]);
});

test('opens the next claim after a decision', async ({ staff }) => {
  const [, second] = await openTwoAssignedClaims(staff);
  await staff.getClaimRows().first().click();

  await staff.approveClaim('148500');

  await expect(staff.getHeading(second.claimNo)).toBeVisible();
  await expect(staff.getField('Amount to pay')).toBeEmpty();
  await expect(staff.getClaimRows()).toHaveCount(1);
});
