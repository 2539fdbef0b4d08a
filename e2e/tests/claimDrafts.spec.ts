import { expect } from '@playwright/test';
import { createPdf } from '../../dev/testing/sampleDocuments';
import { addDocuments, startClaim } from '../support/claimJourneys';
import { test } from '../support/test';

test.beforeEach(({ app }) => app.signInNewMember('full'));

test('converts a photo to a JPEG that the preview shows', async ({ app, page }) => {
  await startClaim(app);
  const buffer = await page.screenshot({ type: 'jpeg' });
  await addDocuments(app, 'Photos', [{ name: 'bill.jpeg', mimeType: 'image/jpeg', buffer }]);

  await app.pressButton('Preview bill.jpg');

  await expect(page.getByRole('img', { name: 'bill.jpg' })).toHaveAttribute('src', /^data:image\/jpeg/);
});

test('keeps the draft and its documents across a reload', async ({ app, page }) => {
  await startClaim(app);
  await addDocuments(app, 'Files', [createPdf('진단서 (1).pdf')]);

  await page.reload();

  await expect(app.getButton('Preview 진단서 (1).pdf')).toBeVisible();
});

test('downloads a PDF under its own name', async ({ app, page }) => {
  await startClaim(app);
  await addDocuments(app, 'Files', [createPdf('bill (1).pdf')]);
  await app.pressButton('Preview bill (1).pdf');
  const download = page.waitForEvent('download');

  await app.pressButton('Open PDF');

  expect((await download).suggestedFilename()).toBe('bill (1).pdf');
});

test('names the cause for HTML that is named .jpg', async ({ app }) => {
  await startClaim(app);

  await app.chooseFiles('Photos', [{ name: 'bill.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('<html></html>') }]);

  await expect(app.getText('This isn’t a JPEG, PNG or PDF file.')).toBeVisible();
});

test('refuses a typed date in the future @pc', async ({ app, page }) => {
  await page.goto('/claims/new');
  await page.getByRole('radio', { name: 'Outpatient' }).click();

  await page.getByLabel('Accident date').pressSequentially('01012099');

  await expect(app.getText('The accident date can’t be in the future.')).toBeVisible();
});
