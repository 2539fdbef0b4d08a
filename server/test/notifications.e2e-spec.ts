import { describe, expect, it } from 'vitest';
import {
  createApproval,
  createApprovedClaim,
  createPolicyholder,
  createReviewCase,
  postDecision,
} from './support/claims.js';
import { postIrpDecision, submitIrpApplication } from './support/irp.js';
import { addDevice, createMember, resetPin } from './support/members.js';
import { deliverLatestSms, listNotificationKinds, listNotifications } from './support/notifications.js';
import { createBorrower, postPayment } from './support/payments.js';
import { advanceClock, injectFault, runDueJobs } from './support/stack.js';
import { createSignedInStaff } from './support/staff.js';

async function getUnreadCount(member) {
  const { body } = await member.get('/notifications/unread-count').expect(200);
  return body.unreadCount;
}

describe('notifications', () => {
  it('has none after Join', async () => {
    expect(await listNotifications(await createMember())).toEqual([]);
  });

  it('reports a claim decision', async () => {
    const { member, claimId } = await createApprovedClaim();

    expect(await listNotifications(member)).toMatchObject([
      { kind: 'claim_approved', targetId: claimId, isRead: false },
    ]);
  });

  it('has no detail or amount in the SMS of a claim decision', async () => {
    const { member, claimId, reviewer } = await createReviewCase();

    await postDecision(reviewer, claimId, { ...createApproval(), message: '골절 진단을 확인했어요.' });

    expect(await deliverLatestSms(member)).toBe('[온담] 청구하신 건의 심사 결과가 나왔어요. 앱에서 확인해 주세요.');
  });

  it('reports an IRP decision', async () => {
    const member = await createPolicyholder();
    const id = await submitIrpApplication(member);

    await postIrpDecision(await createSignedInStaff(), id);

    expect(await listNotifications(member)).toMatchObject([{ kind: 'irp_approved', targetId: id }]);
  });

  it('reports a pending transaction when it settles', async () => {
    const member = await createBorrower();
    injectFault('PUT /core/transactions', 'lost_response', member.ci);
    const { body } = await postPayment(member);

    advanceClock(60);
    await runDueJobs();

    expect(await listNotifications(member)).toMatchObject([{ kind: 'transaction_done', targetId: body.id }]);
  });

  it('does not report a transaction that completed at once', async () => {
    const member = await createBorrower();
    await postPayment(member);

    advanceClock(60);
    await runDueJobs();

    expect(await listNotifications(member)).toEqual([]);
  });

  it('reports a new device', async () => {
    const member = await addDevice(await createMember());

    expect(await listNotificationKinds(member)).toEqual(['device_added']);
  });

  it('sends an SMS about a new device', async () => {
    const member = await addDevice(await createMember());

    expect(await deliverLatestSms(member)).toContain('새 기기에서 로그인했어요.');
  });

  it('reports a PIN reset', async () => {
    const member = await resetPin(await createMember());

    expect(await listNotifications(member)).toContainEqual(expect.objectContaining({ kind: 'pin_reset' }));
  });

  it('marks one as read', async () => {
    const member = await addDevice(await addDevice(await createMember()));
    const [notification] = await listNotifications(member);

    await member.post(`/notifications/${notification.id}/read`).expect(204);

    expect(await getUnreadCount(member)).toBe(1);
  });

  it('marks all as read', async () => {
    const member = await addDevice(await addDevice(await createMember()));

    await member.post('/notifications/read-all').expect(204);

    expect(await getUnreadCount(member)).toBe(0);
  });
});
