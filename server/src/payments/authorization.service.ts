import { Injectable } from '@nestjs/common';
import Big from 'big.js';
import { DomainError } from '../common/errors/domain-error.js';
import { PinService } from '../credentials/pin.service.js';
import type { SecurityStep } from '../transactions/transaction.entity.js';
import type { CreateTransactionDto } from './dto/payment.dto.js';

const SECURITY_DEVICE_THRESHOLD_KRW = '1000000';

export function requiresSecurityDevice(amountKrw: string): boolean {
  return new Big(amountKrw).gte(SECURITY_DEVICE_THRESHOLD_KRW);
}

@Injectable()
export class AuthorizationService {
  constructor(private readonly pinService: PinService) {}

  async authorizeTransaction(userId: string, { amountKrw, pin }: CreateTransactionDto): Promise<SecurityStep> {
    if (requiresSecurityDevice(amountKrw)) {
      throw new DomainError(
        'SECURITY_DEVICE_REQUIRED',
        `amountKrw ${amountKrw} is at least ${SECURITY_DEVICE_THRESHOLD_KRW} and no security device is registered`,
      );
    }
    await this.pinService.verifyPin(userId, pin);
    return 'none';
  }
}
