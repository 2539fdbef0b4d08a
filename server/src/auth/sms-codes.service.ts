import { Inject, Injectable } from '@nestjs/common';
import { CryptoService } from '../common/crypto/crypto.service.js';
import { SECONDS_PER_DAY } from '../common/dates.js';
import { CONFIG, type Config } from '../config/config.js';
import { SmsGateway } from '../gateways/sms/sms.gateway.js';
import { type RateLimit, RateLimitsService } from '../rate-limits/rate-limits.service.js';
import { type CodeFormat, VerificationCodesService } from '../verification-codes/verification-codes.service.js';
import type { SmsVerificationDto } from './dto/join.dto.js';

const SMS_CODE_FORMAT: CodeFormat = { length: 6, ttlSeconds: 180 };
const RESEND_INTERVAL_SECONDS = 60;

@Injectable()
export class SmsCodesService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly cryptoService: CryptoService,
    private readonly rateLimitsService: RateLimitsService,
    private readonly verificationCodesService: VerificationCodesService,
    private readonly smsGateway: SmsGateway,
  ) {}

  async sendCode(phone: string): Promise<SmsVerificationDto> {
    await this.rateLimitsService.consumeQuota(this.getResendLimit(phone));
    try {
      // A failed send still counts toward the daily limit, because the message may have been delivered.
      await this.rateLimitsService.consumeQuota(this.getDailyLimit(phone));
      const { code, verification } = await this.verificationCodesService.issueCode(SMS_CODE_FORMAT);
      await this.smsGateway.sendMessage({
        phone,
        text: `[온담] 인증번호 [${code}]를 입력해 주세요. 타인에게 알려주지 마세요.`,
      });
      return { ...verification, resendAfterSeconds: RESEND_INTERVAL_SECONDS };
    } catch (error) {
      await this.allowResend(phone);
      throw error;
    }
  }

  async allowResend(phone: string): Promise<void> {
    await this.rateLimitsService.refundQuota(this.getResendLimit(phone));
  }

  private getResendLimit(phone: string): RateLimit {
    return {
      key: `sms-resend:${this.cryptoService.computeHmac(phone)}`,
      maxRequestCount: this.config.SMS_LIMIT_PER_MINUTE,
      windowSeconds: RESEND_INTERVAL_SECONDS,
      errorCode: 'SMS_RESEND_TOO_SOON',
    };
  }

  private getDailyLimit(phone: string): RateLimit {
    return {
      key: `sms-daily:${this.cryptoService.computeHmac(phone)}`,
      maxRequestCount: this.config.SMS_LIMIT_PER_DAY,
      windowSeconds: SECONDS_PER_DAY,
      errorCode: 'SMS_DAILY_LIMIT_REACHED',
    };
  }
}
