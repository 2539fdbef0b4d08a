import { Body, Controller, Delete, Get, HttpCode, Param, Post, Put, Query } from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { CurrentUserId } from '../common/http/principal.decorator.js';
import { IdParamsDto } from '../common/id-params.dto.js';
import {
  CreateScheduleItemDto,
  OccurrenceDto,
  OccurrenceListDto,
  ScheduleMonthDto,
  ScheduleQueryDto,
  UpdateScheduleItemDto,
} from './dto/schedule.dto.js';
import { ScheduleService } from './schedule.service.js';

@Controller('schedule')
export class ScheduleController {
  constructor(private readonly scheduleService: ScheduleService) {}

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

  @Post()
  @ZodResponse({ status: 201, type: OccurrenceDto })
  createItem(@CurrentUserId() userId: string, @Body() body: CreateScheduleItemDto): Promise<OccurrenceDto> {
    return this.scheduleService.createItem(userId, body);
  }

  @Put(':id')
  @ZodResponse({ status: 200, type: OccurrenceDto })
  updateItem(
    @CurrentUserId() userId: string,
    @Param() { id }: IdParamsDto,
    @Body() body: UpdateScheduleItemDto,
  ): Promise<OccurrenceDto> {
    return this.scheduleService.updateItem(userId, id, body);
  }

  @Delete(':id')
  @HttpCode(204)
  deleteItem(@CurrentUserId() userId: string, @Param() { id }: IdParamsDto): Promise<void> {
    return this.scheduleService.deleteItem(userId, id);
  }
}
