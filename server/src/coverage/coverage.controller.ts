import { Controller, Get } from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { CurrentUserId } from '../common/http/principal.decorator.js';
import { CoverageService } from './coverage.service.js';
import { CoverageDto } from './dto/coverage.dto.js';

@Controller('coverage')
export class CoverageController {
  constructor(private readonly coverageService: CoverageService) {}

  @Get()
  @ZodResponse({ status: 200, type: CoverageDto })
  getCoverage(@CurrentUserId() userId: string): Promise<CoverageDto> {
    return this.coverageService.getCoverage(userId);
  }
}
