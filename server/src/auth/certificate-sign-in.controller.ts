import { Body, Controller, Get, Post, Req, Res } from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { ZodResponse } from 'nestjs-zod';
import { ApprovalRequestsService } from '../certificates/approval-requests.service.js';
import { ApprovalRequestDto, ProviderListDto } from '../certificates/dto/approval.dto.js';
import { Public } from '../rate-limits/public.decorator.js';
import { TokensDto } from '../sessions/dto/tokens.dto.js';
import { TokenTransportService } from '../sessions/token-transport.service.js';
import {
  ApprovalStatusDto,
  CertificateSignInDto,
  PollApprovalDto,
  RequestApprovalDto,
} from './dto/certificate-sign-in.dto.js';
import { JointSignInService } from './joint-sign-in.service.js';
import { ProviderSignInService } from './provider-sign-in.service.js';

@Public()
@Controller('auth/cert')
export class CertificateSignInController {
  constructor(
    private readonly approvalRequestsService: ApprovalRequestsService,
    private readonly providerSignInService: ProviderSignInService,
    private readonly jointSignInService: JointSignInService,
    private readonly tokenTransport: TokenTransportService,
  ) {}

  @Get('providers')
  @ZodResponse({ status: 200, type: ProviderListDto })
  async listProviders(): Promise<ProviderListDto> {
    return { items: await this.approvalRequestsService.listProviders() };
  }

  @Post('requests')
  @ZodResponse({ status: 201, type: ApprovalRequestDto })
  requestApproval(@Body() body: RequestApprovalDto, @Req() request: FastifyRequest): Promise<ApprovalRequestDto> {
    const deviceToken = body.deviceToken ?? this.tokenTransport.readDeviceCookie(request);
    return this.providerSignInService.requestApproval({ ...body, deviceToken });
  }

  @Post('requests/poll')
  @ZodResponse({ status: 200, type: ApprovalStatusDto })
  pollApproval(@Body() body: PollApprovalDto): Promise<ApprovalStatusDto> {
    return this.providerSignInService.pollApproval(body);
  }

  @Post()
  @ZodResponse({ status: 200, type: TokensDto })
  async signIn(
    @Body() body: CertificateSignInDto,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<TokensDto> {
    const { credential, device, deviceToken = this.tokenTransport.readDeviceCookie(reply.request) } = body;
    const tokens =
      credential.type === 'provider'
        ? await this.providerSignInService.signIn(credential.requestToken, device)
        : await this.jointSignInService.signIn(credential, device, deviceToken);
    return this.tokenTransport.deliverTokens(reply, tokens);
  }
}
