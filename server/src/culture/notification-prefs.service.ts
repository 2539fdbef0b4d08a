import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type EntityManager, Repository } from 'typeorm';
import type { NotificationPrefDto } from './dto/culture.dto.js';
import { NotificationPref } from './notification-pref.entity.js';

@Injectable()
export class NotificationPrefsService {
  constructor(@InjectRepository(NotificationPref) private readonly prefs: Repository<NotificationPref>) {}

  async savePref(userId: string | null, pref: NotificationPrefDto): Promise<void> {
    await this.prefs.upsert({ ...pref, userId }, ['deviceId']);
  }

  /** The phones keep their notifications, as a guest's would. */
  async detachMember(manager: EntityManager, userId: string): Promise<void> {
    await manager.update(NotificationPref, { userId }, { userId: null });
  }
}
