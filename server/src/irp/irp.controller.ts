import { Body, Controller, Delete, Get, HttpCode, Param, Post, Query, Req, type StreamableFile } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { ZodResponse } from 'nestjs-zod';
import { CurrentUserId } from '../common/http/principal.decorator.js';
import { IdParamsDto } from '../common/id-params.dto.js';
import { FileQueryDto } from '../files/dto/file.dto.js';
import { ApiFileBody, ApiFileResponse, createFileResponse, processUpload } from '../files/file-http.js';
import { IrpApplicationDto, IrpApplicationListDto, mapToIrpApplicationDto, SaveIrpDraftDto } from './dto/irp.dto.js';
import { IrpApplicationsService } from './irp-applications.service.js';
import { IrpFilingService } from './irp-filing.service.js';

@Controller('irp')
export class IrpController {
  constructor(
    private readonly applicationsService: IrpApplicationsService,
    private readonly filingService: IrpFilingService,
  ) {}

  @Get()
  @ZodResponse({ status: 200, type: IrpApplicationListDto })
  async listApplications(@CurrentUserId() userId: string): Promise<IrpApplicationListDto> {
    const applications = await this.applicationsService.listApplications(userId);
    return {
      items: applications.map(mapToIrpApplicationDto),
      maxMonthlyKrw: await this.filingService.getMaxMonthlyKrw(userId),
    };
  }

  @Post()
  @ZodResponse({ status: 201, type: IrpApplicationDto })
  async saveDraft(@CurrentUserId() userId: string, @Body() body: SaveIrpDraftDto): Promise<IrpApplicationDto> {
    return this.describeApplication(userId, await this.filingService.saveDraft(userId, body));
  }

  @Delete(':id')
  @HttpCode(204)
  deleteDraft(@CurrentUserId() userId: string, @Param() { id }: IdParamsDto): Promise<void> {
    return this.filingService.deleteDraft(userId, id);
  }

  @Post(':id/photo')
  @ApiFileBody()
  @ZodResponse({ status: 201, type: IrpApplicationDto })
  async savePhoto(
    @CurrentUserId() userId: string,
    @Param() { id }: IdParamsDto,
    @Req() request: FastifyRequest,
  ): Promise<IrpApplicationDto> {
    await processUpload(request, (bytes) => this.filingService.savePhoto(userId, id, bytes));
    return this.describeApplication(userId, id);
  }

  @Get(':id/photo')
  @ApiFileResponse()
  async readPhoto(
    @CurrentUserId() userId: string,
    @Param() { id }: IdParamsDto,
    @Query() { variant }: FileQueryDto,
  ): Promise<StreamableFile> {
    const application = await this.applicationsService.getApplication({ id, userId });
    return createFileResponse(await this.applicationsService.readPhoto(application, variant));
  }

  @Post(':id/submit')
  @ZodResponse({ status: 200, type: IrpApplicationDto })
  async submitApplication(@CurrentUserId() userId: string, @Param() { id }: IdParamsDto): Promise<IrpApplicationDto> {
    await this.filingService.submitApplication(userId, id);
    return this.describeApplication(userId, id);
  }

  private async describeApplication(userId: string, id: string): Promise<IrpApplicationDto> {
    return mapToIrpApplicationDto(await this.applicationsService.getApplication({ id, userId }));
  }
}
