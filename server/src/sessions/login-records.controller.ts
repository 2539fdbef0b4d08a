import { Controller, Get, Query } from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { CurrentUserId } from '../common/http/principal.decorator.js';
import { PageQueryDto } from '../common/pagination.js';
import { LoginRecordPageDto } from './dto/login-record.dto.js';
import { LoginRecordsService } from './login-records.service.js';

@Controller('login-records')
export class LoginRecordsController {
  constructor(private readonly loginRecordsService: LoginRecordsService) {}

  @Get()
  @ZodResponse({ status: 200, type: LoginRecordPageDto })
  listRecords(@CurrentUserId() userId: string, @Query() { cursor }: PageQueryDto): Promise<LoginRecordPageDto> {
    return this.loginRecordsService.listRecords(userId, cursor);
  }
}
