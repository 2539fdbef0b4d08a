import { Body, Controller, Get, Param, Post, Query, type StreamableFile } from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { IdParamsDto } from '../common/id-params.dto.js';
import { ApiFileResponse, createFileResponse } from '../files/file-http.js';
import { QueueSummaryDto } from '../staff/dto/review.dto.js';
import { StaffAccount } from '../staff/staff-account.entity.js';
import { CurrentStaff, StaffOnly } from '../staff/staff.guard.js';
import {
  IrpDecisionDto,
  IrpQueuePageDto,
  IrpQueueQueryDto,
  IrpReviewDto,
  mapToIrpReviewDto,
} from './dto/irp-review.dto.js';
import { IrpReviewsService } from './irp-reviews.service.js';

@StaffOnly('reviewer')
@Controller('staff/irp')
export class IrpReviewsController {
  constructor(private readonly reviewsService: IrpReviewsService) {}

  @Get()
  @ZodResponse({ status: 200, type: IrpQueuePageDto })
  listApplications(@Query() query: IrpQueueQueryDto): Promise<IrpQueuePageDto> {
    return this.reviewsService.listApplications(query);
  }

  @Get('summary')
  @ZodResponse({ status: 200, type: QueueSummaryDto })
  summarizeApplications(): Promise<QueueSummaryDto> {
    return this.reviewsService.summarizeApplications();
  }

  @Get(':id')
  @ZodResponse({ status: 200, type: IrpReviewDto })
  async getApplication(@Param() { id }: IdParamsDto): Promise<IrpReviewDto> {
    return mapToIrpReviewDto(await this.reviewsService.getApplication(id));
  }

  @Get(':id/photo')
  @ApiFileResponse()
  async readPhoto(@CurrentStaff() reviewer: StaffAccount, @Param() { id }: IdParamsDto): Promise<StreamableFile> {
    return createFileResponse(await this.reviewsService.readPhoto(reviewer, id));
  }

  @Post(':id/decision')
  @ZodResponse({ status: 200, type: IrpReviewDto })
  async decideApplication(
    @CurrentStaff() reviewer: StaffAccount,
    @Param() { id }: IdParamsDto,
    @Body() body: IrpDecisionDto,
  ): Promise<IrpReviewDto> {
    await this.reviewsService.decideApplication(reviewer, id, body);
    return mapToIrpReviewDto(await this.reviewsService.getApplication(id));
  }
}
