import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { In, Not, Repository } from 'typeorm';
import { type Actor, AuditLogService } from '../audit-log/audit-log.service.js';
import { fetchPage } from '../common/pagination.js';
import { addTextSearch } from '../database/text-search.js';
import type { FileContent } from '../files/files.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import type { QueueSummaryDto } from '../staff/dto/review.dto.js';
import { assertVersion, summarizeQueue } from '../staff/review-queue.js';
import {
  type IrpDecisionDto,
  type IrpQueuePageDto,
  type IrpQueueQueryDto,
  mapToIrpReviewDto,
} from './dto/irp-review.dto.js';
import { IrpApplication } from './irp-application.entity.js';
import { type ApplicationFilter, IrpApplicationsService } from './irp-applications.service.js';
import { applyTransition } from './irp-state.js';
import { PensionOpeningService } from './pension-opening.service.js';

const STATE_FILTERS: Record<IrpQueueQueryDto['state'], ApplicationFilter['state']> = {
  open: 'submitted',
  closed: In(['approved', 'rejected']),
  approved: 'approved',
  rejected: 'rejected',
  // Staff never see a draft.
  all: Not('draft'),
};

@Injectable()
export class IrpReviewsService {
  constructor(
    @InjectRepository(IrpApplication) private readonly applications: Repository<IrpApplication>,
    private readonly auditLogService: AuditLogService,
    private readonly notificationsService: NotificationsService,
    private readonly applicationsService: IrpApplicationsService,
    private readonly pensionOpeningService: PensionOpeningService,
  ) {}

  /** Open applications come earliest due first; other lists come latest first. */
  listApplications({ state, search, cursor }: IrpQueueQueryDto): Promise<IrpQueuePageDto> {
    const query = this.applications
      .createQueryBuilder('application')
      .innerJoinAndSelect('application.user', 'member')
      .innerJoinAndSelect('application.linkedAccount', 'account')
      .where({ state: STATE_FILTERS[state] });
    addTextSearch(query, ['application.applicationNo', 'application.employer', 'member.name'], search);
    return fetchPage(query, {
      sortProperties: ['dueDate', 'sequenceNumber'],
      direction: state === 'open' ? 'ASC' : 'DESC',
      cursor,
      mapRow: mapToIrpReviewDto,
    });
  }

  summarizeApplications(): Promise<QueueSummaryDto> {
    return summarizeQueue(this.applications.createQueryBuilder('application').where({ state: STATE_FILTERS.open }));
  }

  getApplication(id: string): Promise<IrpApplication> {
    return this.applicationsService.getApplication({ id, state: STATE_FILTERS.all });
  }

  async readPhoto(reviewer: Actor, id: string): Promise<FileContent> {
    const application = await this.getApplication(id);
    await this.auditLogService.recordAction(this.applications.manager, reviewer, {
      action: 'irp_photo_viewed',
      targetId: id,
      targetLabel: application.applicationNo ?? id,
    });
    return this.applicationsService.readPhoto(application, 'original');
  }

  async decideApplication(reviewer: Actor, id: string, { version, decision }: IrpDecisionDto): Promise<void> {
    await this.applications.manager.transaction(async (manager) => {
      const application = await this.applicationsService.lockApplication(manager, { id, state: STATE_FILTERS.all });
      assertVersion(application.version, version);
      applyTransition(application, decision.type);
      application.reviewerName = reviewer.name;
      application.decidedAt = new Date();
      if (decision.type === 'rejected') {
        application.rejectionReason = decision.message;
      } else {
        await this.pensionOpeningService.scheduleOpening(manager, application);
      }
      await manager.save(application);

      const action = `irp_${decision.type}` as const;
      await this.auditLogService.recordAction(manager, reviewer, {
        action,
        targetId: id,
        targetLabel: application.applicationNo ?? id,
      });
      await this.notificationsService.notifyMember(manager, application.userId, action, id);
    });
  }
}
