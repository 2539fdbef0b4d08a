import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Param,
  Post,
  Put,
  Query,
  Req,
  type StreamableFile,
} from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { ZodResponse } from 'nestjs-zod';
import { IdParamsDto } from '../common/id-params.dto.js';
import { FileQueryDto } from '../files/dto/file.dto.js';
import { ApiFileBody, ApiFileResponse, createFileResponse, processUpload } from '../files/file-http.js';
import { StaffAccount } from '../staff/staff-account.entity.js';
import { CurrentStaff, StaffOnly } from '../staff/staff.guard.js';
import { decodeCoverImage } from './cover-image.js';
import { CultureEditingService } from './culture-editing.service.js';
import { CultureImportService } from './culture-import.service.js';
import { CultureService } from './culture.service.js';
import { DailyLiteratureService, PLANNED_DAY_COUNT } from './daily-literature.service.js';
import {
  CreateCultureItemDto,
  DailyPlanDto,
  EditedItemDto,
  EditedItemPageDto,
  EditedItemQueryDto,
  ImportQueryDto,
  ImportResultDto,
  mapToEditedItemDto,
  UpdateCultureItemDto,
} from './dto/culture-editing.dto.js';
import { LanguageQueryDto } from './dto/culture.dto.js';

@StaffOnly('editor')
@Controller('staff/culture')
export class CultureEditingController {
  constructor(
    private readonly cultureService: CultureService,
    private readonly dailyService: DailyLiteratureService,
    private readonly editingService: CultureEditingService,
    private readonly importService: CultureImportService,
  ) {}

  @Get()
  @ZodResponse({ status: 200, type: EditedItemPageDto })
  listItems(@Query() query: EditedItemQueryDto): Promise<EditedItemPageDto> {
    return this.editingService.listItems(query);
  }

  @Get('daily')
  @ZodResponse({ status: 200, type: DailyPlanDto })
  async getDailyPlan(@Query() { language }: LanguageQueryDto): Promise<DailyPlanDto> {
    const assignments = await this.dailyService.listAssignments(language, PLANNED_DAY_COUNT);
    return { items: assignments.map(({ date, item }) => ({ ...item, date, isScheduled: item.dailyDate === date })) };
  }

  @Get('images/:id')
  @ApiFileResponse()
  async readImage(@Param() { id }: IdParamsDto, @Query() { variant }: FileQueryDto): Promise<StreamableFile> {
    return createFileResponse(await this.cultureService.readImage(id, variant));
  }

  @Post('imports')
  @ApiFileBody()
  @ZodResponse({ status: 200, type: ImportResultDto })
  async importFile(
    @CurrentStaff() editor: StaffAccount,
    @Query() query: ImportQueryDto,
    @Req() request: FastifyRequest,
  ): Promise<ImportResultDto> {
    return processUpload(request, (bytes) => this.importService.importFile(editor, bytes, query));
  }

  @Post()
  @ZodResponse({ status: 201, type: EditedItemDto })
  async createItem(@CurrentStaff() editor: StaffAccount, @Body() body: CreateCultureItemDto): Promise<EditedItemDto> {
    return mapToEditedItemDto(await this.editingService.createItem(editor, body));
  }

  @Get(':id')
  @ZodResponse({ status: 200, type: EditedItemDto })
  async getItem(@Param() { id }: IdParamsDto): Promise<EditedItemDto> {
    return mapToEditedItemDto(await this.editingService.getItem(id));
  }

  @Put(':id')
  @ZodResponse({ status: 200, type: EditedItemDto })
  async updateItem(
    @CurrentStaff() editor: StaffAccount,
    @Param() { id }: IdParamsDto,
    @Body() body: UpdateCultureItemDto,
  ): Promise<EditedItemDto> {
    return mapToEditedItemDto(await this.editingService.updateItem(editor, id, body));
  }

  @Delete(':id')
  @HttpCode(204)
  deleteItem(@Param() { id }: IdParamsDto): Promise<void> {
    return this.editingService.deleteItem(id);
  }

  @Post(':id/image')
  @ApiFileBody()
  @ZodResponse({ status: 200, type: EditedItemDto })
  async saveImage(@Param() { id }: IdParamsDto, @Req() request: FastifyRequest): Promise<EditedItemDto> {
    const image = await processUpload(request, decodeCoverImage);
    return mapToEditedItemDto(await this.editingService.replaceImage(id, image));
  }

  @Delete(':id/image')
  @ZodResponse({ status: 200, type: EditedItemDto })
  async removeImage(@Param() { id }: IdParamsDto): Promise<EditedItemDto> {
    return mapToEditedItemDto(await this.editingService.replaceImage(id, null));
  }
}
