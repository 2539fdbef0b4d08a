import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Any, type EntityManager, type FindOptionsWhere, In, Not, Repository } from 'typeorm';
import { DomainError } from '../common/errors/domain-error.js';
import { fetchPage } from '../common/pagination.js';
import { createRowLoader } from '../database/row-loader.js';
import { ClaimDocument } from './claim-document.entity.js';
import { isPastClaimPeriod } from './claim-eligibility.js';
import { ClaimEvent } from './claim-event.entity.js';
import { assertTransition, canTransition } from './claim-state.js';
import { Claim } from './claim.entity.js';
import { type ClaimDto, type ClaimPageDto, mapToClaimDocumentDto, mapToClaimSummary } from './dto/claim.dto.js';
import { CHECKLISTS } from './treatment-types.js';

const MAX_DOCUMENTS_PER_SUBMISSION = 10;

/** A member's filter has the owner as well as the id. */
export type ClaimFilter = FindOptionsWhere<Claim> & { id: string };

type StateChange = Pick<ClaimEvent, 'state'> & Partial<Pick<ClaimEvent, 'message' | 'staffName'>>;

interface ClaimRecords {
  documents: ClaimDocument[];
  events: ClaimEvent[];
  siblingClaims: Claim[];
}

export function countRemainingDocuments({ state }: Claim, documents: ClaimDocument[]): number {
  const unsubmittedDocuments = documents.filter(({ submittedInVersion }) => submittedInVersion === null);
  return canTransition(state, 'submitted') ? MAX_DOCUMENTS_PER_SUBMISSION - unsubmittedDocuments.length : 0;
}

/** Reads claims and records their state changes. */
@Injectable()
export class ClaimsService {
  private readonly loadDocuments = createRowLoader(
    (claimIds) => findDocuments(this.claims.manager, claimIds),
    ({ claimId }) => claimId,
  );
  private readonly loadEvents = createRowLoader(
    (claimIds) =>
      this.claims.manager.find(ClaimEvent, { where: { claimId: Any(claimIds) }, order: { version: 'ASC' } }),
    ({ claimId }) => claimId,
  );

  constructor(@InjectRepository(Claim) private readonly claims: Repository<Claim>) {}

  listClaims(userId: string, cursor: string | undefined): Promise<ClaimPageDto> {
    const query = this.claims
      .createQueryBuilder('claim')
      .innerJoinAndSelect('claim.contract', 'contract')
      .where({ userId });
    return fetchPage(query, {
      sortProperties: ['sequenceNumber'],
      direction: 'DESC',
      cursor,
      mapRow: mapToClaimSummary,
    });
  }

  async getClaim(where: ClaimFilter): Promise<Claim> {
    const [claim] = await this.claims.find({
      where,
      relations: { contract: true, payoutAccount: true, reviewer: true },
    });
    if (!claim) {
      throw createNotFoundError(where.id);
    }
    return claim;
  }

  /** Every change to a claim or its documents holds this lock. */
  async lockClaim(manager: EntityManager, where: ClaimFilter): Promise<Claim> {
    const claim = await manager.findOne(Claim, { where, lock: { mode: 'for_no_key_update' } });
    if (!claim) {
      throw createNotFoundError(where.id);
    }
    return claim;
  }

  /** Pass `manager` inside a database transaction. */
  listDocuments(claimId: string, manager?: EntityManager): Promise<ClaimDocument[]> {
    return manager ? findDocuments(manager, [claimId]) : this.loadDocuments(claimId);
  }

  listEvents(claimId: string): Promise<ClaimEvent[]> {
    return this.loadEvents(claimId);
  }

  async listSiblingClaims({ id, userId, filingId }: Claim): Promise<Claim[]> {
    if (filingId === null) {
      return [];
    }
    return this.claims.find({
      where: { userId, filingId, id: Not(id) },
      relations: { contract: true },
      order: { sequenceNumber: 'ASC' },
    });
  }

  async describeClaim(userId: string, id: string): Promise<ClaimDto> {
    const claim = await this.getClaim({ id, userId });
    const [documents, events, siblingClaims] = await Promise.all([
      this.listDocuments(id),
      this.listEvents(id),
      this.listSiblingClaims(claim),
    ]);
    return mapToClaimDto(claim, { documents, events, siblingClaims });
  }

  /** Saves the locked `claim`, with any fields that the caller has set, in its new state. */
  async changeState(manager: EntityManager, claim: Claim, change: StateChange): Promise<void> {
    assertTransition(claim.state, change.state);
    claim.state = change.state;
    claim.version += 1;
    claim.updatedAt = new Date();
    await manager.save(claim);
    await manager.insert(ClaimEvent, { ...change, claimId: claim.id, version: claim.version, at: claim.updatedAt });
  }

  /** Submitted, and neither rejected nor paid. */
  hasUnfinishedClaim(manager: EntityManager, userId: string): Promise<boolean> {
    return manager.existsBy(Claim, { userId, state: In(['submitted', 'in_review', 'more_info', 'approved']) });
  }
}

export function mapToClaimDto(claim: Claim, { documents, events, siblingClaims }: ClaimRecords): ClaimDto {
  const { description, payoutAccountId, payoutAccount, accidentDate, treatmentType } = claim;
  return {
    ...mapToClaimSummary(claim),
    description,
    payoutAccountId,
    payoutAccount,
    isPastClaimPeriod: accidentDate !== null && isPastClaimPeriod(accidentDate),
    checklist: treatmentType ? CHECKLISTS[treatmentType] : [],
    documents: documents.map(mapToClaimDocumentDto),
    remainingDocumentCount: countRemainingDocuments(claim, documents),
    events: events.map((event) => ({ ...event, at: event.at.toISOString() })),
    siblingClaims: siblingClaims.map(mapToClaimSummary),
  };
}

function findDocuments(manager: EntityManager, claimIds: string[]): Promise<ClaimDocument[]> {
  return manager.find(ClaimDocument, {
    where: { claimId: Any(claimIds) },
    relations: { file: true },
    order: { sequenceNumber: 'ASC' },
  });
}

function createNotFoundError(id: string): DomainError {
  return new DomainError('NOT_FOUND', `Claim ${id} not found`);
}
