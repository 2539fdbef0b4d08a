import { Injectable } from '@nestjs/common';
import type { ApprovalRequest } from '../certificates/approval-request.entity.js';
import { ApprovalRequestsService } from '../certificates/approval-requests.service.js';
import type { ApprovalRequestDto } from '../certificates/dto/approval.dto.js';
import { DomainError } from '../common/errors/domain-error.js';
import { AuthMethodsService } from '../credentials/auth-methods.service.js';
import { DevicesService } from '../sessions/devices.service.js';
import { LoginRecordsService } from '../sessions/login-records.service.js';
import type { IssuedTokens } from '../sessions/sessions.service.js';
import { UsersService } from '../users/users.service.js';
import type {
  ApprovalStatusDto,
  ClientDevice,
  PollApprovalDto,
  RequestApprovalDto,
} from './dto/certificate-sign-in.dto.js';
import { parsePersonalDetails } from './personal-details.js';
import { SignInService } from './sign-in.service.js';

/** Sign-in by a third-party or financial certificate: request, poll, then sign in. */
@Injectable()
export class ProviderSignInService {
  constructor(
    private readonly usersService: UsersService,
    private readonly devicesService: DevicesService,
    private readonly loginRecordsService: LoginRecordsService,
    private readonly authMethodsService: AuthMethodsService,
    private readonly approvalRequestsService: ApprovalRequestsService,
    private readonly signInService: SignInService,
  ) {}

  async requestApproval({ providerCode, person, deviceToken }: RequestApprovalDto): Promise<ApprovalRequestDto> {
    if (person) {
      const details = parsePersonalDetails(person);
      const user = await this.usersService.findUserByDetails(details);
      return this.approvalRequestsService.createRequest(providerCode, details, user?.id ?? null);
    }
    const { userId } = await this.devicesService.getDeviceByToken(deviceToken);
    return this.approvalRequestsService.createRequest(
      providerCode,
      await this.usersService.getPersonalDetails(userId),
      userId,
    );
  }

  async pollApproval({ requestToken, device }: PollApprovalDto): Promise<ApprovalStatusDto> {
    const request = await this.approvalRequestsService.getRequest(requestToken);
    if (request.state !== 'pending') {
      return { state: request.state };
    }
    const state = await this.approvalRequestsService.refreshState(request);
    if (state === 'declined' || state === 'expired') {
      await this.recordFailure(request, device);
    }
    return { state };
  }

  async signIn(requestToken: string, clientDevice: ClientDevice): Promise<IssuedTokens> {
    const request = await this.approvalRequestsService.getRequest(requestToken);
    const signer = await this.usersService.findUserByCi(this.approvalRequestsService.getSignerCi(request));
    if (request.userId !== null && request.userId !== signer?.id) {
      await this.recordFailure(request, clientDevice);
      throw new DomainError('CERTIFICATE_HOLDER_MISMATCH', `The signer's CI is not that of userId ${request.userId}`);
    }
    if (!signer) {
      throw new DomainError('NOT_A_MEMBER', "No user has the signer's CI");
    }

    const { kind, code, name, nameEn } = request.provider;
    const method = { userId: signer.id, kind, credentialId: code, providerName: name, providerNameEn: nameEn };
    return this.signInService.completeSignIn({ method: kind, simPhone: clientDevice.simPhone }, async (manager) => {
      await this.approvalRequestsService.consumeRequest(manager, request);
      await this.authMethodsService.activateMethod(method, manager);
      return { device: await this.devicesService.saveDevice(manager, signer.id, clientDevice) };
    });
  }

  private async recordFailure({ userId, provider }: ApprovalRequest, device: ClientDevice): Promise<void> {
    if (userId) {
      await this.loginRecordsService.recordFailure({ ...device, userId, method: provider.kind });
    }
  }
}
