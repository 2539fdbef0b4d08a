import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type EntityManager, Repository } from 'typeorm';
import { fetchPage } from '../common/pagination.js';
import { addTextSearch } from '../database/text-search.js';
import { AuditEntry } from './audit-entry.entity.js';
import type { AuditPageDto, AuditQueryDto } from './dto/audit-entry.dto.js';

export interface Actor {
  id: string;
  name: string;
}

type AuditedAction = Pick<AuditEntry, 'action' | 'targetId' | 'targetLabel'> &
  Partial<Pick<AuditEntry, 'amountKrw' | 'roles'>>;

@Injectable()
export class AuditLogService {
  constructor(@InjectRepository(AuditEntry) private readonly entries: Repository<AuditEntry>) {}

  async recordAction(manager: EntityManager, actor: Actor, action: AuditedAction): Promise<void> {
    await manager.insert(AuditEntry, { ...action, staffId: actor.id, staffName: actor.name, at: new Date() });
  }

  listEntries({ action, search, cursor }: AuditQueryDto): Promise<AuditPageDto> {
    const query = this.entries.createQueryBuilder('entry');
    if (action) {
      query.where({ action });
    }
    addTextSearch(query, ['entry.staffName', 'entry.targetLabel'], search);
    return fetchPage(query, {
      sortProperties: ['at', 'id'],
      direction: 'DESC',
      cursor,
      mapRow: (entry) => ({ ...entry, at: entry.at.toISOString() }),
    });
  }
}
