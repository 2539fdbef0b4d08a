import type { CookieSerializeOptions } from '@fastify/cookie';
import { Body, Controller, Delete, Get, HttpCode, Inject, Post, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { ZodResponse } from 'nestjs-zod';
import { API_PREFIX } from '../common/http/api-prefix.js';
import { CONFIG, type Config } from '../config/config.js';
import { Public } from '../rate-limits/public.decorator.js';
import {
  CompleteSetupDto,
  mapToStaffAccountDto,
  SetupDetailsDto,
  StaffAccountDto,
  StaffSignInDto,
  StartSetupDto,
} from './dto/staff.dto.js';
import { StaffAccount } from './staff-account.entity.js';
import { StaffCredentialsService } from './staff-credentials.service.js';
import { STAFF_SESSION_COOKIE, StaffSessionsService } from './staff-sessions.service.js';
import { CurrentStaff, StaffOnly } from './staff.guard.js';

@Controller('staff')
export class StaffSignInController {
  private readonly cookieOptions: CookieSerializeOptions;

  constructor(
    @Inject(CONFIG) config: Config,
    private readonly credentialsService: StaffCredentialsService,
    private readonly sessionsService: StaffSessionsService,
  ) {
    this.cookieOptions = {
      httpOnly: true,
      sameSite: 'strict',
      secure: config.SECURE_COOKIES,
      path: `${API_PREFIX}/staff`,
    };
  }

  @Public()
  @Post('session')
  @ZodResponse({ status: 201, type: StaffAccountDto })
  async signIn(
    @Body() body: StaffSignInDto,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<StaffAccountDto> {
    const account = await this.credentialsService.verifyCredentials(body);
    reply.setCookie(STAFF_SESSION_COOKIE, await this.sessionsService.createSession(account.id), this.cookieOptions);
    return mapToStaffAccountDto(account);
  }

  @StaffOnly()
  @Get('session')
  @ZodResponse({ status: 200, type: StaffAccountDto })
  getAccount(@CurrentStaff() account: StaffAccount): StaffAccountDto {
    return mapToStaffAccountDto(account);
  }

  @StaffOnly()
  @Delete('session')
  @HttpCode(204)
  async signOut(@Res({ passthrough: true }) reply: FastifyReply): Promise<void> {
    await this.sessionsService.revokeSession(reply.request.cookies[STAFF_SESSION_COOKIE] ?? '');
    reply.clearCookie(STAFF_SESSION_COOKIE, this.cookieOptions);
  }

  @Public()
  @Post('setup/start')
  @ZodResponse({ status: 200, type: SetupDetailsDto })
  startSetup(@Body() { setupToken }: StartSetupDto): Promise<SetupDetailsDto> {
    return this.credentialsService.getSetupDetails(setupToken);
  }

  @Public()
  @Post('setup/complete')
  @HttpCode(204)
  completeSetup(@Body() body: CompleteSetupDto): Promise<void> {
    return this.credentialsService.completeSetup(body);
  }
}
