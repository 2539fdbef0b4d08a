import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { getToday } from '../common/dates.js';
import { runPreparedQuery } from '../database/prepared-query.js';
import { createRowLoader, type RowLoader } from '../database/row-loader.js';
import type { HistoryPoint, HistoryRange } from './dto/net-worth.dto.js';
import { getRangeStartDate } from './history.js';
import { NetWorthSnapshot } from './net-worth-snapshot.entity.js';
import { SNAPSHOT_LIST_QUERY, type SnapshotListRow } from './snapshot-list.query.js';

@Injectable()
export class SnapshotsService {
  private readonly loaders: Record<HistoryRange, RowLoader<SnapshotListRow>> = {
    month: this.createLoader('month'),
    quarter: this.createLoader('quarter'),
    year: this.createLoader('year'),
    all: this.createLoader('all'),
  };

  constructor(private readonly dataSource: DataSource) {}

  /** Oldest first. Omits the snapshot of `today`, which the live figure supersedes. */
  async listSnapshots(userId: string, range: HistoryRange, today: string): Promise<HistoryPoint[]> {
    const [row] = await this.loaders[range](userId);
    return row?.points.filter(({ date }) => date < today) ?? [];
  }

  /** Replaces an earlier snapshot of the same date. */
  async saveSnapshot(manager: EntityManager, userId: string, point: HistoryPoint): Promise<void> {
    await manager.upsert(NetWorthSnapshot, { userId, ...point }, ['userId', 'date']);
  }

  async deleteSnapshots(manager: EntityManager, userId: string): Promise<void> {
    await manager.delete(NetWorthSnapshot, { userId });
  }

  private createLoader(range: HistoryRange): RowLoader<SnapshotListRow> {
    return createRowLoader(
      (userIds) => {
        const startDate = getRangeStartDate(range, getToday());
        return runPreparedQuery<SnapshotListRow>(this.dataSource, SNAPSHOT_LIST_QUERY, [userIds, startDate]);
      },
      ({ userId }) => userId,
    );
  }
}
