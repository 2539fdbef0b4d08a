import { randomUUID } from 'node:crypto';
import { getCurrentYear } from '../../app/src/lib/dates';
import { linkInstitutions } from '../../dev/testing/assets';
import { enrollCustomer, runJobs } from '../../dev/testing/backend';
import { closeDefaultAccount, decideClaim } from '../../dev/testing/claims';
import { createBillImage, createPdf } from '../../dev/testing/sampleDocuments';
import { addDocuments, addRequestedDocument, enterTreatment, fileClaim, startClaim } from '../support/claimJourneys';
import { matchTemplate, test } from '../support/screenshotTest';

test('claim steps', async ({ page, app, captureScreen }) => {
  test.slow();
  const { claims, common, documents } = app.text;
  await linkInstitutions(await app.signInNewMember('full'), ['INSU000002']);
  await page.goto('/claims');
  await captureScreen('claims-empty', claims.empty.title);
  await app.pressButton(claims.file);
  await enterTreatment(app, 'cancer', `${getCurrentYear() - 20}-01-01`);
  await captureScreen('claim-treatment-late', claims.pastClaimPeriod);
  await app.pressButton(common.next);
  await captureScreen('claim-policy-none-eligible', claims.policy.noneEligible);
  await app.pressButton(common.back);
  await enterTreatment(app, 'fracture_or_burn');
  await captureScreen('claim-treatment', claims.treatment.question);
  await app.pressButton(common.next);
  await captureScreen('claim-policy', claims.policy.uploadOnce);
  await app.pressButton(matchTemplate(claims.policy.next));
  await app.fillField(claims.fields.description, claims.accident.placeholder);
  await captureScreen('claim-accident', claims.accident.question);
  await app.pressButton(common.next);
  await addDocuments(app, documents.sources.files, [
    createBillImage('bill.png'),
    createBillImage('receipt.png'),
    createPdf(),
  ]);
  await captureScreen('claim-documents', claims.documents.question);
  await app.pressButton(documents.preview.replace('{{fileName}}', 'bill.png'));
  await captureScreen('claim-preview-photo', documents.zoomIn);
  await app.pressButton(documents.zoomIn);
  await captureScreen('claim-preview-zoomed', documents.zoomOut);
  await app.pressButton(common.close);
  await app.pressButton(documents.preview.replace('{{fileName}}', createPdf().name));
  await captureScreen('claim-preview-pdf', documents.openPdf);
  await app.pressButton(common.close);
  await app.pressButton(claims.documents.next);
  await page.getByRole('checkbox').click();
  await captureScreen('claim-review', claims.review.question);
  await app.pressButton(matchTemplate(claims.review.submitSeveral));
  await captureScreen('claims-filed', claims.filed.message);
  await page.getByRole('button', { name: /Whole Life|종신/ }).click();
  await app.getText(claims.siblingClaims).evaluate((element) => element.scrollIntoView());
  await captureScreen('claim-status-siblings', claims.siblingClaims);
});

test('claim uploads', async ({ page, context, app, captureScreen }) => {
  const { common, documents } = app.text;
  await app.signInNewMember('full');
  await startClaim(app);
  await page.route(/fileName=receipt/, (route) => route.abort());
  await page.route(/fileName=bill/, () => undefined);
  await app.chooseFiles(documents.sources.files, [
    { ...createPdf('empty.pdf'), buffer: Buffer.alloc(0) },
    createBillImage('receipt.png'),
    createBillImage('bill.png'),
  ]);
  await app.getText(matchTemplate(documents.uploading)).waitFor();
  await app.getText('bill.png').scrollIntoViewIfNeeded();
  await captureScreen('claim-uploads', common.retry);
  await context.setOffline(true);
  await app.getText(common.offline.formPaused).scrollIntoViewIfNeeded();
  await captureScreen('claim-offline', common.offline.formPaused);
});

test('claim draft with the camera denied', async ({ page, app, captureScreen }) => {
  const { claims, common, documents, permissions } = app.text;
  await app.signInNewMember('full');
  await page.goto('/?fakes=permissions-denied');
  await startClaim(app);
  await captureScreen('claim-documents-empty', claims.documents.question);
  await app.pressButton(documents.sources.camera);
  await app.getButton(permissions.openSettings).scrollIntoViewIfNeeded();
  await captureScreen('claim-camera-denied', permissions.camera.denied);
  await app.pressButton(common.draft.delete);
  await captureScreen('claim-delete', common.draft.deleteTitle);
  await app.pressButton(common.cancel);
  await app.pressButton(claims.documents.next);
  await captureScreen('claim-review-no-document', claims.review.needsDocument);
  await page.goto('/claims/new');
  await captureScreen('claim-treatment-with-draft', common.draft.continue);
});

test('claim from submission to payout', async ({ page, app, captureScreen }) => {
  test.slow();
  const { claims, notifications } = app.text;
  const customer = await app.signInNewMember('full');
  await fileClaim(app);
  await captureScreen('claim-status-submitted', claims.status.submitted.title);
  await decideClaim(customer, { decision: 'in_review' });
  await page.reload();
  await captureScreen('claim-status-in-review', claims.status.in_review.title);
  await decideClaim(customer, {
    decision: 'more_info',
    message: '진료비 세부내역서를 올려 주세요. 병원 원무과에서 받을 수 있어요.',
  });
  await page.goto('/');
  await captureScreen('home-document-request', app.text.actionItems.kinds.claim_documents.title);
  await app.getText(app.text.actionItems.kinds.claim_documents.title).click();
  await captureScreen('claim-status-more-info', claims.status.more_info.title);
  await app.pressButton(claims.addDocument);
  await captureScreen('claim-add-document', claims.request.question);
  await app.pressButton(claims.request.skip.action);
  await captureScreen('claim-skip-document', claims.request.skip.title);
  await addRequestedDocument(app);
  await decideClaim(customer, { decision: 'approved', amountKrw: '184000' });
  await page.reload();
  await captureScreen('claim-status-approved', claims.status.approved.title);
  await runJobs(customer);
  await captureScreen('claim-status-paid', claims.status.paid.title);
  await app.getText(claims.submittedDocuments).evaluate((element) => element.scrollIntoView());
  await captureScreen('claim-status-documents', claims.submittedDocuments);

  await fileClaim(app);
  await decideClaim(customer, { decision: 'rejected', message: '미용 목적의 치료는 보장하지 않아요.' });
  await page.reload();
  await captureScreen('claim-status-rejected', claims.status.rejected.title);
  await startClaim(app);
  await page.goto('/claims');
  await captureScreen('claims-list', claims.states.paid);
  await enrollCustomer(customer);
  await page.goto('/notifications');
  await captureScreen('notifications', notifications.kinds.claim_paid);
});

test('claim with a refused payout', async ({ page, app, captureScreen }) => {
  const { refusedPayout } = app.text.claims;
  const customer = await app.signInNewMember('full');
  await fileClaim(app);
  await decideClaim(customer, { decision: 'approved' });
  await closeDefaultAccount(customer);
  await runJobs(customer);
  await page.reload();
  await captureScreen('claim-payout-refused', refusedPayout.message);
  await app.pressButton(refusedPayout.action);
  await captureScreen('claim-payout-account', refusedPayout.submit);
});

test('claims and notifications without data', async ({ page, app, captureScreen }) => {
  const { claims, common, notifications } = app.text;
  await app.signInNewMember('empty');
  await page.goto('/claims/new');
  await captureScreen('claim-no-policy', claims.policy.none);
  await page.goto(`/claims/${randomUUID()}`);
  await captureScreen('claim-not-found', claims.notFound.title);
  await page.goto('/notifications');
  await captureScreen('notifications-empty', notifications.empty.title);
  await page.route('**/api/claims', (route) => route.abort());
  await page.goto('/claims');
  // Home loads behind this screen and requests the claims once more.
  await page.waitForLoadState('networkidle');
  await captureScreen('claims-error', common.loadFailed);
  await page.route('**/api/claims', () => undefined);
  await page.reload();
  await captureScreen('claims-loading', claims.title);
});

test('claim status and policies, loading, failed and offline', async ({ page, context, app, captureScreen }) => {
  const { claims, common } = app.text;
  await app.signInNewMember('full');
  await fileClaim(app);
  await context.setOffline(true);
  await captureScreen('claim-status-offline', common.offline.formPaused);
  await context.setOffline(false);

  await page.route('**/api/claims/*', () => undefined);
  await page.reload();
  await captureScreen('claim-status-loading', claims.title);
  await page.route('**/api/claims/*', (route) => route.fulfill({ status: 500, json: {} }));
  await page.reload();
  await captureScreen('claim-status-error', common.loadFailed);

  await page.goto('/claims/new');
  await enterTreatment(app, 'outpatient');
  await app.pressButton(common.next);
  await captureScreen('claim-policy-error', common.loadFailed);

  await page.goto('/claims');
  await app.getText(claims.states.submitted).waitFor();
  await context.setOffline(true);
  await captureScreen('claims-offline', common.offline.formPaused);
});

test('first claim without an account', async ({ app, captureScreen }) => {
  const { claims, documents } = app.text;
  await app.signInNewMember('insurance');
  await startClaim(app);
  await addDocuments(app, documents.sources.library, [createBillImage()]);
  await app.pressButton(claims.documents.next);
  await app.scrollToCenter(app.getText(claims.review.needsAccount.title));
  await captureScreen('claim-review-no-account', claims.review.needsAccount.title);
});
