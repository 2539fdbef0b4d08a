import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { MoreThan, Repository } from 'typeorm';
import { getInstantAfter } from '../common/dates.js';
import { DomainError } from '../common/errors/domain-error.js';
import type { Principal } from '../common/http/principal.decorator.js';
import { PinService } from '../credentials/pin.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { DepositCodesService } from '../payment-accounts/deposit-codes.service.js';
import { PaymentAccountsService } from '../payment-accounts/payment-accounts.service.js';
import { UsersService } from '../users/users.service.js';
import type { VerificationDto, VerifyCodeDto } from '../verification-codes/dto/verification.dto.js';
import { createCodeExpiredError, VerificationCodesService } from '../verification-codes/verification-codes.service.js';
import type { CompleteRegistrationDto, StartRegistrationDto } from './dto/security-device.dto.js';
import { SecurityDeviceRegistration } from './security-device-registration.entity.js';
import { SecurityDevicesService } from './security-devices.service.js';

const AUTHORIZATION_TTL_SECONDS = 600;

/** Authorizes a session, by PIN and 1-won code, to register one security device. */
@Injectable()
export class RegistrationsService {
  constructor(
    @InjectRepository(SecurityDeviceRegistration)
    private readonly registrations: Repository<SecurityDeviceRegistration>,
    private readonly usersService: UsersService,
    private readonly pinService: PinService,
    private readonly paymentAccountsService: PaymentAccountsService,
    private readonly depositCodesService: DepositCodesService,
    private readonly verificationCodesService: VerificationCodesService,
    private readonly securityDevicesService: SecurityDevicesService,
    private readonly notificationsService: NotificationsService,
  ) {}

  async getHoldSeconds(userId: string): Promise<number> {
    const holdEnd = this.pinService.getResetHoldEnd(await this.usersService.getUser(userId));
    return holdEnd ? Math.ceil((holdEnd.getTime() - Date.now()) / 1000) : 0;
  }

  async startRegistration(
    { userId, sessionId }: Principal,
    { pin, paymentAccountId }: StartRegistrationDto,
  ): Promise<VerificationDto> {
    const retryAfterSeconds = await this.getHoldSeconds(userId);
    if (retryAfterSeconds > 0) {
      throw new DomainError(
        'REGISTRATION_ON_HOLD',
        `Registration is refused for ${retryAfterSeconds} s more after a PIN reset`,
        { retryAfterSeconds },
      );
    }
    const { coreAccountId } = await this.paymentAccountsService.getActiveAccount(userId, paymentAccountId);
    await this.pinService.verifyPin(userId, pin);

    const verification = await this.depositCodesService.sendCode(userId, { accountId: coreAccountId });
    await this.registrations.upsert({ id: verification.verificationId, sessionId, authorizedUntil: null }, [
      'sessionId',
    ]);
    return verification;
  }

  async authorizeRegistration(sessionId: string, { verificationId: id, code }: VerifyCodeDto): Promise<void> {
    if (!(await this.registrations.existsBy({ id, sessionId }))) {
      throw createCodeExpiredError(id);
    }
    await this.verificationCodesService.verifyCode(id, code);
    await this.registrations.update({ id }, { authorizedUntil: getInstantAfter(AUTHORIZATION_TTL_SECONDS) });
  }

  async assertAuthorized(sessionId: string): Promise<void> {
    if (!(await this.registrations.existsBy({ sessionId, authorizedUntil: MoreThan(new Date()) }))) {
      throw createNotAuthorizedError(sessionId);
    }
  }

  async completeRegistration(
    { userId, sessionId }: Principal,
    { securityDeviceId, code }: CompleteRegistrationDto,
  ): Promise<void> {
    const securityDevice = await this.securityDevicesService.getSecurityDevice(userId, securityDeviceId);
    // A retry after a lost response.
    if (securityDevice.registeredAt !== null) {
      return;
    }
    await this.assertAuthorized(sessionId);
    // A phone stores its OTP secret itself, so there is no card or scan for a code to prove.
    if (securityDevice.deviceId === null) {
      await this.securityDevicesService.verifyCode(securityDevice, code ?? '');
    }

    await this.registrations.manager.transaction(async (manager) => {
      const { affected } = await manager.delete(SecurityDeviceRegistration, { sessionId });
      if (!affected) {
        throw createNotAuthorizedError(sessionId);
      }
      await this.securityDevicesService.markRegistered(manager, securityDevice);
      await this.notificationsService.notifyMember(manager, userId, 'security_device_registered');
    });
  }
}

function createNotAuthorizedError(sessionId: string): DomainError {
  return new DomainError('REGISTRATION_EXPIRED', `Session ${sessionId} has no authorized registration`);
}
