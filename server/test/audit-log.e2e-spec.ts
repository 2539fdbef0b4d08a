import { describe, expect, it } from 'vitest';
import {
  createApproval,
  createDraft,
  createPolicyholder,
  postDecision,
  submitClaim,
  submitDocument,
} from './support/claims.js';
import { submitIrpApplication } from './support/irp.js';
import { database } from './support/stack.js';
import { createSignedInStaff } from './support/staff.js';

async function listEntries(admin, action: string) {
  const { body } = await admin.get('/staff/audit-log').expect(200);
  return body.items.filter((entry) => entry.action === action);
}

describe('audit log', () => {
  it('records a decision with its reviewer and amount', async () => {
    const staff = await createSignedInStaff(['reviewer', 'admin']);

    const { body } = await postDecision(staff, await submitClaim(await createPolicyholder()), createApproval('148500'));

    expect(await listEntries(staff, 'claim_approved')).toMatchObject([
      { staffName: '정하늘', targetLabel: body.claimNo, amountKrw: '148500' },
    ]);
  });

  it('records a document view', async () => {
    const staff = await createSignedInStaff(['reviewer', 'admin']);
    const member = await createPolicyholder();
    const claimId = await createDraft(member);
    const documentId = await submitDocument(member, claimId);

    await staff.get(`/staff/claims/${claimId}/documents/${documentId}`).expect(200);

    expect(await listEntries(staff, 'claim_document_viewed')).toHaveLength(1);
  });

  it('records a view of an ID photo', async () => {
    const staff = await createSignedInStaff(['reviewer', 'admin']);
    const id = await submitIrpApplication(await createPolicyholder());

    await staff.get(`/staff/irp/${id}/photo`).expect(200);

    expect(await listEntries(staff, 'irp_photo_viewed')).toHaveLength(1);
  });

  it.each(["UPDATE audit_entries SET staff_name = ''", 'DELETE FROM audit_entries', 'TRUNCATE audit_entries'])(
    'refuses %s',
    async (sql) => {
      await expect(database.query(sql)).rejects.toThrow('append-only');
    },
  );
});
