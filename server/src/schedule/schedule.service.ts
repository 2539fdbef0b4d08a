import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type EntityManager, Repository } from 'typeorm';
import { addToDate, getToday } from '../common/dates.js';
import { DomainError } from '../common/errors/domain-error.js';
import { sumKrw } from '../common/money.js';
import { ContractsService } from '../contracts/contracts.service.js';
import { saveOwnedRow } from '../database/save-owned-row.js';
import { UsersService } from '../users/users.service.js';
import type {
  CreateScheduleItemDto,
  OccurrenceDto,
  OccurrenceListDto,
  ScheduleMonthDto,
  UpdateScheduleItemDto,
} from './dto/schedule.dto.js';
import { findNextOccurrence } from './recurrence.js';
import { ScheduleItem } from './schedule-item.entity.js';
import { createItemSeries, createOccurrence, listContractSeries, type Series } from './series.js';

const MAX_ITEM_COUNT = 1000;
const UPCOMING_ITEM_COUNT = 3;
const UPCOMING_PERIOD = { years: 1 };

@Injectable()
export class ScheduleService {
  constructor(
    @InjectRepository(ScheduleItem) private readonly items: Repository<ScheduleItem>,
    private readonly usersService: UsersService,
    private readonly contractsService: ContractsService,
  ) {}

  /** No item repeats more often than monthly, so each has at most one occurrence here. */
  async listMonth(userId: string, month = getToday().slice(0, 7)): Promise<ScheduleMonthDto> {
    const occurrences = await this.listNextOccurrences(userId, () => `${month}-01`);
    const items = occurrences.items.filter(({ date }) => date.startsWith(month));
    return { ...occurrences, items, totalKrw: sumKrw(items.map(({ amountKrw }) => amountKrw ?? '0')).toFixed() };
  }

  /** Each item appears once. An unpaid installment stays after its date. */
  async listUpcoming(userId: string): Promise<OccurrenceListDto> {
    const today = getToday();
    const occurrences = await this.listNextOccurrences(userId, ({ firstDate }) => firstDate ?? today);
    const lastDate = addToDate(today, UPCOMING_PERIOD);
    return {
      ...occurrences,
      items: occurrences.items.filter(({ date }) => date <= lastDate).slice(0, UPCOMING_ITEM_COUNT),
    };
  }

  async createItem(userId: string, { amountKrw = null, ...fields }: CreateScheduleItemDto): Promise<OccurrenceDto> {
    const item = this.items.create({ ...fields, amountKrw, userId });
    await this.items.manager.transaction(async (manager) => {
      await this.usersService.lockMember(manager, userId);
      await saveOwnedRow(manager.getRepository(ScheduleItem), item, { owner: { userId }, maxRowCount: MAX_ITEM_COUNT });
    });
    return createOccurrence(createItemSeries(item), item.date);
  }

  async updateItem(
    userId: string,
    id: string,
    { amountKrw = null, ...fields }: UpdateScheduleItemDto,
  ): Promise<OccurrenceDto> {
    const item = this.items.merge(await this.getItem(userId, id), { ...fields, amountKrw });
    await this.items.update({ id }, { ...fields, amountKrw });
    return createOccurrence(createItemSeries(item), item.date);
  }

  async deleteItem(userId: string, id: string): Promise<void> {
    await this.items.remove(await this.getItem(userId, id));
  }

  async deleteItems(manager: EntityManager, userId: string): Promise<void> {
    await manager.delete(ScheduleItem, { userId });
  }

  private async getItem(userId: string, id: string): Promise<ScheduleItem> {
    const item = await this.items.findOneBy({ id, userId });
    if (!item) {
      throw new DomainError('NOT_FOUND', `Schedule item ${id} not found`);
    }
    return item;
  }

  /** Each series' first occurrence on or after its `getEarliestDate`, in date order. */
  private async listNextOccurrences(
    userId: string,
    getEarliestDate: (series: Series) => string,
  ): Promise<OccurrenceListDto> {
    const [contracts, items] = await Promise.all([
      this.contractsService.listActiveContracts(userId),
      this.items.findBy({ userId }),
    ]);
    const occurrences = [...contracts.flatMap(listContractSeries), ...items.map(createItemSeries)]
      .flatMap((series) => {
        const date = findNextOccurrence(series, getEarliestDate(series));
        return date ? [createOccurrence(series, date)] : [];
      })
      .sort((left, right) => left.date.localeCompare(right.date) || left.title.localeCompare(right.title));
    const areContractsIncluded = contracts.length > 0 || (await this.contractsService.hasSynced(userId));
    return { items: occurrences, areContractsIncluded };
  }
}
