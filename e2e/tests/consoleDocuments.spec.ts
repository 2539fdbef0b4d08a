import { expect } from '@playwright/test';
import { runJobs } from '../../dev/testing/backend';
import { decideClaim } from '../../dev/testing/claims';
import { enqueueClaim, resubmitClaim } from '../../dev/testing/staff';
import { createBillImage } from '../../dev/testing/sampleDocuments';
import { test } from '../support/consoleTest';

async function openNewClaim(staff, content) {
  const { id } = await enqueueClaim(content);
  await staff.signInNewReviewer(`claims/${id}`);
}

async function measurePage(page, fileName) {
  const renderedPage = page.getByRole('group', { name: fileName }).locator('img, canvas');
  await expect(renderedPage).toBeVisible();
  return renderedPage.evaluate((element) => {
    const { width, height } = element.getBoundingClientRect();
    return { width, isLandscape: width > height };
  });
}

for (const fileName of ['bill.jpg', 'bill.pdf']) {
  test(`zooms ${fileName} to twice its width`, async ({ page, staff }) => {
    await openNewClaim(staff, { fileNames: [fileName] });
    const { width: fittedWidth } = await measurePage(page, fileName);

    await staff.pressButton('Zoom in');
    await page.keyboard.press('=');

    await expect.poll(async () => (await measurePage(page, fileName)).width / fittedWidth).toBeCloseTo(2, 1);
  });

  test(`rotates ${fileName}`, async ({ page, staff }) => {
    await openNewClaim(staff, { fileNames: [fileName] });
    expect(await measurePage(page, fileName)).toMatchObject({ isLandscape: false });

    await page.keyboard.press('r');

    await expect.poll(() => measurePage(page, fileName)).toMatchObject({ isLandscape: true });
  });
}

test('shows the text of a PDF after the next-document shortcut', async ({ page, staff }) => {
  await openNewClaim(staff, { fileNames: ['bill.jpg', 'bill.pdf'] });
  await expect(staff.getHeading('bill.jpg')).toBeVisible();

  await page.keyboard.press(']');

  await expect(page.getByText('HANBIT ORTHOPEDIC CLINIC')).toBeVisible();
});

test('shows the thumbnail of a PDF with a label', async ({ page, staff }) => {
  await page.route(/variant=thumbnail/, (route) => route.fulfill({ body: createBillImage().buffer }));

  await openNewClaim(staff, { fileNames: ['bill.jpg', 'bill.pdf'] });

  await expect(staff.getButton('bill.pdf PDF').locator('img')).not.toHaveJSProperty('naturalWidth', 0);
});

test('shows an icon for a document without a thumbnail', async ({ page, staff }) => {
  await page.route(/variant=thumbnail/, (route) => route.fulfill({ status: 404 }));

  await openNewClaim(staff, { fileNames: ['bill.jpg', 'bill.pdf'] });

  await expect(staff.getButton('bill.pdf PDF').locator('svg')).toBeVisible();
});

test('keeps the file name 진단서 (1).pdf on screen and in a download', async ({ page, staff }) => {
  await openNewClaim(staff, { fileNames: ['진단서 (1).pdf'] });

  const [download] = await Promise.all([page.waitForEvent('download'), staff.pressButton('Download')]);

  await expect(staff.getHeading('진단서 (1).pdf')).toBeVisible();
  expect(download.suggestedFilename()).toBe('진단서 (1).pdf');
});

test('shows markup in a description and a file name as text', async ({ page, staff }) => {
  await openNewClaim(staff, { description: '<script>alert(1)</script>', fileNames: ['<script>alert(2).jpg'] });

  await expect(staff.getText('<script>alert(1)</script>')).toBeVisible();
  await expect(staff.getHeading('<script>alert(2).jpg')).toBeVisible();
  await expect(page.locator('main script')).toHaveCount(0);
});

test('opens a resubmitted claim at its new document', async ({ page, staff }) => {
  const { id, member } = await enqueueClaim({ fileNames: ['영수증.jpg'] });
  await decideClaim(member, { decision: 'in_review' });
  await decideClaim(member, { decision: 'more_info', message: 'Please send the prescription.' });
  await resubmitClaim(member, '처방전.jpg');

  await staff.signInNewReviewer(`claims/${id}`);

  await expect(page.getByRole('button', { name: '처방전.jpg New', pressed: true })).toBeVisible();
  await expect(staff.getButton('영수증.jpg')).toBeVisible();
});

test('flags a file that a paid claim on the policy already used', async ({ staff }) => {
  const { claimNo: paidClaimNo, member } = await enqueueClaim({ fileNames: ['영수증.jpg'] });
  await decideClaim(member, { decision: 'in_review' });
  await decideClaim(member, { decision: 'approved' });
  await runJobs(member);
  const { id } = await enqueueClaim({ fileNames: ['영수증.jpg', '처방전.jpg'] }, member);

  await staff.signInNewReviewer(`claims/${id}`);

  await expect(staff.getText(`This file was already used in claim ${paidClaimNo}.`)).toBeVisible();
  await expect(staff.getButton(/Duplicate$/)).toHaveAccessibleName('영수증.jpg Duplicate');
});
