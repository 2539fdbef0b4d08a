import { Inject, Injectable } from '@nestjs/common';
import { SECONDS_PER_DAY } from '../common/dates.js';
import { CONFIG, type Config } from '../config/config.js';
import { CoreAccountsGateway, type DepositTarget } from '../gateways/core-system/core-accounts.gateway.js';
import { RateLimitsService } from '../rate-limits/rate-limits.service.js';
import { UsersService } from '../users/users.service.js';
import type { VerificationDto } from '../verification-codes/dto/verification.dto.js';
import { type CodeFormat, VerificationCodesService } from '../verification-codes/verification-codes.service.js';

const DEPOSIT_CODE_FORMAT: CodeFormat = { length: 4, ttlSeconds: 600 };

@Injectable()
export class DepositCodesService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly rateLimitsService: RateLimitsService,
    private readonly verificationCodesService: VerificationCodesService,
    private readonly usersService: UsersService,
    private readonly coreAccountsGateway: CoreAccountsGateway,
  ) {}

  /** Deposits 1 won with a verification code in the sender's name. */
  async sendCode(userId: string, target: DepositTarget): Promise<VerificationDto> {
    await this.rateLimitsService.consumeQuota({
      key: `account-deposit:${userId}`,
      maxRequestCount: this.config.DEPOSIT_LIMIT_PER_DAY,
      windowSeconds: SECONDS_PER_DAY,
      errorCode: 'ACCOUNT_VERIFICATION_LIMIT_REACHED',
    });
    const { code, verification } = await this.verificationCodesService.issueCode(DEPOSIT_CODE_FORMAT);
    await this.coreAccountsGateway.sendVerificationDeposit(
      await this.usersService.getCi(userId),
      target,
      `온담${code}`,
    );
    return verification;
  }
}
