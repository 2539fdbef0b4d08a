import { Inject, Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import { CryptoService } from '../common/crypto/crypto.service.js';
import { SECONDS_PER_DAY } from '../common/dates.js';
import { DomainError } from '../common/errors/domain-error.js';
import type { ErrorCode } from '../common/errors/error-code.js';
import { CONFIG, type Config } from '../config/config.js';
import {
  type BankAccount,
  CoreAccountsGateway,
  type HolderCheck,
} from '../gateways/core-system/core-accounts.gateway.js';
import { RateLimitsService } from '../rate-limits/rate-limits.service.js';
import { UsersService } from '../users/users.service.js';
import type { VerificationDto, VerifyCodeDto } from '../verification-codes/dto/verification.dto.js';
import { VerificationCodesService } from '../verification-codes/verification-codes.service.js';
import { parseAccountNumber } from './account-number.js';
import { AccountVerification } from './account-verification.entity.js';
import { DepositCodesService } from './deposit-codes.service.js';
import type { PaymentAccount } from './payment-account.entity.js';
import { PaymentAccountsService } from './payment-accounts.service.js';

const HOLDER_CHECK_ERROR_CODES: Record<Exclude<HolderCheck['result'], 'match'>, ErrorCode> = {
  mismatch: 'ACCOUNT_HOLDER_MISMATCH',
  not_found: 'ACCOUNT_NOT_FOUND_AT_BANK',
  already_registered: 'ACCOUNT_ALREADY_REGISTERED',
};

@Injectable()
export class AccountVerificationsService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    @InjectRepository(AccountVerification) private readonly verifications: Repository<AccountVerification>,
    private readonly cryptoService: CryptoService,
    private readonly rateLimitsService: RateLimitsService,
    private readonly verificationCodesService: VerificationCodesService,
    private readonly usersService: UsersService,
    private readonly paymentAccountsService: PaymentAccountsService,
    private readonly depositCodesService: DepositCodesService,
    private readonly coreAccountsGateway: CoreAccountsGateway,
  ) {}

  async startVerification(userId: string, typedAccount: BankAccount): Promise<VerificationDto> {
    const account = { bankCode: typedAccount.bankCode, accountNumber: parseAccountNumber(typedAccount.accountNumber) };
    const ci = await this.usersService.getCi(userId);

    await this.rateLimitsService.consumeQuota({
      key: `account-check:${userId}`,
      maxRequestCount: this.config.ACCOUNT_CHECK_LIMIT_PER_DAY,
      windowSeconds: SECONDS_PER_DAY,
      errorCode: 'ACCOUNT_VERIFICATION_LIMIT_REACHED',
    });
    const { result } = await this.coreAccountsGateway.checkHolder(ci, account);
    if (result !== 'match') {
      throw new DomainError(HOLDER_CHECK_ERROR_CODES[result], `Holder check of accountNumber returned ${result}`);
    }

    const verification = await this.depositCodesService.sendCode(userId, account);
    await this.verifications.insert({
      codeId: verification.verificationId,
      userId,
      bankCode: account.bankCode,
      encryptedAccountNumber: this.cryptoService.encryptText(account.accountNumber),
    });
    return verification;
  }

  async completeVerification(userId: string, { verificationId, code }: VerifyCodeDto): Promise<PaymentAccount> {
    const verification = await this.verifications.findOneBy({ codeId: verificationId, userId });
    if (!verification) {
      throw new DomainError('NOT_FOUND', `Account verification ${verificationId} not found`);
    }
    await this.verificationCodesService.verifyCode(verificationId, code);

    const coreAccount = await this.coreAccountsGateway.registerAccount(await this.usersService.getCi(userId), {
      bankCode: verification.bankCode,
      accountNumber: this.cryptoService.decryptText(verification.encryptedAccountNumber),
    });
    // The code is not consumed: registering is idempotent, so a retry after a lost response returns the account.
    return this.paymentAccountsService.saveCoreAccount(this.verifications.manager, userId, coreAccount);
  }
}
