import { expect } from '@playwright/test';
import { decideClaim } from '../../dev/testing/claims';
import { enqueueClaim } from '../../dev/testing/staff';
import { test } from '../support/consoleTest';

/** Other tests share the open queue, but "Mine" lists only this reviewer's claims. Returns them in its order. */
async function openTwoAssignedClaims(staff) {
  const claims = [await enqueueClaim(), await enqueueClaim()];
  await staff.signInNewReviewer();
  for (const { claimNo } of claims) {
    await staff.openClaim(claimNo);
    await staff.startReview();
  }
  await staff.page.goto('/console/claims');
  await staff.selectView('mine');
  await expect(staff.page.getByRole('radio', { name: 'Mine', includeHidden: true })).toBeChecked();
  await expect(staff.getClaimRows()).toHaveCount(2);
  const firstRowText = await staff.getClaimRows().first().innerText();
  return firstRowText.includes(claims[0].claimNo) ? claims : claims.toReversed();
}

test('finds a claim by its number', async ({ staff }) => {
  const { claimNo } = await enqueueClaim();
  await enqueueClaim();
  await staff.signInNewReviewer();

  await staff.getField('Name or claim number').fill(claimNo);

  await expect(staff.getClaimRows()).toHaveText([new RegExp(claimNo)]);
});

test('offers to search all claims when no open one matches', async ({ staff }) => {
  const { claimNo, member } = await enqueueClaim();
  await decideClaim(member, { decision: 'in_review' });
  await decideClaim(member, { decision: 'rejected', message: 'Not covered.' });
  await staff.signInNewReviewer(`claims?search=${claimNo}`);

  await staff.pressButton('Search in All');

  await expect(staff.getClaimRows()).toHaveText([/Rejected/]);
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
  await staff.selectView('all');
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
  await staff.signInNewReviewer('claims?view=all');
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

test('opens the next claim after a decision', async ({ staff }) => {
  const [, second] = await openTwoAssignedClaims(staff);
  await staff.getClaimRows().first().click();

  await staff.approveClaim('148500');

  await expect(staff.getHeading(second.claimNo)).toBeVisible();
  await expect(staff.getField('Amount to pay')).toBeEmpty();
  await expect(staff.getClaimRows()).toHaveCount(1);
});
