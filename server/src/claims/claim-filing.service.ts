import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, IsNull } from 'typeorm';
import { DomainError } from '../common/errors/domain-error.js';
import { formatReferenceNumber } from '../common/reference-number.js';
import type { Contract } from '../contracts/contract.entity.js';
import { ContractsService } from '../contracts/contracts.service.js';
import { FilesService } from '../files/files.service.js';
import { PaymentAccountsService } from '../payment-accounts/payment-accounts.service.js';
import { calculateDueDate } from '../staff/review-queue.js';
import { UsersService } from '../users/users.service.js';
import { ClaimDocument } from './claim-document.entity.js';
import { isDateCovered, validateEligibility } from './claim-eligibility.js';
import { canTransition } from './claim-state.js';
import { Claim } from './claim.entity.js';
import { ClaimsService } from './claims.service.js';
import type { CreateClaimDto, UpdateClaimDto } from './dto/claim.dto.js';

/** Bounds the storage that one member's unsubmitted documents can take. */
const MAX_DRAFT_COUNT = 10;
const REQUIRED_FIELDS = ['accidentDate', 'treatmentType', 'description', 'payoutAccountId'] as const;

/** The member's side of a claim: its draft and its submissions. */
@Injectable()
export class ClaimFilingService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly usersService: UsersService,
    private readonly filesService: FilesService,
    private readonly contractsService: ContractsService,
    private readonly paymentAccountsService: PaymentAccountsService,
    private readonly claimsService: ClaimsService,
  ) {}

  /** Returns the draft's id. */
  createDraft(userId: string, fields: CreateClaimDto): Promise<string> {
    return this.dataSource.transaction(async (manager) => {
      await this.usersService.lockMember(manager, userId);
      if ((await manager.countBy(Claim, { userId, state: 'draft' })) >= MAX_DRAFT_COUNT) {
        throw new DomainError('DRAFT_LIMIT_REACHED', `userId ${userId} has ${MAX_DRAFT_COUNT} draft claims`);
      }
      const claim = manager.create(Claim, {
        ...fields,
        userId,
        state: 'draft',
        createdAt: new Date(),
        updatedAt: new Date(),
      });
      await this.validateFields(
        manager,
        claim,
        await this.contractsService.getContract(userId, claim.contractId, manager),
      );
      await manager.save(claim);
      return claim.id;
    });
  }

  async updateDraft(userId: string, id: string, changes: UpdateClaimDto): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      const claim = manager.merge(Claim, await this.lockDraft(manager, userId, id), changes, { updatedAt: new Date() });
      const policy = await this.contractsService.getContract(userId, claim.contractId, manager);
      // A saved date that the new policy does not cover is asked again, so that it cannot block the change of policy.
      if (
        changes.contractId &&
        !changes.accidentDate &&
        claim.accidentDate &&
        !isDateCovered(policy, claim.accidentDate)
      ) {
        claim.accidentDate = null;
      }
      await this.validateFields(manager, claim, policy);
      await manager.save(claim);
    });
  }

  async deleteDraft(userId: string, id: string): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      await this.removeDraft(manager, await this.lockDraft(manager, userId, id));
    });
  }

  async deleteDrafts(manager: EntityManager, userId: string): Promise<void> {
    for (const draft of await manager.find(Claim, {
      where: { userId, state: 'draft' },
      lock: { mode: 'for_no_key_update' },
    })) {
      await this.removeDraft(manager, draft);
    }
  }

  async submitClaim(userId: string, id: string): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      await this.usersService.lockMember(manager, userId);
      const claim = await this.claimsService.lockClaim(manager, { id, userId });
      // A retry after a lost response.
      if (!canTransition(claim.state, 'submitted')) {
        return;
      }
      validateEligibility(
        await this.contractsService.getContract(userId, claim.contractId, manager),
        claim.accidentDate,
      );
      validateCompleteness(claim, await this.claimsService.listDocuments(id, manager));
      // After the first submission the account cannot be edited, and a removed one ends in a refused payout.
      if (claim.state === 'draft' && claim.payoutAccountId) {
        await this.paymentAccountsService.getActiveAccount(userId, claim.payoutAccountId, manager);
      }

      claim.claimNo ??= formatReferenceNumber('C', claim.sequenceNumber);
      claim.dueDate = await calculateDueDate();
      await this.claimsService.changeState(manager, claim, { state: 'submitted' });
      await manager.update(
        ClaimDocument,
        { claimId: id, submittedInVersion: IsNull() },
        { submittedInVersion: claim.version },
      );
    });
  }

  private async removeDraft(manager: EntityManager, { id }: Claim): Promise<void> {
    const documents = await this.claimsService.listDocuments(id, manager);
    await this.filesService.deleteFiles(
      manager,
      documents.map(({ fileId }) => fileId),
    );
    await manager.delete(Claim, { id });
  }

  private async lockDraft(manager: EntityManager, userId: string, id: string): Promise<Claim> {
    const claim = await this.claimsService.lockClaim(manager, { id, userId });
    if (claim.state !== 'draft') {
      throw new DomainError('STATE_CONFLICT', `Claim ${id} has state ${claim.state}, not draft`);
    }
    return claim;
  }

  private async validateFields(
    manager: EntityManager,
    { userId, accidentDate = null, payoutAccountId }: Claim,
    policy: Contract,
  ): Promise<void> {
    validateEligibility(policy, accidentDate);
    if (payoutAccountId) {
      await this.paymentAccountsService.getReferencedAccount(userId, payoutAccountId, manager);
    }
  }
}

function validateCompleteness(claim: Claim, documents: ClaimDocument[]): void {
  const missingFields = REQUIRED_FIELDS.filter((field) => !claim[field]);
  if (missingFields.length > 0) {
    throw new DomainError('CLAIM_INCOMPLETE', `Claim ${claim.id} lacks ${missingFields.join(', ')}`);
  }
  if (documents.length === 0) {
    throw new DomainError('DOCUMENT_REQUIRED', `Claim ${claim.id} has no document`);
  }
}
