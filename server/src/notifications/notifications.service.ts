import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type EntityManager, Repository } from 'typeorm';
import { z } from 'zod';
import { DomainError } from '../common/errors/domain-error.js';
import { fetchPage } from '../common/pagination.js';
import { SmsGateway } from '../gateways/sms/sms.gateway.js';
import { enqueueJob } from '../jobs/enqueue-job.js';
import type { JobDefinition } from '../jobs/job-definition.js';
import { JobRunner } from '../jobs/job-runner.service.js';
import { UsersService } from '../users/users.service.js';
import type { NotificationPageDto } from './dto/notification.dto.js';
import { Notification, type NotificationKind } from './notification.entity.js';
import { SMS_TEXTS } from './sms-texts.js';

export const SEND_SMS_JOB: JobDefinition<{ userId: string; text: string }> = {
  name: 'send_notification_sms',
  gateway: 'sms',
  payloadSchema: z.object({ userId: z.uuid(), text: z.string() }),
};

@Injectable()
export class NotificationsService implements OnModuleInit {
  constructor(
    @InjectRepository(Notification) private readonly notifications: Repository<Notification>,
    private readonly jobRunner: JobRunner,
    private readonly usersService: UsersService,
    private readonly smsGateway: SmsGateway,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerHandler(SEND_SMS_JOB, async ({ userId, text }) => {
      const { phone } = await this.usersService.getPersonalDetails(userId);
      await this.smsGateway.sendMessage({ phone, text });
    });
  }

  /** Adds an entry and, where the kind has one, its SMS. Both commit with the change that they announce. */
  async notifyMember(manager: EntityManager, userId: string, kind: NotificationKind, targetId?: string): Promise<void> {
    const { id } = await manager.save(Notification, { userId, kind, targetId, at: new Date() });
    const text = SMS_TEXTS[kind];
    if (text) {
      await enqueueJob(manager, SEND_SMS_JOB, { payload: { userId, text }, key: `${userId}:${id}` });
    }
  }

  /** Makes the SMS of notification `id` due now, with a new set of attempts. */
  async retrySms(manager: EntityManager, userId: string, id: string): Promise<void> {
    await manager.query(
      'SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => $1, attempts => 0) FROM graphile_worker.jobs WHERE key = $2',
      [new Date(), `${SEND_SMS_JOB.name}:${userId}:${id}`],
    );
  }

  listNotifications(userId: string, cursor: string | undefined): Promise<NotificationPageDto> {
    return fetchPage(this.notifications.createQueryBuilder('notification').where({ userId }), {
      sortProperties: ['at', 'id'],
      direction: 'DESC',
      cursor,
      mapRow: (notification) => ({ ...notification, at: notification.at.toISOString() }),
    });
  }

  countUnread(userId: string): Promise<number> {
    return this.notifications.countBy({ userId, isRead: false });
  }

  async markRead(userId: string, id: string): Promise<void> {
    const { affected } = await this.notifications.update({ id, userId }, { isRead: true });
    if (!affected) {
      throw new DomainError('NOT_FOUND', `Notification ${id} not found`);
    }
  }

  async markAllRead(userId: string): Promise<void> {
    await this.notifications.update({ userId, isRead: false }, { isRead: true });
  }

  async deleteNotifications(manager: EntityManager, userId: string): Promise<void> {
    await manager.delete(Notification, { userId });
  }
}
