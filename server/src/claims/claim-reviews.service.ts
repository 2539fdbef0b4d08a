import { Injectable } from '@nestjs/common';
import Big from 'big.js';
import { DataSource, type EntityManager } from 'typeorm';
import { type Actor, AuditLogService } from '../audit-log/audit-log.service.js';
import { DomainError } from '../common/errors/domain-error.js';
import { ContractsService } from '../contracts/contracts.service.js';
import type { FileVariant } from '../files/dto/file.dto.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { assertVersion } from '../staff/review-queue.js';
import type { ClaimDocument } from './claim-document.entity.js';
import { ClaimDocumentsService } from './claim-documents.service.js';
import { ClaimPayoutsService } from './claim-payouts.service.js';
import { createStaffClaimFilter } from './claim-queue.service.js';
import { assertTransition } from './claim-state.js';
import type { Claim } from './claim.entity.js';
import { ClaimsService } from './claims.service.js';
import type { ClaimDecisionDto } from './dto/claim-review.dto.js';
import { listRemainingCoverage } from './remaining-coverage.js';

type ReviewAction = ClaimDecisionDto['decision'] | { type: 'in_review'; message?: undefined };
type Approval = Extract<ReviewAction, { type: 'approved' }>;

/** What reviewers do. Each action is written to the audit log. */
@Injectable()
export class ClaimReviewsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly auditLogService: AuditLogService,
    private readonly notificationsService: NotificationsService,
    private readonly contractsService: ContractsService,
    private readonly claimsService: ClaimsService,
    private readonly documentsService: ClaimDocumentsService,
    private readonly payoutsService: ClaimPayoutsService,
  ) {}

  async applyAction(reviewer: Actor, id: string, version: number, action: ReviewAction): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      const claim = await this.claimsService.lockClaim(manager, createStaffClaimFilter(id));
      assertVersion(claim.version, version);
      assertTransition(claim.state, action.type);
      if (action.type === 'approved') {
        await this.approveAmount(manager, claim, action);
      }

      claim.reviewerId = reviewer.id;
      await this.claimsService.changeState(manager, claim, {
        state: action.type,
        message: action.message,
        staffName: reviewer.name,
      });
      await this.auditLogService.recordAction(manager, reviewer, {
        action: `claim_${action.type}`,
        targetId: id,
        targetLabel: claim.claimNo ?? id,
        amountKrw: claim.approvedAmountKrw,
      });
      if (action.type !== 'in_review') {
        await this.notificationsService.notifyMember(manager, claim.userId, `claim_${action.type}`, id);
      }
    });
  }

  /** A thumbnail is too small to read, so only the original counts as a view. */
  async openDocument(
    reviewer: Actor,
    claimId: string,
    documentId: string,
    variant: FileVariant,
  ): Promise<ClaimDocument> {
    const document = await this.documentsService.getDocument(createStaffClaimFilter(claimId), documentId);
    if (document.submittedInVersion === null) {
      throw new DomainError('NOT_FOUND', `Document ${documentId} is not submitted`);
    }
    if (variant === 'original') {
      await this.auditLogService.recordAction(this.dataSource.manager, reviewer, {
        action: 'claim_document_viewed',
        targetId: documentId,
        targetLabel: document.claim.claimNo ?? claimId,
      });
    }
    return document;
  }

  private async approveAmount(
    manager: EntityManager,
    claim: Claim,
    { benefitName, amountKrw }: Approval,
  ): Promise<void> {
    // The lock stops approvals of two claims on one policy from both taking its last coverage.
    const contract = await this.contractsService.lockContract(manager, claim.contractId);
    const benefits = await listRemainingCoverage(manager, contract);
    const remainingKrw = benefits.find(({ name }) => name === benefitName)?.remainingKrw ?? '0';
    if (new Big(amountKrw).gt(remainingKrw)) {
      throw new DomainError(
        'AMOUNT_EXCEEDS_COVERAGE',
        `amountKrw ${amountKrw} exceeds remainingKrw ${remainingKrw} of benefitName ${benefitName}`,
      );
    }

    claim.benefitName = benefitName;
    claim.approvedAmountKrw = amountKrw;
    await this.payoutsService.startPayout(manager, claim, amountKrw);
  }
}
