import { Inject, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { ChallengesService, SIGN_IN_SCOPE } from '../challenges/challenges.service.js';
import type { ChallengeDto } from '../challenges/dto/challenge.dto.js';
import { DomainError } from '../common/errors/domain-error.js';
import { CONFIG, type Config } from '../config/config.js';
import { AuthMethodsService } from '../credentials/auth-methods.service.js';
import { PinService } from '../credentials/pin.service.js';
import { isUniqueViolation } from '../database/unique-violation.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { UsersService } from '../users/users.service.js';
import type { CertificateProof, RegisterCertificateDto } from './dto/certificate.dto.js';
import { CertificateVerifier, computeFingerprint } from './verification/certificate-verifier.js';

/** Ignores case and spacing, which issuers and carriers write differently in romanized names. */
const NAME_COLLATOR = new Intl.Collator('ko', { sensitivity: 'base', ignorePunctuation: true });

@Injectable()
export class JointCertificatesService {
  private readonly verifier: CertificateVerifier;

  constructor(
    @Inject(CONFIG) config: Config,
    private readonly dataSource: DataSource,
    private readonly usersService: UsersService,
    private readonly pinService: PinService,
    private readonly authMethodsService: AuthMethodsService,
    private readonly challengesService: ChallengesService,
    private readonly notificationsService: NotificationsService,
  ) {
    this.verifier = new CertificateVerifier({
      trustAnchorsPem: config.CERTIFICATE_TRUST_ANCHORS,
      crlUrls: config.CERTIFICATE_CRL_URLS,
      timeoutMs: config.GATEWAY_TIMEOUT_MS,
    });
  }

  issueRegistrationChallenge(userId: string): Promise<ChallengeDto> {
    return this.challengesService.issueChallenge(getRegistrationScope(userId));
  }

  async registerCertificate(userId: string, { pin, ...proof }: RegisterCertificateDto): Promise<void> {
    await this.pinService.verifyPin(userId, pin);
    await this.challengesService.consumeChallenge(proof.challenge, getRegistrationScope(userId));
    const { holderName, issuerName, expiresAt } = await this.verifier.verifySignature({
      ...proof,
      message: proof.challenge,
    });
    const user = await this.usersService.getUser(userId);
    if (NAME_COLLATOR.compare(holderName, user.name) !== 0) {
      throw new DomainError(
        'CERTIFICATE_HOLDER_MISMATCH',
        `The certificate's subject is not the name of userId ${userId}`,
      );
    }

    const credentialId = computeFingerprint(proof.certificate);
    try {
      await this.dataSource.transaction(async (manager) => {
        await this.authMethodsService.activateMethod(
          { userId, kind: 'joint_cert', credentialId, providerName: issuerName, expiresAt },
          manager,
        );
        await this.notificationsService.notifyMember(manager, userId, 'certificate_registered');
      });
    } catch (error) {
      throw isUniqueViolation(error)
        ? new DomainError('CERTIFICATE_HOLDER_MISMATCH', 'Another member has registered certificate')
        : error;
    }
  }

  async unregisterCertificate(userId: string, id: string): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      const filter = { id, userId, kind: 'joint_cert' } as const;
      if (!(await this.authMethodsService.hasMethod(filter, manager))) {
        throw new DomainError('NOT_FOUND', `Certificate ${id} not found`);
      }
      // 0 for a retry after a lost response.
      const deactivatedCount = await this.authMethodsService.deactivateMethods(filter, manager);
      if (deactivatedCount > 0) {
        await this.notificationsService.notifyMember(manager, userId, 'certificate_removed');
      }
    });
  }

  /** Returns the id of the member who registered the certificate, without verifying anything. */
  async findOwnerId(certificate: string): Promise<string | undefined> {
    const method = await this.authMethodsService.findActiveMethod('joint_cert', computeFingerprint(certificate));
    return method?.userId;
  }

  verifySignInProof(proof: CertificateProof): Promise<void> {
    return this.verifyProof(proof, SIGN_IN_SCOPE);
  }

  /** Verifies that a certificate which the member has registered signed a challenge of `scope`. */
  async verifyMemberProof(userId: string, proof: CertificateProof, scope: string): Promise<void> {
    if ((await this.findOwnerId(proof.certificate)) !== userId) {
      throw new DomainError('CERTIFICATE_NOT_REGISTERED', `userId ${userId} has not registered certificate`);
    }
    await this.verifyProof(proof, scope);
  }

  private async verifyProof(proof: CertificateProof, scope: string): Promise<void> {
    await this.challengesService.consumeChallenge(proof.challenge, scope);
    await this.verifier.verifySignature({ ...proof, message: proof.challenge });
  }
}

function getRegistrationScope(userId: string): string {
  return `register-certificate:${userId}`;
}
