import { Controller, Get } from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { ExchangeRateListDto } from './dto/exchange-rate.dto.js';
import { ExchangeRatesService } from './exchange-rates.service.js';

@Controller('exchange-rates')
export class ExchangeRatesController {
  constructor(private readonly ratesService: ExchangeRatesService) {}

  @Get()
  @ZodResponse({ status: 200, type: ExchangeRateListDto })
  async listRates(): Promise<ExchangeRateListDto> {
    return { items: await this.ratesService.listRates() };
  }
}
