import { expect } from '@playwright/test';
import { PIN, runJobs } from '../../dev/testing/backend';
import { test } from '../support/test';

test('a member links eight institutions and sees the exact net worth', async ({ page, app }) => {
  const customer = await app.signInNewMember('empty');
  await page.goto('/asset-hub');
  await app.pressButton('Link institution');
  for (const name of ['Hanbit Bank', 'Garam Bank', 'Saesol Bank', 'Maru Savings Bank']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await page.getByRole('tab', { name: 'Cards' }).click();
  await app.pressButton('Select all');
  await app.pressButton('Link 8 institutions');
  await app.pressButton('Agree and link');
  await app.pressDigits(PIN);
  await expect(app.getText(/of 8 linked/)).toBeVisible();
  await runJobs(customer);
  await expect(app.getText('Everything is linked')).toBeVisible();

  await app.pressButton('See my assets');

  // Assets of 61,245,550, less a loan of 48,000,000 and card bills of 1,218,900.
  await expect(app.getText('₩12,026,650')).toBeVisible();
});
