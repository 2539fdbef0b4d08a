import { Body, Controller, Get, Param, Post, Query, type StreamableFile } from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { IdParamsDto } from '../common/id-params.dto.js';
import { FileQueryDto } from '../files/dto/file.dto.js';
import { ApiFileResponse, createFileResponse } from '../files/file-http.js';
import { FilesService } from '../files/files.service.js';
import { QueueSummaryDto } from '../staff/dto/review.dto.js';
import { StaffAccount } from '../staff/staff-account.entity.js';
import { CurrentStaff, StaffOnly } from '../staff/staff.guard.js';
import { ClaimQueueService } from './claim-queue.service.js';
import { ClaimReviewsService } from './claim-reviews.service.js';
import {
  ClaimDecisionDto,
  ClaimQueuePageDto,
  ClaimQueueQueryDto,
  ClaimReviewDto,
  StartReviewDto,
} from './dto/claim-review.dto.js';
import { DocumentParamsDto } from './dto/claim.dto.js';

@StaffOnly('reviewer')
@Controller('staff/claims')
export class ClaimReviewsController {
  constructor(
    private readonly filesService: FilesService,
    private readonly queueService: ClaimQueueService,
    private readonly reviewsService: ClaimReviewsService,
  ) {}

  @Get()
  @ZodResponse({ status: 200, type: ClaimQueuePageDto })
  listClaims(@CurrentStaff() reviewer: StaffAccount, @Query() query: ClaimQueueQueryDto): Promise<ClaimQueuePageDto> {
    return this.queueService.listClaims(reviewer.id, query);
  }

  @Get('summary')
  @ZodResponse({ status: 200, type: QueueSummaryDto })
  summarizeClaims(@CurrentStaff() reviewer: StaffAccount): Promise<QueueSummaryDto> {
    return this.queueService.summarizeClaims(reviewer.id);
  }

  @Get(':id')
  @ZodResponse({ status: 200, type: ClaimReviewDto })
  getClaim(@Param() { id }: IdParamsDto): Promise<ClaimReviewDto> {
    return this.queueService.describeClaim(id);
  }

  @Get(':id/documents/:documentId')
  @ApiFileResponse()
  async readDocument(
    @CurrentStaff() reviewer: StaffAccount,
    @Param() { id, documentId }: DocumentParamsDto,
    @Query() { variant }: FileQueryDto,
  ): Promise<StreamableFile> {
    const { fileId, fileName } = await this.reviewsService.openDocument(reviewer, id, documentId, variant);
    return createFileResponse(await this.filesService.readFile(fileId, variant), fileName);
  }

  @Post(':id/review')
  @ZodResponse({ status: 200, type: ClaimReviewDto })
  async startReview(
    @CurrentStaff() reviewer: StaffAccount,
    @Param() { id }: IdParamsDto,
    @Body() { version }: StartReviewDto,
  ): Promise<ClaimReviewDto> {
    await this.reviewsService.applyAction(reviewer, id, version, { type: 'in_review' });
    return this.queueService.describeClaim(id);
  }

  @Post(':id/decision')
  @ZodResponse({ status: 200, type: ClaimReviewDto })
  async decideClaim(
    @CurrentStaff() reviewer: StaffAccount,
    @Param() { id }: IdParamsDto,
    @Body() { version, decision }: ClaimDecisionDto,
  ): Promise<ClaimReviewDto> {
    await this.reviewsService.applyAction(reviewer, id, version, decision);
    return this.queueService.describeClaim(id);
  }
}
