import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { DomainError } from '../common/errors/domain-error.js';
import { validatePinStrength } from '../credentials/pin-policy.js';
import { PinService } from '../credentials/pin.service.js';
import type { VerifiedIdentity } from '../gateways/identity/identity.gateway.js';
import { OtpService } from '../security-devices/otp.service.js';
import { DevicesService } from '../sessions/devices.service.js';
import { LoginRecordsService } from '../sessions/login-records.service.js';
import { type IssuedTokens, SessionsService } from '../sessions/sessions.service.js';
import { UsersService } from '../users/users.service.js';
import type { ValidatePinDto } from './dto/join.dto.js';
import type { VerifiedSignInDto } from './dto/sign-in.dto.js';
import { PhoneVerificationsService } from './phone-verifications.service.js';
import { SignInService } from './sign-in.service.js';

/** The flows that exchange a verification token for a registered, signed-in device. */
@Injectable()
export class EnrollmentService {
  constructor(
    private readonly phoneVerificationsService: PhoneVerificationsService,
    private readonly usersService: UsersService,
    private readonly pinService: PinService,
    private readonly devicesService: DevicesService,
    private readonly sessionsService: SessionsService,
    private readonly signInService: SignInService,
    private readonly loginRecordsService: LoginRecordsService,
    private readonly otpService: OtpService,
  ) {}

  async validateNewPin({ verificationToken, pin }: ValidatePinDto): Promise<void> {
    const identity = await this.phoneVerificationsService.getVerifiedIdentity(verificationToken);
    validatePinStrength(pin, identity.birthDate);
  }

  async completeJoin(request: VerifiedSignInDto): Promise<IssuedTokens> {
    const identity = await this.phoneVerificationsService.getVerifiedIdentity(request.verificationToken);
    const pinHash = await this.pinService.hashNewPin(request.pin, identity.birthDate);

    return this.enrollDevice(request, async (manager) => {
      const userId = await this.usersService.createUser(manager, identity, pinHash);
      await this.pinService.activatePin(manager, userId);
      return userId;
    });
  }

  async registerDevice(request: VerifiedSignInDto): Promise<IssuedTokens> {
    const identity = await this.phoneVerificationsService.getVerifiedIdentity(request.verificationToken);
    const userId = await this.getMemberId(identity);
    await this.loginRecordsService.verifyAttempt({ ...request, userId, method: 'pin' }, () =>
      this.pinService.verifyPin(userId, request.pin),
    );

    return this.enrollDevice(request, async (manager) => {
      await this.usersService.updateIdentity(manager, userId, identity);
      return userId;
    });
  }

  async resetPin(request: VerifiedSignInDto): Promise<IssuedTokens> {
    const identity = await this.phoneVerificationsService.getVerifiedIdentity(request.verificationToken);
    const userId = await this.getMemberId(identity);
    const pinHash = await this.pinService.hashNewPin(request.pin, identity.birthDate);

    return this.enrollDevice(request, async (manager) => {
      await this.usersService.updateIdentity(manager, userId, identity);
      await this.pinService.resetPin(manager, userId, pinHash);
      await this.otpService.revokeOtp(manager, userId);
      await this.sessionsService.revokeAllSessions(manager, userId);
      return userId;
    });
  }

  /** `saveUser` returns the user's id. It runs in the transaction that consumes the verification token. */
  private enrollDevice(
    request: VerifiedSignInDto,
    saveUser: (manager: EntityManager) => Promise<string>,
  ): Promise<IssuedTokens> {
    return this.signInService.completeSignIn({ method: 'pin' }, async (manager) => {
      await this.phoneVerificationsService.consumeToken(manager, request.verificationToken);
      const device = await this.devicesService.saveDevice(manager, await saveUser(manager), request);
      return { device, deviceToken: await this.devicesService.issueDeviceToken(manager, device) };
    });
  }

  private async getMemberId(identity: VerifiedIdentity): Promise<string> {
    const user = await this.usersService.findUserByCi(identity.ci);
    if (!user) {
      throw new DomainError('NOT_A_MEMBER', 'No user has the CI of verificationToken');
    }
    return user.id;
  }
}
