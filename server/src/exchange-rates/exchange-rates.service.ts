import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import Big from 'big.js';
import { Repository } from 'typeorm';
import { z } from 'zod';
import { findLatestBusinessDay } from '../common/business-days.js';
import { addToDate, getCurrentHour, getToday } from '../common/dates.js';
import { createRowLoader } from '../database/row-loader.js';
import { ExchangeRateGateway } from '../gateways/exchange-rates/exchange-rate.gateway.js';
import type { JobDefinition } from '../jobs/job-definition.js';
import { JobRunner } from '../jobs/job-runner.service.js';
import type { KnownRate } from './dto/exchange-rate.dto.js';
import { ExchangeRate } from './exchange-rate.entity.js';

/** Rates are published at about 11:00 in Seoul. */
const RATE_DUE_HOUR = 12;
/** Longer than the longest run of holidays. */
const MAX_LOOKBACK_DAY_COUNT = 14;

/** Every caller loads the whole table. */
const ALL_RATES_KEY = 'all';

/** Runs hourly, so a late or failed publication is picked up on the same day. */
export const REFRESH_RATES_JOB: JobDefinition<unknown> = {
  name: 'refresh_exchange_rates',
  payloadSchema: z.unknown(),
  cronExpression: '30 * * * *',
  runsAtStartup: true,
};

@Injectable()
export class ExchangeRatesService implements OnModuleInit {
  private readonly loadRates = createRowLoader(
    () => this.findRates(),
    () => ALL_RATES_KEY,
  );

  constructor(
    @InjectRepository(ExchangeRate) private readonly rates: Repository<ExchangeRate>,
    private readonly jobRunner: JobRunner,
    private readonly gateway: ExchangeRateGateway,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerHandler(REFRESH_RATES_JOB, () => this.refreshRates());
  }

  listRates(): Promise<KnownRate[]> {
    return this.loadRates(ALL_RATES_KEY);
  }

  /** Stores the latest published rates, if they are newer than the stored ones. */
  async refreshRates(): Promise<void> {
    const [latestRate] = await this.rates.find({ order: { rateDate: 'DESC' }, take: 1 });
    const recentDates = Array.from({ length: MAX_LOOKBACK_DAY_COUNT }, (_, index) =>
      addToDate(getToday(), { days: -index }),
    );
    for (const rateDate of recentDates.filter((date) => !latestRate || date > latestRate.rateDate)) {
      const dailyRates = (await this.gateway.listRates(rateDate)).filter(
        ({ currency, rateKrw }) => currency !== 'KRW' && new Big(rateKrw).gt(0),
      );
      if (dailyRates.length > 0) {
        await this.rates.upsert(
          dailyRates.map((rate) => ({ ...rate, rateDate })),
          ['currency'],
        );
        return;
      }
    }
  }

  private async findRates(): Promise<KnownRate[]> {
    const today = getToday();
    const expectedDate = await findLatestBusinessDay(
      getCurrentHour() >= RATE_DUE_HOUR ? today : addToDate(today, { days: -1 }),
    );
    const rates = await this.rates.find({ order: { currency: 'ASC' } });
    return rates.map((rate) => ({ ...rate, isStale: rate.rateDate < expectedDate }));
  }
}
