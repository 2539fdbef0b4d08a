import { setYearlyContribution } from '../../dev/testing/assets';
import { createCustomer, runJobs } from '../../dev/testing/backend';
import { decideIrpApplication } from '../../dev/testing/claims';
import { createIdCardImage } from '../../dev/testing/sampleDocuments';
import { applyForIrp } from '../support/claimJourneys';
import { matchTemplate, test } from '../support/screenshotTest';

test('IRP steps', async ({ page, app, captureScreen }) => {
  const { common, documents, irp, payments, taxCredit } = app.text;
  await app.signInNewMember('full');
  await page.goto('/irp');
  await captureScreen('irp-introduction', irp.introduction.title);
  await app.scrollToCenter(app.getText(taxCredit.salary));
  await captureScreen('irp-tax-credit', taxCredit.salary);
  await app.pressButton(irp.start);
  await app.fillField(irp.fields.employer, '한울상사');
  await captureScreen('irp-employer', irp.employer.question);
  await app.pressButton(common.next);
  await app.fillField(payments.amount.label, '2000000');
  await captureScreen('irp-over-limit', matchTemplate(irp.contribution.overLimit));
  await app.fillField(payments.amount.label, '300000');
  await captureScreen('irp-contribution', matchTemplate(taxCredit.preview.monthly));
  await app.pressButton(common.next);
  await captureScreen('irp-account', irp.account.question);
  await app.pressButton(common.next);
  await captureScreen('irp-photo-empty', irp.photo.guide);
  await app.chooseFiles(documents.sources.camera, [createIdCardImage()]);
  await page.locator('img[src^="data:image"]').waitFor();
  await captureScreen('irp-photo', irp.photo.question);
  await app.pressButton(common.draft.save);
  await captureScreen('irp-status-draft', irp.status.draft.title);
});

test('approved IRP application', async ({ page, app, captureScreen }) => {
  const { status } = app.text.irp;
  const customer = await app.signInNewMember('loan');
  await applyForIrp(app);
  await captureScreen('irp-status-submitted', status.submitted.title);
  await decideIrpApplication(customer, { decision: 'approved' });
  await page.reload();
  await captureScreen('irp-status-approved', status.approved.title);
  await runJobs(customer);
  await captureScreen('irp-status-opened', status.opened.title);
});

test('rejected IRP application', async ({ page, app, captureScreen }) => {
  const customer = await app.signInNewMember('loan');
  await applyForIrp(app);
  await decideIrpApplication(customer, { decision: 'rejected', message: '신분증 사진이 흐려요. 다시 찍어 주세요.' });
  await page.reload();
  await captureScreen('irp-status-rejected', app.text.irp.status.rejected.title);
});

test('IRP loading, failed and offline', async ({ page, context, app, captureScreen }) => {
  const { common, irp } = app.text;
  await app.signInNewMember('loan');
  await page.route('**/api/irp', () => undefined);
  await page.goto('/irp');
  await captureScreen('irp-loading', irp.title);

  await page.route('**/api/irp', (route) => route.abort());
  await page.reload();
  await captureScreen('irp-error', common.loadFailed);

  await page.unroute('**/api/irp');
  await page.reload();
  await app.getText(irp.introduction.title).waitFor();
  await context.setOffline(true);
  await captureScreen('irp-offline', common.offline.formPaused);
});

test('IRP at the yearly limit', async ({ page, app, captureScreen }) => {
  const customer = await createCustomer('full');
  await setYearlyContribution(customer, '18000000');
  await app.signInCustomer(customer);
  await page.goto('/irp');
  await captureScreen('irp-limit-reached', app.text.irp.limitReached);
});
