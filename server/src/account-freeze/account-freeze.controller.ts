import { Body, Controller, Get, HttpCode, Post } from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { CurrentSessionId, CurrentUserId } from '../common/http/principal.decorator.js';
import { mapToProfileDto, ProfileDto } from '../users/dto/profile.dto.js';
import { AccountFreezeService } from './account-freeze.service.js';
import { LiftFreezeDto, LiftHoldDto } from './dto/account-freeze.dto.js';

@Controller('account-freeze')
export class AccountFreezeController {
  constructor(private readonly freezeService: AccountFreezeService) {}

  @Post()
  @ZodResponse({ status: 200, type: ProfileDto })
  async freezeAccount(@CurrentSessionId() sessionId: string): Promise<ProfileDto> {
    return mapToProfileDto(await this.freezeService.freezeAccount(sessionId));
  }

  @Get('hold')
  @ZodResponse({ status: 200, type: LiftHoldDto })
  getLiftHold(@CurrentUserId() userId: string): Promise<LiftHoldDto> {
    return this.freezeService.getLiftHold(userId);
  }

  @Post('lift')
  @HttpCode(204)
  liftFreeze(@CurrentUserId() userId: string, @Body() body: LiftFreezeDto): Promise<void> {
    return this.freezeService.liftFreeze(userId, body);
  }
}
