import { randomUUID } from 'node:crypto';
import type { INestApplicationContext } from '@nestjs/common';
import { DataSource, In } from 'typeorm';
import { z } from 'zod';
import { Claim } from '../../src/claims/claim.entity.js';
import { ClaimReviewsService } from '../../src/claims/claim-reviews.service.js';
import { type ClaimState, OPEN_CLAIM_STATES } from '../../src/claims/claim-state.js';
import { createTotpUri } from '../../src/common/crypto/totp.js';
import { STAFF_ROLES, type StaffRole } from '../../src/common/staff-roles.js';
import { IrpApplication } from '../../src/irp/irp-application.entity.js';
import { IrpReviewsService } from '../../src/irp/irp-reviews.service.js';
import type { StaffAccount } from '../../src/staff/staff-account.entity.js';
import type { FakeServer } from '../fake-server/create-fake-server.js';
import { submitSampleClaim, submitSampleDocuments, submitSampleIrpApplication } from '../fixtures/sample-filings.js';
import { STAFF_PASSWORD, STAFF_TOTP_SECRET } from '../fixtures/staff-logins.js';
import { createTestStaff } from '../fixtures/test-accounts.js';
import { getUserId } from './member-lookup.js';

const staffSchema = z.object({ roles: z.array(z.enum(STAFF_ROLES)) });
const claimSchema = z.object({
  description: z.string().optional(),
  fileNames: z.array(z.string()).optional(),
  usesAllPolicies: z.boolean().optional(),
});
const documentSchema = z.object({ fileName: z.string() });
const irpDecisionSchema = z.object({ decision: z.enum(['approved', 'rejected']), message: z.string().default('') });
const claimDecisionSchema = irpDecisionSchema.extend({
  decision: z.enum(['in_review', 'more_info', 'approved', 'rejected']),
  amountKrw: z.string().default('148500'),
});

/** Lets a test in another process act as the other party: the member for the console, the reviewer for the app. */
export function addReviewControlRoutes({ server }: FakeServer, getApp: () => INestApplicationContext): void {
  function createStaff(name: string, roles: StaffRole[]): Promise<StaffAccount> {
    return createTestStaff(getApp(), { email: `staff-${randomUUID().slice(0, 8)}@ondam.example`, name, roles });
  }

  async function getNewestClaim(body: unknown, states: ClaimState[]): Promise<Claim> {
    const where = { userId: await getUserId(getApp(), body), state: In(states) };
    return getApp()
      .get(DataSource)
      .manager.findOneOrFail(Claim, { where, relations: { contract: true }, order: { sequenceNumber: 'DESC' } });
  }

  server.post('/test/staff', async ({ body }) => {
    const { email } = await createStaff('정하늘', staffSchema.parse(body).roles);
    return { email, password: STAFF_PASSWORD, totpUri: createTotpUri(STAFF_TOTP_SECRET, email) };
  });

  server.post('/test/claims', async ({ body }) => {
    const id = await submitSampleClaim(getApp(), await getUserId(getApp(), body), claimSchema.parse(body));
    const { claimNo } = await getApp().get(DataSource).manager.findOneByOrFail(Claim, { id });
    return { id, claimNo };
  });

  server.post('/test/claim-documents', async ({ body }) => {
    await submitSampleDocuments(getApp(), await getNewestClaim(body, ['more_info']), [
      documentSchema.parse(body).fileName,
    ]);
    return {};
  });

  server.post('/test/claim-decisions', async ({ body }) => {
    const { decision: type, message, amountKrw } = claimDecisionSchema.parse(body);
    const claim = await getNewestClaim(body, OPEN_CLAIM_STATES);
    const reviewsService = getApp().get(ClaimReviewsService);
    const reviewer = await createStaff('한지민', ['reviewer']);
    if (claim.state === 'submitted') {
      await reviewsService.applyAction(reviewer, claim.id, claim.version, { type: 'in_review' });
    }

    const { id, version, contract } = await getNewestClaim(body, ['in_review']);
    if (type === 'approved') {
      const benefitName = contract.benefits[0]?.name ?? '';
      await reviewsService.applyAction(reviewer, id, version, {
        type,
        benefitName,
        amountKrw,
        message: message || undefined,
      });
    } else if (type !== 'in_review') {
      await reviewsService.applyAction(reviewer, id, version, { type, message });
    }
    return {};
  });

  server.post('/test/irp', async ({ body }) => {
    const id = await submitSampleIrpApplication(getApp(), await getUserId(getApp(), body));
    const { applicationNo } = await getApp().get(DataSource).manager.findOneByOrFail(IrpApplication, { id });
    return { id, applicationNo };
  });

  server.post('/test/irp-decisions', async ({ body }) => {
    const { decision: type, message } = irpDecisionSchema.parse(body);
    const { id, version } = await getApp()
      .get(DataSource)
      .manager.findOneByOrFail(IrpApplication, { userId: await getUserId(getApp(), body), state: 'submitted' });
    await getApp()
      .get(IrpReviewsService)
      .decideApplication(await createStaff('한지민', ['reviewer']), id, { version, decision: { type, message } });
    return {};
  });
}
