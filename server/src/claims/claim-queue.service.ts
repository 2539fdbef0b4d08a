import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { In, IsNull, Not, Repository } from 'typeorm';
import { fetchPage } from '../common/pagination.js';
import { addJoinedTextSearch } from '../database/text-search.js';
import type { QueueSummaryDto } from '../staff/dto/review.dto.js';
import { countQueue, summarizeQueue } from '../staff/review-queue.js';
import { UsersService } from '../users/users.service.js';
import { ClaimDocument } from './claim-document.entity.js';
import { CLAIM_STATES, type ClaimState, OPEN_CLAIM_STATES } from './claim-state.js';
import { Claim } from './claim.entity.js';
import { type ClaimFilter, ClaimsService, mapToClaimDto } from './claims.service.js';
import type { ClaimQueuePageDto, ClaimQueueQueryDto, ClaimReviewDto } from './dto/claim-review.dto.js';
import { mapToClaimDocumentDto, mapToClaimSummary } from './dto/claim.dto.js';
import { listRemainingCoverage } from './remaining-coverage.js';
import { listTreatmentBenefits } from './treatment-benefits.js';

const EARLIER_CLAIM_COUNT = 20;
const CLOSED_CLAIM_STATES: ClaimState[] = ['approved', 'paid', 'rejected'];

/** Staff never see a draft. */
export function createStaffClaimFilter(id: string): ClaimFilter {
  return { id, state: Not('draft') };
}

/** What reviewers read. */
@Injectable()
export class ClaimQueueService {
  constructor(
    @InjectRepository(Claim) private readonly claims: Repository<Claim>,
    private readonly usersService: UsersService,
    private readonly claimsService: ClaimsService,
  ) {}

  /** Open claims come earliest due first; other lists come latest first. */
  async listClaims(
    reviewerId: string,
    { state, search, treatmentType, assignee, cursor }: ClaimQueueQueryDto,
  ): Promise<ClaimQueuePageDto> {
    const states = expandStateFilter(state);
    const query = this.claims
      .createQueryBuilder('claim')
      .innerJoinAndSelect('claim.contract', 'contract')
      .innerJoinAndSelect('claim.user', 'member')
      .leftJoinAndSelect('claim.reviewer', 'reviewer')
      .where({ state: In(states), ...(treatmentType && { treatmentType }), ...(assignee && { reviewerId }) });
    await addJoinedTextSearch(query, ['claim.claimNo', 'contract.contractNo', 'member.name'], search);
    const { items, nextCursor } = await fetchPage(query, {
      sortProperties: ['dueDate', 'sequenceNumber'],
      direction: states.every((listedState) => OPEN_CLAIM_STATES.includes(listedState)) ? 'ASC' : 'DESC',
      cursor,
      mapRow: (claim) => ({
        ...mapToClaimSummary(claim),
        memberName: claim.user.name,
        reviewerId: claim.reviewerId,
        reviewerName: claim.reviewer?.name ?? null,
      }),
    });

    const documentCounts = await this.countSubmittedDocuments(items.map(({ id }) => id));
    return { items: items.map((item) => ({ ...item, documentCount: documentCounts.get(item.id) ?? 0 })), nextCursor };
  }

  async summarizeClaims(reviewerId: string): Promise<QueueSummaryDto> {
    const openClaims = this.claims.createQueryBuilder('claim').where({ state: In(OPEN_CLAIM_STATES) });
    const summary = await summarizeQueue(openClaims);
    return { ...summary, assignedCount: await countQueue(openClaims.clone().andWhere({ reviewerId })) };
  }

  async describeClaim(id: string): Promise<ClaimReviewDto> {
    const claim = await this.claimsService.getClaim(createStaffClaimFilter(id));
    const [member, allDocuments, events, benefits, otherClaims, siblingClaims, settledDocuments] = await Promise.all([
      this.usersService.getUser(claim.userId),
      this.claimsService.listDocuments(id),
      this.claimsService.listEvents(id),
      listRemainingCoverage(this.claims.manager, claim.contract),
      this.listOtherClaims(claim),
      this.claimsService.listSiblingClaims(claim),
      this.listSettledDocuments(claim),
    ]);

    const documents = allDocuments.filter(({ submittedInVersion }) => submittedInVersion !== null);
    const [, ...resubmissions] = events.filter(({ state }) => state === 'submitted');
    const earlierClaims = otherClaims.filter(({ filingId }) => filingId === null || filingId !== claim.filingId);
    const [suggestedBenefit] = claim.treatmentType ? listTreatmentBenefits(benefits, claim.treatmentType) : [];
    return {
      ...mapToClaimDto(claim, { documents, events, siblingClaims }),
      version: claim.version,
      reviewerId: claim.reviewerId,
      reviewerName: claim.reviewer?.name ?? null,
      member,
      policy: claim.contract,
      benefits,
      suggestedBenefitName: suggestedBenefit?.name ?? null,
      earlierClaims: earlierClaims.map(mapToClaimSummary),
      events: events.map((event) => ({ ...event, at: event.at.toISOString() })),
      documents: documents.map((document) => ({
        ...mapToClaimDocumentDto(document),
        isNew: document.submittedInVersion === resubmissions.at(-1)?.version,
        duplicateOfClaimNo:
          settledDocuments.find(({ file }) => file.contentHash === document.file.contentHash)?.claim.claimNo ?? null,
      })),
    };
  }

  /** Keyed by claim id. */
  private async countSubmittedDocuments(claimIds: string[]): Promise<Map<string, number>> {
    const rows = await this.claims.manager
      .createQueryBuilder(ClaimDocument, 'document')
      .select('document.claimId', 'claimId')
      .addSelect('count(*)::integer', 'documentCount')
      .where({ claimId: In(claimIds), submittedInVersion: Not(IsNull()) })
      .groupBy('document.claimId')
      .getRawMany<{ claimId: string; documentCount: number }>();
    return new Map(rows.map(({ claimId, documentCount }) => [claimId, documentCount]));
  }

  private listOtherClaims({ id, userId }: Claim): Promise<Claim[]> {
    return this.claims.find({
      where: { userId, id: Not(id), state: Not('draft') },
      relations: { contract: true },
      order: { createdAt: 'DESC' },
      take: EARLIER_CLAIM_COUNT,
    });
  }

  /** The documents of the policy's other claims that are paid or about to be. */
  private listSettledDocuments({ id, contractId }: Claim): Promise<ClaimDocument[]> {
    return this.claims.manager.find(ClaimDocument, {
      where: { claim: { contractId, id: Not(id), state: In(['approved', 'paid']) } },
      relations: { claim: true, file: true },
    });
  }
}

function expandStateFilter(filter: ClaimQueueQueryDto['state']): ClaimState[] {
  if (filter === 'all') {
    return CLAIM_STATES.filter((state) => state !== 'draft');
  }
  if (filter === 'closed') {
    return CLOSED_CLAIM_STATES;
  }
  return filter === 'open' ? OPEN_CLAIM_STATES : [filter];
}
