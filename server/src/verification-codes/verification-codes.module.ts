import { Module } from '@nestjs/common';
import { VerificationCodesService } from './verification-codes.service.js';

@Module({ providers: [VerificationCodesService], exports: [VerificationCodesService] })
export class VerificationCodesModule {}
