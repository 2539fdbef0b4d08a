import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type EntityManager, Repository } from 'typeorm';
import { z } from 'zod';
import { DomainError } from '../common/errors/domain-error.js';
import { ConnectionsService } from '../connections/connections.service.js';
import { PinService } from '../credentials/pin.service.js';
import { enqueueJob } from '../jobs/enqueue-job.js';
import { defineReconciliationJob, type JobDefinition } from '../jobs/job-definition.js';
import { JobRunner } from '../jobs/job-runner.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { UsersService } from '../users/users.service.js';
import { AccountClosureService } from './account-closure.service.js';
import { DeletionRequest } from './deletion-request.entity.js';
import {
  type CreateDeletionRequestDto,
  type DeletionRequestListDto,
  mapToDeletionRequestDto,
} from './dto/deletion-request.dto.js';
import { PersonalDataService } from './personal-data.service.js';

const LISTED_REQUEST_COUNT = 10;

const PROCESS_DELETION_JOB: JobDefinition<{ userId: string }> = {
  name: 'process_deletion_request',
  payloadSchema: z.object({ userId: z.uuid() }),
};

/** Also checks again whether a waiting closure can proceed. */
export const RECONCILE_DELETIONS_JOB = defineReconciliationJob('reconcile_deletion_requests');

@Injectable()
export class DeletionRequestsService implements OnModuleInit {
  constructor(
    @InjectRepository(DeletionRequest) private readonly requests: Repository<DeletionRequest>,
    private readonly jobRunner: JobRunner,
    private readonly usersService: UsersService,
    private readonly notificationsService: NotificationsService,
    private readonly pinService: PinService,
    private readonly connectionsService: ConnectionsService,
    private readonly personalDataService: PersonalDataService,
    private readonly closureService: AccountClosureService,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerHandler(PROCESS_DELETION_JOB, ({ userId }) => this.processOpenRequest(userId));
    this.jobRunner.registerHandler(RECONCILE_DELETIONS_JOB, async () => {
      for (const { userId } of await this.requests.findBy({ state: 'received' })) {
        await scheduleDeletion(this.requests.manager, userId);
      }
    });
  }

  async listRequests(userId: string): Promise<DeletionRequestListDto> {
    const requests = await this.requests.find({
      where: { userId },
      order: { requestedAt: 'DESC' },
      take: LISTED_REQUEST_COUNT,
    });
    return {
      items: requests.map(mapToDeletionRequestDto),
      closureBlockers: await this.closureService.listBlockers(this.requests.manager, userId),
    };
  }

  /** A request that is not done yet is renewed instead of repeated. */
  async createRequest(
    userId: string,
    { pin, closesAccount = false }: CreateDeletionRequestDto,
  ): Promise<DeletionRequest> {
    await this.pinService.verifyPin(userId, pin);
    return this.requests.manager.transaction(async (manager) => {
      await this.usersService.lockMember(manager, userId);
      const openRequest = await manager.findOneBy(DeletionRequest, { userId, state: 'received' });
      await this.connectionsService.deleteConnections(manager, { userId });
      await scheduleDeletion(manager, userId);
      return manager.save(DeletionRequest, {
        id: openRequest?.id,
        userId,
        state: 'received',
        closesAccount: closesAccount || (openRequest?.closesAccount ?? false),
        requestedAt: new Date(),
        checkedAt: null,
        dataDeletedAt: null,
        doneAt: null,
      });
    });
  }

  /** The data stays deleted. */
  async cancelClosure(userId: string, id: string): Promise<void> {
    await this.requests.manager.transaction(async (manager) => {
      const request = await this.lockOpenRequest(manager, userId);
      if (request?.id !== id) {
        throw new DomainError('NOT_FOUND', `Deletion request ${id} is not found or is done`);
      }
      request.closesAccount = false;
      await this.processRequest(manager, request);
    });
  }

  private async processOpenRequest(userId: string): Promise<void> {
    await this.requests.manager.transaction(async (manager) => {
      const request = await this.lockOpenRequest(manager, userId);
      if (request) {
        await this.processRequest(manager, request);
      }
    });
  }

  /** `request` must come from `lockOpenRequest`. */
  private async processRequest(manager: EntityManager, request: DeletionRequest): Promise<void> {
    const { userId } = request;
    const isWaiting = request.closesAccount && (await this.closureService.listBlockers(manager, userId)).length > 0;
    const closesNow = request.closesAccount && !isWaiting;

    // A closure also removes what the member entered while it waited.
    if (request.dataDeletedAt === null || closesNow) {
      await this.personalDataService.deletePersonalData(manager, userId);
      await this.notificationsService.notifyMember(manager, userId, 'data_deleted');
      request.dataDeletedAt = new Date();
    }
    if (closesNow) {
      await this.closureService.closeAccount(manager, userId);
    }
    if (!isWaiting) {
      request.state = 'done';
      request.doneAt = new Date();
    }
    request.checkedAt = new Date();
    await manager.save(request);
  }

  private async lockOpenRequest(manager: EntityManager, userId: string): Promise<DeletionRequest | null> {
    await this.usersService.lockUser(manager, userId);
    return manager.findOneBy(DeletionRequest, { userId, state: 'received' });
  }
}

export function scheduleDeletion(manager: EntityManager, userId: string): Promise<void> {
  return enqueueJob(manager, PROCESS_DELETION_JOB, { payload: { userId }, key: userId });
}
