import { expect } from '@playwright/test';
import { en } from '../../console/src/i18n/locales/en';
import { runJobs } from '../../dev/testing/backend';
import { createPdf } from '../../dev/testing/sampleDocuments';
import { STAFF_PC } from '../playwright.config';
import { addRequestedDocument, applyForIrp, fileClaim } from '../support/claimJourneys';
import { ConsoleDriver } from '../support/ConsoleDriver';
import { test as base } from '../support/test';

const test = base.extend<{ reviewer: ConsoleDriver }>({
  reviewer: async ({ browser }, runTest) => {
    const context = await browser.newContext(STAFF_PC);
    const reviewer = new ConsoleDriver(await context.newPage(), en);
    await reviewer.signInNewReviewer();
    await runTest(reviewer);
    await context.close();
  },
});

test('a claim is filed, completed on request, approved and paid to the contract @pc', async ({ app, reviewer }) => {
  const member = await app.signInNewMember('full');
  const claimNo = await fileClaim(app);

  await reviewer.openClaim(claimNo);
  await reviewer.requestInformation('Please add the medical certificate.');
  await addRequestedDocument(app, createPdf('진단서 (1).pdf'));
  await expect(app.getText('Please add the medical certificate.')).toBeVisible();

  await reviewer.openClaim(claimNo);
  await expect(reviewer.getText('진단서 (1).pdf')).toBeVisible();
  await reviewer.approveClaim('184,000');
  await runJobs(member);

  await app.page.goto('/notifications');
  await app.getText(app.text.notifications.kinds.claim_paid).click();
  await app.pressButton('View contract');
  await expect(app.getButton(/Claim payout.*₩184,000/)).toBeVisible();
});

test('an approved IRP application appears in My Contracts @pc', async ({ app, reviewer }) => {
  const member = await app.signInNewMember('loan');
  const applicationNo = await applyForIrp(app);

  await reviewer.openIrpApplication(applicationNo);
  await reviewer.approveIrpApplication();
  await runJobs(member);

  await app.page.goto('/contracts/pension');
  await expect(app.page.getByText('Ondam Direct IRP').filter({ visible: true })).toHaveCount(1);
});
