import { Body, Controller, HttpCode, Post, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { ZodResponse } from 'nestjs-zod';
import { Public } from '../rate-limits/public.decorator.js';
import { TokensDto } from '../sessions/dto/tokens.dto.js';
import { TokenTransportService } from '../sessions/token-transport.service.js';
import { VerifyCodeDto } from '../verification-codes/dto/verification.dto.js';
import {
  CompleteJoinDto,
  NormalizedDetailDto,
  PersonalDetailsDto,
  SmsVerificationDto,
  ValidateDetailDto,
  ValidatePinDto,
  VerificationResultDto,
} from './dto/join.dto.js';
import { EnrollmentService } from './enrollment.service.js';
import { parseBirthDate, parseName } from './personal-details.js';
import { PhoneVerificationsService } from './phone-verifications.service.js';

@Public()
@Controller('join')
export class JoinController {
  constructor(
    private readonly phoneVerificationsService: PhoneVerificationsService,
    private readonly enrollmentService: EnrollmentService,
    private readonly tokenTransport: TokenTransportService,
  ) {}

  /** Lets a client check each answer at its own step, by the rules that `/join/sms` applies. */
  @Post('validate-detail')
  @ZodResponse({ status: 200, type: NormalizedDetailDto })
  validateDetail(@Body() { field, value }: ValidateDetailDto): NormalizedDetailDto {
    return { value: field === 'name' ? parseName(value) : parseBirthDate(value) };
  }

  @Post('sms')
  @ZodResponse({ status: 201, type: SmsVerificationDto })
  sendCode(@Body() body: PersonalDetailsDto): Promise<SmsVerificationDto> {
    return this.phoneVerificationsService.startVerification(body);
  }

  @Post('verify')
  @ZodResponse({ status: 200, type: VerificationResultDto })
  verifyCode(@Body() body: VerifyCodeDto): Promise<VerificationResultDto> {
    return this.phoneVerificationsService.completeVerification(body);
  }

  @Post('validate-pin')
  @HttpCode(204)
  validatePin(@Body() body: ValidatePinDto): Promise<void> {
    return this.enrollmentService.validateNewPin(body);
  }

  @Post('complete')
  @ZodResponse({ status: 201, type: TokensDto })
  async completeJoin(
    @Body() body: CompleteJoinDto,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<TokensDto> {
    return this.tokenTransport.deliverTokens(reply, await this.enrollmentService.completeJoin(body));
  }
}
