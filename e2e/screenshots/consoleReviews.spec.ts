import { randomUUID } from 'node:crypto';
import { runJobs } from '../../dev/testing/backend';
import { decideClaim } from '../../dev/testing/claims';
import { enqueueClaim, enqueueIrpApplication, resubmitClaim } from '../../dev/testing/staff';
import { test } from '../support/consoleScreenshotTest';
import { matchTemplate } from '../support/screenshotTest';

const REQUEST_MESSAGE = '질병 코드가 적힌 진단서를 보내 주세요.';
const TWO_WEEKS_MS = 14 * 86_400_000;

test('claim review', async ({ page, staff, captureScreen }) => {
  const { claims, common, queue, review, shortcuts } = staff.text;
  const { id, member } = await enqueueClaim({ fileNames: ['진료비 영수증.jpg', '세부내역서.jpg'] });
  for (let index = 0; index < 4; index++) {
    await enqueueClaim();
  }
  await staff.signInNewStaff(['reviewer', 'admin']);
  await captureScreen('claim-1-queue', staff.getClaimRows().first());
  await page.keyboard.press('Shift+Slash');
  await captureScreen('claim-2-shortcuts', shortcuts.title);
  await page.goto(`/console/claims/${id}`);
  await captureScreen('claim-3-submitted', review.startReview);
  await staff.requestInformation(REQUEST_MESSAGE);
  await captureScreen('claim-4-next', staff.getText(matchTemplate(review.decided.more_info)));

  await page.goto('/console/claims');
  await staff.getField(common.status).click();
  const waitingOption = page.getByRole('option', { name: review.states.more_info });
  await captureScreen('claim-4-status-filter', waitingOption);
  await waitingOption.click();
  await captureScreen('claim-4-waiting', staff.getClaimRows().getByText(queue.waiting).first());

  await resubmitClaim(member, '진단서 (1).pdf');
  await page.goto(`/console/claims/${id}`);
  await captureScreen('claim-5-resubmitted', 'HANBIT ORTHOPEDIC CLINIC');
  await staff.startReview();
  await captureScreen('claim-5-in-review', review.approve);
  await staff.submitAmount('90000000');
  await captureScreen('claim-6-amount-error', staff.getText(matchTemplate(claims.amount.problems.overLimit)));
  await staff.submitAmount('148500');
  await captureScreen('claim-7-confirm', claims.approval.title);
  await staff.pressButton(common.cancel);
  await staff.pressButton(review.reject);
  await staff.pressButton(review.message.rejected.submit);
  await captureScreen('claim-8-reject', review.message.rejected.required);
  await staff.getField(review.message.rejected.label).fill('미용 목적의 치료는 보장하지 않아요.');
  await staff.pressButton(review.message.rejected.submit);
  await captureScreen('claim-9-confirm-rejection', review.rejection.title);
});

test('claim filed on two policies', async ({ staff, captureScreen }) => {
  const { id } = await enqueueClaim({ usesAllPolicies: true });
  await staff.signInNewReviewer(`claims/${id}`);
  await captureScreen('claim-siblings', staff.text.claims.siblingClaims);
});

test('claim conflicts and warnings', async ({ page, context, staff, captureScreen }) => {
  const { auth, claims, errors, review } = staff.text;
  const { id, member } = await enqueueClaim();
  await staff.signInNewReviewer(`claims/${id}`);
  await staff.startReview();
  await staff.pressButton(review.requestInformation);
  await staff.getField(review.message.more_info.label).fill(REQUEST_MESSAGE);
  await captureScreen('review-1-request', review.message.more_info.submit);
  await decideClaim(member, { decision: 'approved' });
  await staff.pressButton(review.message.more_info.submit);
  await captureScreen('review-2-conflict', errors.VERSION_CONFLICT);
  await runJobs(member);
  await page.goto(`/console/claims/${id}?view=closed`);
  await captureScreen('review-3-paid', claims.outcomes.paid);

  const duplicate = await enqueueClaim({ fileNames: ['진료비 영수증.jpg', '처방전.jpg'] }, member);
  await decideClaim(member, { decision: 'in_review' });
  await page.goto(`/console/claims/${duplicate.id}`);
  await captureScreen('review-4-duplicate', claims.warnings.duplicate);
  await page.keyboard.type('=r');
  await captureScreen('review-5-rotated', '150%');
  await context.clearCookies();
  await page.keyboard.press(']');
  await captureScreen('review-6-session-expired', auth.expired.title);
});

test('queue states', async ({ page, staff, captureScreen }) => {
  const { common, queue, review } = staff.text;
  const { id, member } = await enqueueClaim();
  await staff.signInNewReviewer('claims?view=mine');
  await captureScreen('queue-1-empty', queue.empty.title);
  await page.goto(`/console/claims/${id}?search=${member.name}`);
  await captureScreen('queue-1-search', review.startReview);
  await page.goto(`/console/claims/${randomUUID()}?search=C-000000`);
  await captureScreen('queue-2-not-found', review.notFound.title);
  await page.clock.setSystemTime(Date.now() + TWO_WEEKS_MS);
  await page.route('**/documents/*', (route) => route.abort());
  await page.goto(`/console/claims/${id}`);
  await captureScreen('queue-3-overdue-document-error', common.loadFailed);
  await page.route(/api\/staff\/claims/, (route) => route.abort());
  await page.reload();
  await captureScreen('queue-4-error', common.loadFailed);
  await page.route(/api\/staff\/claims/, () => undefined);
  await page.reload();
  await captureScreen('queue-5-loading', page.getByRole('region').getByRole('progressbar').last());
});

test('IRP review', async ({ page, staff, captureScreen }) => {
  const { common, irp, review } = staff.text;
  const { id, applicationNo } = await enqueueIrpApplication();
  await enqueueIrpApplication();
  await staff.signInNewReviewer(`irp/${id}`);
  await captureScreen('irp-1-review', page.getByRole('img', { name: irp.idPhoto }));
  await staff.pressButton(review.approve);
  await captureScreen('irp-2-confirm', irp.approval.title);
  await staff.pressButton(common.cancel);
  await staff.rejectOpenItem('신분증 사진이 흐려서 확인할 수 없어요.');
  await staff.openIrpApplication(applicationNo);
  await captureScreen('irp-3-rejected', irp.outcomes.rejected);
});
