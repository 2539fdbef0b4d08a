import { Body, Controller, Delete, Get, HttpCode, Param, Post } from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { BlockedWhenFrozen } from '../common/http/blocked-when-frozen.decorator.js';
import { CurrentUserId } from '../common/http/principal.decorator.js';
import { IdParamsDto } from '../common/id-params.dto.js';
import { DeletionRequestsService } from './deletion-requests.service.js';
import {
  CreateDeletionRequestDto,
  DeletionRequestDto,
  DeletionRequestListDto,
  mapToDeletionRequestDto,
} from './dto/deletion-request.dto.js';

@Controller('deletion-requests')
export class DeletionRequestsController {
  constructor(private readonly requestsService: DeletionRequestsService) {}

  @Get()
  @ZodResponse({ status: 200, type: DeletionRequestListDto })
  listRequests(@CurrentUserId() userId: string): Promise<DeletionRequestListDto> {
    return this.requestsService.listRequests(userId);
  }

  @BlockedWhenFrozen()
  @Post()
  @ZodResponse({ status: 201, type: DeletionRequestDto })
  async createRequest(
    @CurrentUserId() userId: string,
    @Body() body: CreateDeletionRequestDto,
  ): Promise<DeletionRequestDto> {
    return mapToDeletionRequestDto(await this.requestsService.createRequest(userId, body));
  }

  @Delete(':id/closure')
  @HttpCode(204)
  cancelClosure(@CurrentUserId() userId: string, @Param() { id }: IdParamsDto): Promise<void> {
    return this.requestsService.cancelClosure(userId, id);
  }
}
