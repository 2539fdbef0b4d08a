import { Controller, Get, HttpCode, Param, Post } from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import type { StaffAccount } from '../staff/staff-account.entity.js';
import { CurrentStaff, StaffOnly } from '../staff/staff.guard.js';
import { OperationsDto, StuckWorkParamsDto } from './dto/operations.dto.js';
import { RetriesService } from './retries.service.js';
import { StuckWorkService } from './stuck-work.service.js';

@StaffOnly('admin')
@Controller('staff/operations')
export class OperationsController {
  constructor(
    private readonly stuckWorkService: StuckWorkService,
    private readonly retriesService: RetriesService,
  ) {}

  @Get()
  @ZodResponse({ status: 200, type: OperationsDto })
  getOverview(): Promise<OperationsDto> {
    return this.stuckWorkService.getOverview();
  }

  @Post(':kind/:id/retry')
  @HttpCode(204)
  retryWork(@CurrentStaff() admin: StaffAccount, @Param() { kind, id }: StuckWorkParamsDto): Promise<void> {
    return this.retriesService.retryWork(admin, kind, id);
  }

  @Post('exchange-rates/retry')
  @HttpCode(204)
  retryExchangeRates(@CurrentStaff() admin: StaffAccount): Promise<void> {
    return this.retriesService.retryExchangeRates(admin);
  }
}
