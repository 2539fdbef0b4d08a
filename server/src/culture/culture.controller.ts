import { Controller, Get, Param, Query, Res, type StreamableFile } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { ZodResponse } from 'nestjs-zod';
import { getToday, SECONDS_PER_DAY } from '../common/dates.js';
import { IdParamsDto } from '../common/id-params.dto.js';
import { FileQueryDto } from '../files/dto/file.dto.js';
import { ApiFileResponse, createFileResponse } from '../files/file-http.js';
import { Public } from '../rate-limits/public.decorator.js';
import { createPublishedFilter, CultureService } from './culture.service.js';
import { DailyLiteratureService, PLANNED_DAY_COUNT } from './daily-literature.service.js';
import {
  CultureItemDto,
  CulturePageDto,
  CultureQueryDto,
  DailyLiteratureListDto,
  getFirstLine,
  LanguageQueryDto,
  mapToCultureItemDto,
  TodayLiteratureDto,
} from './dto/culture.dto.js';

/** A new image has a new id. The web app may be on another origin than the API. */
const IMAGE_HEADERS = {
  'cache-control': `public, max-age=${30 * SECONDS_PER_DAY}, immutable`,
  'cross-origin-resource-policy': 'cross-origin',
};

@Public()
@Controller('culture')
export class CultureController {
  constructor(
    private readonly cultureService: CultureService,
    private readonly dailyService: DailyLiteratureService,
  ) {}

  @Get()
  @ZodResponse({ status: 200, type: CulturePageDto })
  listItems(@Query() query: CultureQueryDto): Promise<CulturePageDto> {
    return this.cultureService.listItems(query);
  }

  @Get('today')
  @ZodResponse({ status: 200, type: TodayLiteratureDto })
  async getTodayLiterature(@Query() { language }: LanguageQueryDto): Promise<TodayLiteratureDto> {
    const [assignment] = await this.dailyService.listForReader(language, 1);
    return { date: getToday(), item: assignment ? mapToCultureItemDto(assignment.item) : null };
  }

  @Get('daily')
  @ZodResponse({ status: 200, type: DailyLiteratureListDto })
  async listDailyLiterature(@Query() { language }: LanguageQueryDto): Promise<DailyLiteratureListDto> {
    const assignments = await this.dailyService.listForReader(language, PLANNED_DAY_COUNT);
    return {
      items: assignments.map(({ date, item }) => ({
        id: item.id,
        date,
        title: item.title,
        firstLine: getFirstLine(item),
      })),
    };
  }

  @Get('images/:id')
  @ApiFileResponse()
  async readImage(
    @Param() { id }: IdParamsDto,
    @Query() { variant }: FileQueryDto,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<StreamableFile> {
    const image = await this.cultureService.readImage(id, variant, createPublishedFilter());
    reply.headers(IMAGE_HEADERS);
    return createFileResponse(image);
  }

  @Get(':id')
  @ZodResponse({ status: 200, type: CultureItemDto })
  async getItem(@Param() { id }: IdParamsDto): Promise<CultureItemDto> {
    return mapToCultureItemDto(await this.cultureService.getItem(id));
  }
}
