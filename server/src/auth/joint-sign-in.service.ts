import { Injectable } from '@nestjs/common';
import type { CertificateProof } from '../certificates/dto/certificate.dto.js';
import { JointCertificatesService } from '../certificates/joint-certificates.service.js';
import { DomainError } from '../common/errors/domain-error.js';
import { DevicesService } from '../sessions/devices.service.js';
import { LoginRecordsService } from '../sessions/login-records.service.js';
import type { IssuedTokens } from '../sessions/sessions.service.js';
import type { ClientDevice } from './dto/certificate-sign-in.dto.js';
import { SignInService } from './sign-in.service.js';

/** Sign-in by a joint certificate. */
@Injectable()
export class JointSignInService {
  constructor(
    private readonly devicesService: DevicesService,
    private readonly loginRecordsService: LoginRecordsService,
    private readonly jointCertificatesService: JointCertificatesService,
    private readonly signInService: SignInService,
  ) {}

  async signIn(
    proof: CertificateProof,
    clientDevice: ClientDevice,
    deviceToken: string | undefined,
  ): Promise<IssuedTokens> {
    const ownerId = await this.jointCertificatesService.findOwnerId(proof.certificate);
    try {
      await this.jointCertificatesService.verifySignInProof(proof);
      if (!ownerId) {
        throw new DomainError('CERTIFICATE_NOT_REGISTERED', 'No member has registered certificate');
      }
    } catch (error) {
      const userId = ownerId ?? (await this.devicesService.findDeviceByToken(deviceToken))?.userId;
      if (userId) {
        await this.loginRecordsService.recordFailure({ ...clientDevice, userId, method: 'joint_cert' });
      }
      throw error;
    }

    return this.signInService.completeSignIn(
      { method: 'joint_cert', simPhone: clientDevice.simPhone },
      async (manager) => ({
        device: await this.devicesService.saveDevice(manager, ownerId, clientDevice),
      }),
    );
  }
}
