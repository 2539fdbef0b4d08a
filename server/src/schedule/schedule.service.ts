import { Injectable } from '@nestjs/common';
import { AssetsService } from '../assets/assets.service.js';
import type { AssetDto } from '../assets/dto/asset.dto.js';
import { addToDate, getToday } from '../common/dates.js';
import { sumKrw } from '../common/money.js';
import { ContractsService } from '../contracts/contracts.service.js';
import { TransactionsService } from '../transactions/transactions.service.js';
import type {
  DueDateListDto,
  OccurrenceDto,
  OccurrenceListDto,
  ScheduleMonthDto,
  Shortfall,
} from './dto/schedule.dto.js';
import { countPaymentsByDate, findShortfall, listUnpaidPayments } from './due-payments.js';
import { findNextOccurrence } from './recurrence.js';
import { ScheduleItemsService } from './schedule-items.service.js';
import {
  compareOccurrences,
  createItemSeries,
  createOccurrence,
  listContractSeries,
  listLinkedSeries,
  type Series,
} from './series.js';

const UPCOMING_ITEM_COUNT = 3;
const UPCOMING_PERIOD = { years: 1 };
const FORECAST_PERIOD = { days: 7 };
const DUE_DATE_PERIOD = { months: 3 };
const MAX_DUE_DATE_COUNT = 34;

interface Schedule {
  series: Series[];
  linkedAssets: AssetDto[];
  areContractsIncluded: boolean;
}

export interface PaymentForecast {
  /** Overdue or due within `FORECAST_PERIOD`, in date order. */
  payments: OccurrenceDto[];
  shortfall: Shortfall | null;
}

/** Combines contracts, linked cards and loans, and the member's own items. */
@Injectable()
export class ScheduleService {
  constructor(
    private readonly itemsService: ScheduleItemsService,
    private readonly contractsService: ContractsService,
    private readonly assetsService: AssetsService,
    private readonly transactionsService: TransactionsService,
  ) {}

  /** No item repeats more often than monthly, so each has at most one occurrence here. */
  async listMonth(userId: string, month = getToday().slice(0, 7)): Promise<ScheduleMonthDto> {
    const { series, areContractsIncluded } = await this.loadSchedule(userId);
    const items = listNextOccurrences(series, () => `${month}-01`).filter(({ date }) => date.startsWith(month));
    return { items, areContractsIncluded, totalKrw: sumKrw(items.map(({ amountKrw }) => amountKrw ?? '0')).toFixed() };
  }

  /** Each item appears once. An unpaid installment stays after its date. */
  async listUpcoming(userId: string): Promise<OccurrenceListDto> {
    const today = getToday();
    const lastDate = addToDate(today, UPCOMING_PERIOD);
    const { series, areContractsIncluded } = await this.loadSchedule(userId);
    const items = listNextOccurrences(series, ({ firstDate }) => firstDate ?? today).filter(
      ({ date }) => date <= lastDate,
    );
    return { items: items.slice(0, UPCOMING_ITEM_COUNT), areContractsIncluded };
  }

  async listDueDates(userId: string): Promise<DueDateListDto> {
    const today = getToday();
    const { series } = await this.loadSchedule(userId);
    const payments = listUnpaidPayments(series, addToDate(today, DUE_DATE_PERIOD)).filter(({ date }) => date > today);
    return { items: countPaymentsByDate(payments).slice(0, MAX_DUE_DATE_COUNT) };
  }

  async forecastPayments(userId: string): Promise<PaymentForecast> {
    const { series, linkedAssets } = await this.loadSchedule(userId);
    const payments = listUnpaidPayments(series, addToDate(getToday(), FORECAST_PERIOD));
    const deposits = linkedAssets.filter(({ category, amountKrw }) => category === 'deposit' && amountKrw !== null);
    const debits = deposits.length > 0 ? await this.transactionsService.listRecentDebits(userId) : [];
    return { payments, shortfall: findShortfall(payments, deposits, debits) };
  }

  private async loadSchedule(userId: string): Promise<Schedule> {
    const [contracts, linkedAssets, items] = await Promise.all([
      this.contractsService.listActiveContracts(userId),
      this.assetsService.listLinkedAssets(userId),
      this.itemsService.listItems(userId),
    ]);
    return {
      series: [
        ...contracts.flatMap(listContractSeries),
        ...linkedAssets.flatMap(listLinkedSeries),
        ...items.map(createItemSeries),
      ],
      linkedAssets,
      areContractsIncluded: contracts.length > 0 || (await this.contractsService.hasSynced(userId)),
    };
  }
}

/** Each series' first occurrence on or after its `getEarliestDate`, in date order. */
function listNextOccurrences(allSeries: Series[], getEarliestDate: (series: Series) => string): OccurrenceDto[] {
  return allSeries
    .flatMap((series) => {
      const date = findNextOccurrence(series, getEarliestDate(series));
      return date ? [createOccurrence(series, date)] : [];
    })
    .sort(compareOccurrences);
}
