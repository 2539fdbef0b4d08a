import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type EntityManager, IsNull, MoreThan, Repository } from 'typeorm';
import { CryptoService } from '../common/crypto/crypto.service.js';
import { generateToken, hashToken } from '../common/crypto/opaque-token.js';
import { getInstantAfter } from '../common/dates.js';
import { DomainError } from '../common/errors/domain-error.js';
import { IdentityGateway, type PersonalDetails, type VerifiedIdentity } from '../gateways/identity/identity.gateway.js';
import { UsersService } from '../users/users.service.js';
import type { VerifyCodeDto } from '../verification-codes/dto/verification.dto.js';
import { createCodeExpiredError, VerificationCodesService } from '../verification-codes/verification-codes.service.js';
import type { SmsVerificationDto, VerificationResultDto } from './dto/join.dto.js';
import { parsePersonalDetails } from './personal-details.js';
import { PhoneVerification } from './phone-verification.entity.js';
import { SmsCodesService } from './sms-codes.service.js';

const VERIFICATION_TOKEN_TTL_SECONDS = 600;

interface CompletedVerification {
  identity: VerifiedIdentity;
  verifiedAt: Date;
}

@Injectable()
export class PhoneVerificationsService {
  constructor(
    @InjectRepository(PhoneVerification) private readonly verifications: Repository<PhoneVerification>,
    private readonly cryptoService: CryptoService,
    private readonly smsCodesService: SmsCodesService,
    private readonly verificationCodesService: VerificationCodesService,
    private readonly identityGateway: IdentityGateway,
    private readonly usersService: UsersService,
  ) {}

  /** Reads no member data, so neither the response nor its timing reveals membership. */
  async startVerification(typedDetails: PersonalDetails): Promise<SmsVerificationDto> {
    const { name, birthDate, phone } = parsePersonalDetails(typedDetails);
    const verification = await this.smsCodesService.sendCode(phone);

    const phoneHash = this.cryptoService.computeHmac(phone);
    await this.verifications.delete({ phoneHash, tokenHash: IsNull() });
    await this.verifications.insert({
      id: verification.verificationId,
      name,
      birthDate,
      encryptedPhone: this.cryptoService.encryptText(phone),
      phoneHash,
      expiresAt: new Date(verification.expiresAt),
    });
    return verification;
  }

  async completeVerification({ verificationId, code }: VerifyCodeDto): Promise<VerificationResultDto> {
    const verification = await this.verifications.findOneBy({ id: verificationId });
    if (!verification) {
      throw createCodeExpiredError(verificationId);
    }
    await this.verificationCodesService.verifyCode(verificationId, code);

    const details = this.decodeDetails(verification);
    // The holder has this code, so correcting a typo or verifying a second device needs no wait.
    await this.smsCodesService.allowResend(details.phone);
    const check = await this.identityGateway.checkIdentity(details);
    if (check.result === 'mismatch') {
      throw new DomainError('IDENTITY_MISMATCH', 'name and birthDate do not match the subscriber of phone');
    }

    const verificationToken = await this.exchangeCodeForToken(verificationId, check.ci);
    const user = await this.usersService.findUserByCi(check.ci);
    return { verificationToken, isMember: user !== null };
  }

  async getVerifiedIdentity(verificationToken: string): Promise<VerifiedIdentity> {
    const verification = await this.findCompletedVerification(verificationToken);
    if (!verification) {
      throw createTokenInvalidError();
    }
    return verification.identity;
  }

  async findCompletedVerification(verificationToken: string): Promise<CompletedVerification | null> {
    const verification = await this.verifications.findOneBy({
      tokenHash: hashToken(verificationToken),
      expiresAt: MoreThan(new Date()),
    });
    if (!verification?.encryptedCi) {
      return null;
    }
    return {
      identity: { ...this.decodeDetails(verification), ci: this.cryptoService.decryptText(verification.encryptedCi) },
      verifiedAt: new Date(verification.expiresAt.getTime() - VERIFICATION_TOKEN_TTL_SECONDS * 1000),
    };
  }

  async consumeToken(manager: EntityManager, verificationToken: string): Promise<void> {
    const { affected } = await manager.delete(PhoneVerification, { tokenHash: hashToken(verificationToken) });
    if (!affected) {
      throw createTokenInvalidError();
    }
  }

  private async exchangeCodeForToken(id: string, ci: string): Promise<string> {
    const verificationToken = generateToken();
    await this.verifications.manager.transaction(async (manager) => {
      await this.verificationCodesService.consumeCode(manager, id);
      await manager.update(PhoneVerification, id, {
        encryptedCi: this.cryptoService.encryptText(ci),
        tokenHash: hashToken(verificationToken),
        expiresAt: getInstantAfter(VERIFICATION_TOKEN_TTL_SECONDS),
      });
    });
    return verificationToken;
  }

  private decodeDetails({ name, birthDate, encryptedPhone }: PhoneVerification): PersonalDetails {
    return { name, birthDate, phone: this.cryptoService.decryptText(encryptedPhone) };
  }
}

function createTokenInvalidError(): DomainError {
  return new DomainError('VERIFICATION_TOKEN_INVALID', 'verificationToken is unknown, expired or already used');
}
