import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type EntityManager, Repository } from 'typeorm';
import { DomainError } from '../common/errors/domain-error.js';
import { createMemberRowLoader } from '../database/row-loader.js';
import { saveOwnedRow } from '../database/save-owned-row.js';
import { UsersService } from '../users/users.service.js';
import type { CreateScheduleItemDto, OccurrenceDto, UpdateScheduleItemDto } from './dto/schedule.dto.js';
import { ScheduleItem } from './schedule-item.entity.js';
import { createItemSeries, createOccurrence } from './series.js';

const MAX_ITEM_COUNT = 1000;

/** The items that members add themselves. */
@Injectable()
export class ScheduleItemsService {
  private readonly loadItems = createMemberRowLoader(this.items);

  constructor(
    @InjectRepository(ScheduleItem) private readonly items: Repository<ScheduleItem>,
    private readonly usersService: UsersService,
  ) {}

  listItems(userId: string): Promise<ScheduleItem[]> {
    return this.loadItems(userId);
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
}
