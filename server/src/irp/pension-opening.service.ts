import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DataSource, type EntityManager, IsNull } from 'typeorm';
import { z } from 'zod';
import { ContractsService } from '../contracts/contracts.service.js';
import { CoreContractsGateway } from '../gateways/core-system/core-contracts.gateway.js';
import { enqueueJob } from '../jobs/enqueue-job.js';
import { defineReconciliationJob, type JobDefinition } from '../jobs/job-definition.js';
import { JobRunner } from '../jobs/job-runner.service.js';
import { UsersService } from '../users/users.service.js';
import { IrpApplication } from './irp-application.entity.js';
import { IrpApplicationsService } from './irp-applications.service.js';

const OPEN_PENSION_JOB: JobDefinition<{ applicationId: string }> = {
  name: 'open_pension',
  gateway: 'core_system',
  payloadSchema: z.object({ applicationId: z.uuid() }),
};

const RECONCILE_PENSION_OPENINGS_JOB = defineReconciliationJob('reconcile_pension_openings');

/** Opens exactly one contract for an approved application: the core system opens each application id once. */
@Injectable()
export class PensionOpeningService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly jobRunner: JobRunner,
    private readonly usersService: UsersService,
    private readonly contractsService: ContractsService,
    private readonly applicationsService: IrpApplicationsService,
    private readonly coreContractsGateway: CoreContractsGateway,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerHandler(OPEN_PENSION_JOB, ({ applicationId }) => this.openPension(applicationId));
    this.jobRunner.registerHandler(RECONCILE_PENSION_OPENINGS_JOB, async () => {
      const { manager } = this.dataSource;
      for (const application of await manager.findBy(IrpApplication, { state: 'approved', contractId: IsNull() })) {
        await this.scheduleOpening(manager, application);
      }
    });
  }

  async scheduleOpening(manager: EntityManager, { id, userId }: IrpApplication): Promise<void> {
    await enqueueJob(manager, OPEN_PENSION_JOB, { payload: { applicationId: id }, key: `${userId}:${id}` });
  }

  private async openPension(id: string): Promise<void> {
    const { userId, employer, linkedAccount, monthlyKrw } = await this.applicationsService.getApplication({
      id,
      state: 'approved',
    });
    const ci = await this.usersService.getCi(userId);
    const contract = await this.coreContractsGateway.openPension(ci, id, {
      employer,
      accountId: linkedAccount.coreAccountId,
      monthlyKrw,
    });
    await this.dataSource.transaction(async (manager) => {
      const contractId = await this.contractsService.saveCoreContract(manager, userId, contract);
      await manager.update(IrpApplication, { id }, { contractId });
    });
  }
}
