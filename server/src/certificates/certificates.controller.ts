import { Body, Controller, Delete, HttpCode, Param, Post } from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { ChallengeDto } from '../challenges/dto/challenge.dto.js';
import { BlockedWhenFrozen } from '../common/http/blocked-when-frozen.decorator.js';
import { CurrentUserId } from '../common/http/principal.decorator.js';
import { IdParamsDto } from '../common/id-params.dto.js';
import { CertificateTransfersService } from './certificate-transfers.service.js';
import { RegisterCertificateDto } from './dto/certificate.dto.js';
import { RedeemTransferDto, TransferContentDto, TransferDto } from './dto/transfer.dto.js';
import { JointCertificatesService } from './joint-certificates.service.js';

@BlockedWhenFrozen()
@Controller('certificates')
export class CertificatesController {
  constructor(
    private readonly jointCertificatesService: JointCertificatesService,
    private readonly transfersService: CertificateTransfersService,
  ) {}

  @Post('challenges')
  @ZodResponse({ status: 201, type: ChallengeDto })
  issueChallenge(@CurrentUserId() userId: string): Promise<ChallengeDto> {
    return this.jointCertificatesService.issueRegistrationChallenge(userId);
  }

  @Post()
  @HttpCode(204)
  registerCertificate(@CurrentUserId() userId: string, @Body() body: RegisterCertificateDto): Promise<void> {
    return this.jointCertificatesService.registerCertificate(userId, body);
  }

  @Delete(':id')
  @HttpCode(204)
  unregisterCertificate(@CurrentUserId() userId: string, @Param() { id }: IdParamsDto): Promise<void> {
    return this.jointCertificatesService.unregisterCertificate(userId, id);
  }

  @Post('transfers')
  @ZodResponse({ status: 201, type: TransferDto })
  createTransfer(@CurrentUserId() userId: string, @Body() body: TransferContentDto): Promise<TransferDto> {
    return this.transfersService.createTransfer(userId, body);
  }

  @Post('transfers/redeem')
  @ZodResponse({ status: 200, type: TransferContentDto })
  redeemTransfer(@CurrentUserId() userId: string, @Body() { code }: RedeemTransferDto): Promise<TransferContentDto> {
    return this.transfersService.redeemTransfer(userId, code);
  }
}
