import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, IsNull } from 'typeorm';
import { DomainError } from '../common/errors/domain-error.js';
import { formatReferenceNumber } from '../common/reference-number.js';
import { ContractsService } from '../contracts/contracts.service.js';
import { FilesService } from '../files/files.service.js';
import { PaymentAccountsService } from '../payment-accounts/payment-accounts.service.js';
import { calculateDueDate } from '../staff/review-queue.js';
import { UsersService } from '../users/users.service.js';
import { ClaimDocument } from './claim-document.entity.js';
import { validateEligibility } from './claim-eligibility.js';
import { canTransition } from './claim-state.js';
import { Claim } from './claim.entity.js';
import { ClaimsService } from './claims.service.js';
import type { CreateClaimDto, UpdateClaimDto } from './dto/claim.dto.js';

/** Bounds the storage that one member's unsubmitted documents can take. */
const MAX_DRAFT_COUNT = 10;
const ELIGIBILITY_FIELDS = ['contractId', 'additionalContractIds', 'accidentDate', 'treatmentType'] as const;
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

  /** Returns the draft's id. A retry with the same `id` updates that draft. */
  createDraft(userId: string, { id, ...fields }: CreateClaimDto): Promise<string> {
    return this.dataSource.transaction(async (manager) => {
      await this.usersService.lockMember(manager, userId);
      if (id && (await manager.existsBy(Claim, { id }))) {
        await this.changeDraft(manager, userId, id, fields);
        return id;
      }
      if ((await manager.countBy(Claim, { userId, state: 'draft' })) >= MAX_DRAFT_COUNT) {
        throw new DomainError('DRAFT_LIMIT_REACHED', `userId ${userId} has ${MAX_DRAFT_COUNT} draft claims`);
      }
      const claim = manager.create(Claim, {
        additionalContractIds: [],
        ...fields,
        id,
        userId,
        state: 'draft',
        createdAt: new Date(),
        updatedAt: new Date(),
      });
      await this.validatePolicies(manager, claim);
      await this.validateAccount(manager, claim);
      await manager.save(claim);
      return claim.id;
    });
  }

  async updateDraft(userId: string, id: string, changes: UpdateClaimDto): Promise<void> {
    await this.dataSource.transaction((manager) => this.changeDraft(manager, userId, id, changes));
  }

  async deleteDraft(userId: string, id: string): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      await this.removeDraft(manager, await this.lockDraft(manager, userId, id));
    });
  }

  async deleteDrafts(manager: EntityManager, userId: string): Promise<void> {
    const drafts = await manager.find(Claim, {
      where: { userId, state: 'draft' },
      lock: { mode: 'for_no_key_update' },
    });
    for (const draft of drafts) {
      await this.removeDraft(manager, draft);
    }
  }

  /** A draft becomes one claim per selected policy. A resubmission concerns its own claim only. */
  async submitClaim(userId: string, id: string): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      await this.usersService.lockMember(manager, userId);
      const claim = await this.claimsService.lockClaim(manager, { id, userId });
      // A retry after a lost response.
      if (!canTransition(claim.state, 'submitted')) {
        return;
      }
      const documents = await this.claimsService.listDocuments(id, manager);
      validateCompleteness(claim, documents);
      if (claim.state === 'draft') {
        await this.submitDraft(manager, claim, documents);
      } else {
        await this.recordSubmission(manager, claim);
      }
    });
  }

  private async changeDraft(
    manager: EntityManager,
    userId: string,
    id: string,
    changes: UpdateClaimDto,
  ): Promise<void> {
    const draft = await this.lockDraft(manager, userId, id);
    const claim = manager.merge(Claim, draft, changes, { updatedAt: new Date() });
    // A policy that stopped being eligible must not block saving the description or the account.
    if (ELIGIBILITY_FIELDS.some((field) => field in changes)) {
      await this.validatePolicies(manager, claim);
    }
    await this.validateAccount(manager, claim);
    await manager.save(claim);
  }

  private async submitDraft(manager: EntityManager, draft: Claim, documents: ClaimDocument[]): Promise<void> {
    await this.validatePolicies(manager, draft);
    // After the first submission the account cannot be edited, and a removed one ends in a refused payout.
    if (draft.payoutAccountId) {
      await this.paymentAccountsService.getActiveAccount(draft.userId, draft.payoutAccountId, manager);
    }

    const siblingContractIds = draft.additionalContractIds;
    draft.additionalContractIds = [];
    draft.filingId = siblingContractIds.length > 0 ? draft.id : null;
    await this.recordSubmission(manager, draft);
    for (const contractId of siblingContractIds) {
      await this.recordSubmission(manager, await copyClaim(manager, draft, documents, contractId));
    }
  }

  private async recordSubmission(manager: EntityManager, claim: Claim): Promise<void> {
    claim.claimNo ??= formatReferenceNumber('C', claim.sequenceNumber);
    claim.dueDate = await calculateDueDate();
    await this.claimsService.changeState(manager, claim, { state: 'submitted' });
    await manager.update(
      ClaimDocument,
      { claimId: claim.id, submittedInVersion: IsNull() },
      { submittedInVersion: claim.version },
    );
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

  private async validatePolicies(manager: EntityManager, claim: Claim): Promise<void> {
    const contractIds = [claim.contractId, ...claim.additionalContractIds];
    if (new Set(contractIds).size < contractIds.length) {
      throw new DomainError('INVALID_REQUEST', 'contractId and additionalContractIds name a policy more than once');
    }
    for (const contractId of contractIds) {
      validateEligibility(await this.contractsService.getContract(claim.userId, contractId, manager), claim);
    }
  }

  private async validateAccount(manager: EntityManager, { userId, payoutAccountId }: Claim): Promise<void> {
    if (payoutAccountId) {
      await this.paymentAccountsService.getReferencedAccount(userId, payoutAccountId, manager);
    }
  }
}

/** Inserts a draft for the same accident on `contractId`, whose documents refer to the same files. */
async function copyClaim(
  manager: EntityManager,
  { userId, filingId, accidentDate, treatmentType, description, payoutAccountId }: Claim,
  documents: ClaimDocument[],
  contractId: string,
): Promise<Claim> {
  const claim = await manager.save(
    manager.create(Claim, {
      userId,
      contractId,
      filingId,
      accidentDate,
      treatmentType,
      description,
      payoutAccountId,
      state: 'draft',
      createdAt: new Date(),
      updatedAt: new Date(),
    }),
  );
  await manager.insert(
    ClaimDocument,
    documents.map(({ uploadId, fileId, fileName }) => ({ claimId: claim.id, uploadId, fileId, fileName })),
  );
  return claim;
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
