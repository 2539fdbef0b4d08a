import { Body, Controller, Delete, Get, HttpCode, Param, Post, Put, Query } from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { CurrentUserId } from '../common/http/principal.decorator.js';
import { IdParamsDto } from '../common/id-params.dto.js';
import {
  CreateScheduleItemDto,
  DueDateListDto,
  OccurrenceDto,
  OccurrenceListDto,
  ScheduleMonthDto,
  ScheduleQueryDto,
  ShortfallResultDto,
  UpdateScheduleItemDto,
} from './dto/schedule.dto.js';
import { ScheduleItemsService } from './schedule-items.service.js';
import { ScheduleService } from './schedule.service.js';

@Controller('schedule')
export class ScheduleController {
  constructor(
    private readonly scheduleService: ScheduleService,
    private readonly itemsService: ScheduleItemsService,
  ) {}

  @Get()
  @ZodResponse({ status: 200, type: ScheduleMonthDto })
  listMonth(@CurrentUserId() userId: string, @Query() { month }: ScheduleQueryDto): Promise<ScheduleMonthDto> {
    return this.scheduleService.listMonth(userId, month);
  }

  @Get('upcoming')
  @ZodResponse({ status: 200, type: OccurrenceListDto })
  listUpcoming(@CurrentUserId() userId: string): Promise<OccurrenceListDto> {
    return this.scheduleService.listUpcoming(userId);
  }

  @Get('due-dates')
  @ZodResponse({ status: 200, type: DueDateListDto })
  listDueDates(@CurrentUserId() userId: string): Promise<DueDateListDto> {
    return this.scheduleService.listDueDates(userId);
  }

  @Get('shortfall')
  @ZodResponse({ status: 200, type: ShortfallResultDto })
  getShortfall(@CurrentUserId() userId: string): Promise<ShortfallResultDto> {
    return this.scheduleService.forecastPayments(userId);
  }

  @Post()
  @ZodResponse({ status: 201, type: OccurrenceDto })
  createItem(@CurrentUserId() userId: string, @Body() body: CreateScheduleItemDto): Promise<OccurrenceDto> {
    return this.itemsService.createItem(userId, body);
  }

  @Put(':id')
  @ZodResponse({ status: 200, type: OccurrenceDto })
  updateItem(
    @CurrentUserId() userId: string,
    @Param() { id }: IdParamsDto,
    @Body() body: UpdateScheduleItemDto,
  ): Promise<OccurrenceDto> {
    return this.itemsService.updateItem(userId, id, body);
  }

  @Delete(':id')
  @HttpCode(204)
  deleteItem(@CurrentUserId() userId: string, @Param() { id }: IdParamsDto): Promise<void> {
    return this.itemsService.deleteItem(userId, id);
  }
}
