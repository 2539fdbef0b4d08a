import { Injectable } from '@nestjs/common';
import Big from 'big.js';
import { ChallengesService } from '../challenges/challenges.service.js';
import type { ChallengeDto } from '../challenges/dto/challenge.dto.js';
import { DomainError } from '../common/errors/domain-error.js';
import type { Principal } from '../common/http/principal.decorator.js';
import { FirstFactorService } from '../credentials/first-factor.service.js';
import { SecurityDevicesService } from '../security-devices/security-devices.service.js';
import type { SecurityStep } from '../transactions/transaction.entity.js';
import type { CreateTransactionDto, QuoteRequestDto } from './dto/payment.dto.js';

const SECURITY_DEVICE_THRESHOLD_KRW = '1000000';

export function requiresSecurityDevice(amountKrw: string): boolean {
  return new Big(amountKrw).gte(SECURITY_DEVICE_THRESHOLD_KRW);
}

@Injectable()
export class AuthorizationService {
  constructor(
    private readonly challengesService: ChallengesService,
    private readonly firstFactorService: FirstFactorService,
    private readonly securityDevicesService: SecurityDevicesService,
  ) {}

  issueChallenge(userId: string, payment: QuoteRequestDto): Promise<ChallengeDto> {
    return this.challengesService.issueChallenge(getPaymentScope(userId, payment));
  }

  async authorizeTransaction(principal: Principal, request: CreateTransactionDto): Promise<SecurityStep> {
    const { amountKrw, securityCode } = request;
    if (!requiresSecurityDevice(amountKrw)) {
      await this.verifyFirstFactor(principal, request);
      return 'none';
    }

    const securityDevices = await this.securityDevicesService.listRegisteredDevices(principal.userId);
    const securityDevice = securityDevices.find(({ kind }) => kind === securityCode?.kind);
    if (!securityCode || !securityDevice) {
      const hasActiveDevice = securityDevices.some(({ status }) => status === 'active');
      throw new DomainError(
        hasActiveDevice ? 'SECURITY_CODE_REQUIRED' : 'SECURITY_DEVICE_REQUIRED',
        `amountKrw ${amountKrw} is at least ${SECURITY_DEVICE_THRESHOLD_KRW} and needs the securityCode of a registered device`,
      );
    }
    // First, so that a wrong PIN does not use up the code.
    await this.verifyFirstFactor(principal, request);
    await this.securityDevicesService.verifyCode(securityDevice, securityCode.code);
    return securityDevice.kind === 'digital_otp' ? 'otp' : 'card';
  }

  private async verifyFirstFactor(principal: Principal, request: CreateTransactionDto): Promise<void> {
    await this.firstFactorService.verifyFirstFactor(principal, request, getPaymentScope(principal.userId, request));
  }
}

function getPaymentScope(userId: string, { contractId, kind, amountKrw, paymentAccountId }: QuoteRequestDto): string {
  return `payment:${userId}:${contractId}:${kind}:${amountKrw}:${paymentAccountId}`;
}
