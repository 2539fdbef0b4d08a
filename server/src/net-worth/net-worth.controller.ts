import { Controller, Get, Query } from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { CurrentUserId } from '../common/http/principal.decorator.js';
import { AssetOverviewDto, HistoryQueryDto, NetWorthHistoryDto } from './dto/net-worth.dto.js';
import { NetWorthService } from './net-worth.service.js';

@Controller('assets')
export class NetWorthController {
  constructor(private readonly netWorthService: NetWorthService) {}

  @Get()
  @ZodResponse({ status: 200, type: AssetOverviewDto })
  getOverview(@CurrentUserId() userId: string): Promise<AssetOverviewDto> {
    return this.netWorthService.getOverview(userId);
  }

  @Get('history')
  @ZodResponse({ status: 200, type: NetWorthHistoryDto })
  getHistory(@CurrentUserId() userId: string, @Query() { range }: HistoryQueryDto): Promise<NetWorthHistoryDto> {
    return this.netWorthService.getHistory(userId, range);
  }
}
