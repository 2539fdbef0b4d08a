import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { And, type EntityManager, LessThan, MoreThanOrEqual, Repository } from 'typeorm';
import type { HistoryPoint, HistoryRange } from './dto/net-worth.dto.js';
import { getRangeStartDate } from './history.js';
import { NetWorthSnapshot } from './net-worth-snapshot.entity.js';

@Injectable()
export class SnapshotsService {
  constructor(@InjectRepository(NetWorthSnapshot) private readonly snapshots: Repository<NetWorthSnapshot>) {}

  /** Oldest first. Omits the snapshot of `today`, which the live figure supersedes. */
  listSnapshots(userId: string, range: HistoryRange, today: string): Promise<HistoryPoint[]> {
    const startDate = getRangeStartDate(range, today);
    return this.snapshots.find({
      where: { userId, date: startDate === null ? LessThan(today) : And(MoreThanOrEqual(startDate), LessThan(today)) },
      order: { date: 'ASC' },
    });
  }

  /** Replaces an earlier snapshot of the same date. */
  async saveSnapshot(manager: EntityManager, userId: string, point: HistoryPoint): Promise<void> {
    await manager.upsert(NetWorthSnapshot, { userId, ...point }, ['userId', 'date']);
  }

  async deleteSnapshots(manager: EntityManager, userId: string): Promise<void> {
    await manager.delete(NetWorthSnapshot, { userId });
  }
}
