import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import { CryptoService } from '../common/crypto/crypto.service.js';
import { DomainError } from '../common/errors/domain-error.js';
import { type CodeFormat, VerificationCodesService } from '../verification-codes/verification-codes.service.js';
import { CertificateTransfer } from './certificate-transfer.entity.js';
import { certificateBundleSchema, type TransferContentDto, type TransferDto } from './dto/transfer.dto.js';

const TRANSFER_CODE_FORMAT: CodeFormat = { length: 13, ttlSeconds: 300 };

@Injectable()
export class CertificateTransfersService {
  constructor(
    @InjectRepository(CertificateTransfer) private readonly transfers: Repository<CertificateTransfer>,
    private readonly cryptoService: CryptoService,
    private readonly verificationCodesService: VerificationCodesService,
  ) {}

  async createTransfer(userId: string, { bundle }: TransferContentDto): Promise<TransferDto> {
    const { code, verification } = await this.verificationCodesService.issueCode(TRANSFER_CODE_FORMAT);
    const encryptedBundle = this.cryptoService.encryptText(JSON.stringify(bundle));
    await this.transfers.upsert({ userId, codeId: verification.verificationId, encryptedBundle }, ['userId']);
    return { code, expiresInSeconds: verification.expiresInSeconds };
  }

  async redeemTransfer(userId: string, code: string): Promise<TransferContentDto> {
    const notFoundError = new DomainError(
      'TRANSFER_NOT_FOUND',
      `userId ${userId} has no valid transfer with this code`,
    );
    const transfer = await this.transfers.findOneBy({ userId });
    if (!transfer) {
      throw notFoundError;
    }
    try {
      await this.verificationCodesService.verifyCode(transfer.codeId, code);
      await this.verificationCodesService.consumeCode(this.transfers.manager, transfer.codeId);
    } catch (error) {
      throw error instanceof DomainError ? notFoundError : error;
    }
    return {
      bundle: certificateBundleSchema.parse(JSON.parse(this.cryptoService.decryptText(transfer.encryptedBundle))),
    };
  }
}
