import { Body, Controller, Get, HttpCode, Post, Put } from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { CurrentUserId } from '../common/http/principal.decorator.js';
import { ContributionDto, SalaryBandDto, TaxCreditDto, TaxCreditPreviewDto } from './dto/tax-credit.dto.js';
import { TaxCreditService } from './tax-credit.service.js';

@Controller('tax-credit')
export class TaxCreditController {
  constructor(private readonly taxCreditService: TaxCreditService) {}

  @Get()
  @ZodResponse({ status: 200, type: TaxCreditDto })
  getEstimate(@CurrentUserId() userId: string): Promise<TaxCreditDto> {
    return this.taxCreditService.getEstimate(userId);
  }

  @Post('preview')
  @ZodResponse({ status: 200, type: TaxCreditPreviewDto })
  previewContribution(@CurrentUserId() userId: string, @Body() body: ContributionDto): Promise<TaxCreditPreviewDto> {
    return this.taxCreditService.previewContribution(userId, body);
  }

  @Put('salary-band')
  @HttpCode(204)
  saveSalaryBand(@CurrentUserId() userId: string, @Body() { salaryBand }: SalaryBandDto): Promise<void> {
    return this.taxCreditService.saveSalaryBand(userId, salaryBand);
  }
}
