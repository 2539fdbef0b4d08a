import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Gauge } from 'prom-client';
import { DataSource } from 'typeorm';
import { getInstantAfter } from '../common/dates.js';
import { DomainError } from '../common/errors/domain-error.js';
import { ExchangeRatesService } from '../exchange-rates/exchange-rates.service.js';
import { MetricsService } from '../metrics/metrics.service.js';
import type { OperationsDto, StuckWorkGroup } from './dto/operations.dto.js';
import {
  STUCK_AFTER_SECONDS,
  STUCK_WORK_KINDS,
  STUCK_WORK_SQL,
  type StuckWorkKind,
  type StuckWorkRow,
} from './stuck-work.query.js';

const LISTED_ITEM_COUNT = 20;

@Injectable()
export class StuckWorkService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly exchangeRatesService: ExchangeRatesService,
    private readonly metricsService: MetricsService,
  ) {}

  onModuleInit(): void {
    const gauge = new Gauge({
      name: 'ondam_stuck_work_items',
      help: "Items on the console's operations page",
      labelNames: ['kind'],
      registers: [this.metricsService.registry],
      collect: async () => {
        // Without the database this gauge is absent, and the other metrics are still served.
        const groups = await this.listGroups().catch(() => []);
        gauge.reset();
        groups.forEach(({ kind, totalCount }) => gauge.set({ kind }, totalCount));
      },
    });
  }

  async getOverview(): Promise<OperationsDto> {
    const [groups, rates] = await Promise.all([this.listGroups(), this.exchangeRatesService.listRates()]);
    const rateDates = rates.map(({ rateDate }) => rateDate).sort();
    return {
      checkedAt: new Date().toISOString(),
      groups,
      exchangeRates: {
        rateDate: rateDates.at(-1) ?? null,
        currencyCount: rates.length,
        staleCurrencies: rates.filter(({ isStale }) => isStale).map(({ currency }) => currency),
      },
    };
  }

  async getItem(kind: StuckWorkKind, id: string): Promise<StuckWorkRow> {
    const [row] = await this.dataSource.query<StuckWorkRow[]>(
      `SELECT * FROM (${STUCK_WORK_SQL}) work WHERE kind = $2 AND id = $3`,
      [getInstantAfter(-STUCK_AFTER_SECONDS), kind, id],
    );
    if (!row) {
      throw new DomainError('WORK_NOT_STUCK', `No stuck work has kind ${kind} and id ${id}`);
    }
    return row;
  }

  private async listGroups(): Promise<StuckWorkGroup[]> {
    const rows = await this.dataSource.query<(StuckWorkRow & { totalCount: number })[]>(
      `SELECT * FROM (
         SELECT *, (count(*) OVER (PARTITION BY kind))::integer AS "totalCount",
           row_number() OVER (PARTITION BY kind ORDER BY since, id) AS position
         FROM (${STUCK_WORK_SQL}) work
       ) numbered_work WHERE position <= $2 ORDER BY position`,
      [getInstantAfter(-STUCK_AFTER_SECONDS), LISTED_ITEM_COUNT],
    );
    return STUCK_WORK_KINDS.map((kind) => {
      const groupRows = rows.filter((row) => row.kind === kind);
      return { kind, totalCount: groupRows[0]?.totalCount ?? 0, items: groupRows.map(mapToItem) };
    });
  }
}

function mapToItem({ id, claimNo, attemptCount, since }: StuckWorkRow): StuckWorkGroup['items'][number] {
  const ageSeconds = Math.max(0, Math.floor((Date.now() - since.getTime()) / 1000));
  return { id, claimNo, attemptCount, since: since.toISOString(), ageSeconds };
}
