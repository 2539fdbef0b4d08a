import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { DomainError } from '../common/errors/domain-error.js';
import { ContractSyncService } from '../contract-sync/contract-sync.service.js';
import { validatePinStrength } from '../credentials/pin-policy.js';
import { PinService } from '../credentials/pin.service.js';
import type { VerifiedIdentity } from '../gateways/identity/identity.gateway.js';
import { DevicesService } from '../sessions/devices.service.js';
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
    private readonly dataSource: DataSource,
    private readonly phoneVerificationsService: PhoneVerificationsService,
    private readonly usersService: UsersService,
    private readonly pinService: PinService,
    private readonly devicesService: DevicesService,
    private readonly sessionsService: SessionsService,
    private readonly signInService: SignInService,
    private readonly contractSyncService: ContractSyncService,
  ) {}

  async validateNewPin({ verificationToken, pin }: ValidatePinDto): Promise<void> {
    const identity = await this.phoneVerificationsService.getVerifiedIdentity(verificationToken);
    validatePinStrength(pin, identity.birthDate);
  }

  async completeJoin(request: VerifiedSignInDto): Promise<IssuedTokens> {
    const identity = await this.phoneVerificationsService.getVerifiedIdentity(request.verificationToken);
    const pinHash = await this.pinService.hashNewPin(request.pin, identity.birthDate);

    return this.enrollDevice(request, (manager) => this.usersService.createUser(manager, identity, pinHash));
  }

  async registerDevice(request: VerifiedSignInDto): Promise<IssuedTokens> {
    const identity = await this.phoneVerificationsService.getVerifiedIdentity(request.verificationToken);
    const userId = await this.getMemberId(identity);
    await this.signInService.verifySignInPin({ userId, deviceId: request.deviceId }, request.pin);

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
      await this.pinService.replacePin(manager, userId, pinHash);
      await this.sessionsService.revokeAllSessions(manager, userId);
      return userId;
    });
  }

  /** `saveUser` returns the user's id. It runs in the transaction that consumes the verification token. */
  private async enrollDevice(
    request: VerifiedSignInDto,
    saveUser: (manager: EntityManager) => Promise<string>,
  ): Promise<IssuedTokens> {
    const tokens = await this.dataSource.transaction(async (manager) => {
      await this.phoneVerificationsService.consumeToken(manager, request.verificationToken);
      const userId = await saveUser(manager);
      const { device, deviceToken } = await this.devicesService.registerDevice(manager, userId, request);
      return { ...(await this.signInService.startSession(manager, device)), deviceToken };
    });
    await this.contractSyncService.syncOrScheduleRetry(tokens.userId);
    return tokens;
  }

  private async getMemberId(identity: VerifiedIdentity): Promise<string> {
    const user = await this.usersService.findUserByCi(identity.ci);
    if (!user) {
      throw new DomainError('NOT_A_MEMBER', 'No user has the CI of verificationToken');
    }
    return user.id;
  }
}
