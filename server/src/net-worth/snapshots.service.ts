import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Any, type EntityManager, MoreThanOrEqual, Repository } from 'typeorm';
import { getToday } from '../common/dates.js';
import { createRowLoader, type RowLoader } from '../database/row-loader.js';
import type { HistoryPoint, HistoryRange } from './dto/net-worth.dto.js';
import { getRangeStartDate } from './history.js';
import { NetWorthSnapshot } from './net-worth-snapshot.entity.js';

@Injectable()
export class SnapshotsService {
  private readonly loaders: Record<HistoryRange, RowLoader<NetWorthSnapshot>> = {
    month: this.createLoader('month'),
    quarter: this.createLoader('quarter'),
    year: this.createLoader('year'),
    all: this.createLoader('all'),
  };

  constructor(@InjectRepository(NetWorthSnapshot) private readonly snapshots: Repository<NetWorthSnapshot>) {}

  /** Oldest first. Omits the snapshot of `today`, which the live figure supersedes. */
  async listSnapshots(userId: string, range: HistoryRange, today: string): Promise<HistoryPoint[]> {
    return (await this.loaders[range](userId)).filter(({ date }) => date < today);
  }

  /** Replaces an earlier snapshot of the same date. */
  async saveSnapshot(manager: EntityManager, userId: string, point: HistoryPoint): Promise<void> {
    await manager.upsert(NetWorthSnapshot, { userId, ...point }, ['userId', 'date']);
  }

  async deleteSnapshots(manager: EntityManager, userId: string): Promise<void> {
    await manager.delete(NetWorthSnapshot, { userId });
  }

  private createLoader(range: HistoryRange): RowLoader<NetWorthSnapshot> {
    const findSnapshots = (userIds: string[]): Promise<NetWorthSnapshot[]> => {
      const startDate = getRangeStartDate(range, getToday());
      return this.snapshots.find({
        where: { userId: Any(userIds), ...(startDate && { date: MoreThanOrEqual(startDate) }) },
        order: { date: 'ASC' },
      });
    };
    return createRowLoader(findSnapshots, ({ userId }) => userId);
  }
}
