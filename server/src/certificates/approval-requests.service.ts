import { Inject, Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type EntityManager, MoreThan, Repository } from 'typeorm';
import { CryptoService } from '../common/crypto/crypto.service.js';
import { generateToken, hashToken } from '../common/crypto/opaque-token.js';
import { getInstantAfter, SECONDS_PER_DAY } from '../common/dates.js';
import { DomainError } from '../common/errors/domain-error.js';
import { CONFIG, type Config } from '../config/config.js';
import {
  type CertificateProvider,
  CertificateProviderGateway,
} from '../gateways/certificate-provider/certificate-provider.gateway.js';
import type { PersonalDetails } from '../gateways/identity/identity.gateway.js';
import { RateLimitsService } from '../rate-limits/rate-limits.service.js';
import { ApprovalRequest } from './approval-request.entity.js';
import type { ApprovalRequestDto } from './dto/approval.dto.js';

const APPROVAL_TTL_SECONDS = 120;

@Injectable()
export class ApprovalRequestsService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    @InjectRepository(ApprovalRequest) private readonly requests: Repository<ApprovalRequest>,
    private readonly cryptoService: CryptoService,
    private readonly rateLimitsService: RateLimitsService,
    private readonly providerGateway: CertificateProviderGateway,
  ) {}

  listProviders(): Promise<CertificateProvider[]> {
    return this.providerGateway.listProviders();
  }

  async createRequest(
    providerCode: string,
    person: PersonalDetails,
    userId: string | null,
  ): Promise<ApprovalRequestDto> {
    const provider = (await this.listProviders()).find(({ code }) => code === providerCode);
    if (!provider) {
      throw new DomainError('NOT_FOUND', 'No provider has this providerCode');
    }
    // Each request sends a notification to the person's phone.
    await this.rateLimitsService.consumeQuota({
      key: `approval-request:${this.cryptoService.computeHmac(person.phone)}`,
      maxRequestCount: this.config.APPROVAL_LIMIT_PER_DAY,
      windowSeconds: SECONDS_PER_DAY,
      errorCode: 'CERTIFICATE_REQUEST_LIMIT_REACHED',
    });

    const { requestId, expiresInSeconds } = await this.providerGateway.requestApproval(providerCode, person);
    const requestToken = generateToken();
    await this.requests.insert({
      tokenHash: hashToken(requestToken),
      provider,
      providerRequestId: requestId,
      userId,
      state: 'pending',
      expiresAt: getInstantAfter(expiresInSeconds),
    });
    return { requestToken, expiresInSeconds };
  }

  async getRequest(requestToken: string): Promise<ApprovalRequest> {
    const request = await this.requests.findOneBy({ tokenHash: hashToken(requestToken) });
    if (!request) {
      throw createNotApprovedError();
    }
    return request;
  }

  /** Asks the provider about a pending request and stores the answer. */
  async refreshState({ tokenHash, providerRequestId, expiresAt }: ApprovalRequest): Promise<ApprovalRequest['state']> {
    // A phone does not poll while the member is in the provider's app, so an approval in time can be reported late.
    const overdueSeconds = (Date.now() - expiresAt.getTime()) / 1000;
    const providerState =
      overdueSeconds < APPROVAL_TTL_SECONDS
        ? await this.providerGateway.getApprovalState(providerRequestId)
        : 'expired';
    const state = providerState === 'pending' && overdueSeconds >= 0 ? 'expired' : providerState;
    if (state === 'approved') {
      const encryptedCi = this.cryptoService.encryptText(await this.providerGateway.verifyApproval(providerRequestId));
      await this.requests.update(
        { tokenHash },
        { state, encryptedCi, expiresAt: getInstantAfter(APPROVAL_TTL_SECONDS) },
      );
    } else {
      await this.requests.update({ tokenHash, state: 'pending' }, { state });
    }
    return state;
  }

  getSignerCi({ encryptedCi }: ApprovalRequest): string {
    if (!encryptedCi) {
      throw createNotApprovedError();
    }
    return this.cryptoService.decryptText(encryptedCi);
  }

  async consumeRequest(manager: EntityManager, { tokenHash }: ApprovalRequest): Promise<void> {
    const { affected } = await manager.delete(ApprovalRequest, { tokenHash, expiresAt: MoreThan(new Date()) });
    if (!affected) {
      throw createNotApprovedError();
    }
  }
}

function createNotApprovedError(): DomainError {
  return new DomainError('CERTIFICATE_NOT_APPROVED', 'requestToken is unknown, not approved, expired or already used');
}
