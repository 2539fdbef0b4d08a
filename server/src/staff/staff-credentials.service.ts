import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { LessThan, MoreThan, Repository } from 'typeorm';
import { CryptoService } from '../common/crypto/crypto.service.js';
import { hashToken } from '../common/crypto/opaque-token.js';
import { PasswordHasher } from '../common/crypto/password-hasher.service.js';
import { createTotpUri, findTotpCounter } from '../common/crypto/totp.js';
import { DomainError } from '../common/errors/domain-error.js';
import { type RateLimit, RateLimitsService } from '../rate-limits/rate-limits.service.js';
import type { CompleteSetupDto, SetupDetailsDto, StaffSignInDto } from './dto/staff.dto.js';
import { StaffAccount } from './staff-account.entity.js';

const MAX_SIGN_IN_FAIL_COUNT = 5;
const LOCKOUT_WINDOW_SECONDS = 900;

@Injectable()
export class StaffCredentialsService {
  constructor(
    @InjectRepository(StaffAccount) private readonly accounts: Repository<StaffAccount>,
    private readonly cryptoService: CryptoService,
    private readonly rateLimitsService: RateLimitsService,
    private readonly passwordHasher: PasswordHasher,
  ) {}

  async getSetupDetails(setupToken: string): Promise<SetupDetailsDto> {
    const { email, name, encryptedTotpSecret } = await this.getAccountInSetup(setupToken);
    return { email, name, totpUri: createTotpUri(this.cryptoService.decryptText(encryptedTotpSecret), email) };
  }

  /** The code only proves that the authenticator works, so it stays valid for the first sign-in. */
  async completeSetup({ setupToken, password, totpCode }: CompleteSetupDto): Promise<void> {
    const account = await this.getAccountInSetup(setupToken);
    if (this.findCounter(account, totpCode) === null) {
      throw new DomainError('STAFF_TOTP_INCORRECT', 'totpCode is incorrect');
    }
    const passwordHash = await this.passwordHasher.hashPassword(password);
    await this.accounts.update({ setupTokenHash: hashToken(setupToken) }, { passwordHash, setupTokenHash: null });
    await this.rateLimitsService.resetQuota(this.createLockout(account.email));
  }

  /** Answers and locks an unknown email like a known one, so a failure reveals no account. */
  async verifyCredentials({ email, password, totpCode }: StaffSignInDto): Promise<StaffAccount> {
    const lockout = this.createLockout(email);
    await this.rateLimitsService.consumeQuota(lockout);

    const account = await this.accounts.findOneBy({ email, isActive: true });
    const isPasswordCorrect = await this.checkPassword(account, password);
    if (!account || !isPasswordCorrect || !(await this.consumeTotpCode(account, totpCode))) {
      throw new DomainError('STAFF_CREDENTIALS_INCORRECT', 'email, password or totpCode is incorrect');
    }
    await this.rateLimitsService.resetQuota(lockout);
    return account;
  }

  private createLockout(email: string): RateLimit {
    return {
      key: `staff-sign-in:${this.cryptoService.computeHmac(email)}`,
      maxRequestCount: MAX_SIGN_IN_FAIL_COUNT,
      windowSeconds: LOCKOUT_WINDOW_SECONDS,
      isSliding: true,
      errorCode: 'STAFF_LOCKED',
    };
  }

  private async checkPassword(account: StaffAccount | null, password: string): Promise<boolean> {
    if (!account?.passwordHash) {
      await this.passwordHasher.simulateVerification(password);
      return false;
    }
    const { id, passwordHash } = account;
    const verifiedHash = await this.passwordHasher.verifyPassword(passwordHash, password);
    if (verifiedHash && verifiedHash !== passwordHash) {
      await this.accounts.update({ id, passwordHash }, { passwordHash: verifiedHash });
    }
    return verifiedHash !== null;
  }

  private async consumeTotpCode(account: StaffAccount, totpCode: string): Promise<boolean> {
    const counter = this.findCounter(account, totpCode);
    if (counter === null) {
      return false;
    }
    const { affected } = await this.accounts.update(
      { id: account.id, lastTotpCounter: LessThan(counter) },
      { lastTotpCounter: counter },
    );
    return affected === 1;
  }

  private findCounter({ encryptedTotpSecret }: StaffAccount, totpCode: string): number | null {
    return findTotpCounter(this.cryptoService.decryptText(encryptedTotpSecret), totpCode);
  }

  private async getAccountInSetup(setupToken: string): Promise<StaffAccount> {
    const account = await this.accounts.findOneBy({
      setupTokenHash: hashToken(setupToken),
      setupExpiresAt: MoreThan(new Date()),
      isActive: true,
    });
    if (!account) {
      throw new DomainError('SETUP_TOKEN_INVALID', 'setupToken is unknown, expired or already used');
    }
    return account;
  }
}
