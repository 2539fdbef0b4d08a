import { Injectable } from '@nestjs/common';
import Big from 'big.js';
import { DataSource, type EntityManager, In, IsNull } from 'typeorm';
import { DomainError } from '../common/errors/domain-error.js';
import { formatReferenceNumber } from '../common/reference-number.js';
import { ContractsService } from '../contracts/contracts.service.js';
import { calculateMaxMonthlyKrw } from '../contracts/contribution-limit.js';
import { decodePhoto } from '../files/decode-file.js';
import { FilesService } from '../files/files.service.js';
import { PaymentAccountsService } from '../payment-accounts/payment-accounts.service.js';
import { calculateDueDate } from '../staff/review-queue.js';
import { UsersService } from '../users/users.service.js';
import type { SaveIrpDraftDto } from './dto/irp.dto.js';
import { IrpApplication } from './irp-application.entity.js';
import { IrpApplicationsService } from './irp-applications.service.js';
import { applyTransition } from './irp-state.js';

/** The member's side of an application: its draft, photo and submission. */
@Injectable()
export class IrpFilingService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly usersService: UsersService,
    private readonly filesService: FilesService,
    private readonly contractsService: ContractsService,
    private readonly paymentAccountsService: PaymentAccountsService,
    private readonly applicationsService: IrpApplicationsService,
  ) {}

  async getMaxMonthlyKrw(userId: string): Promise<string> {
    return calculateMaxMonthlyKrw(await this.contractsService.listContractsOfType(userId, 'pension'));
  }

  /** Creates or updates the member's draft, and returns its id. */
  async saveDraft(
    userId: string,
    { employer, isSelfEmployed, paymentAccountId, monthlyKrw }: SaveIrpDraftDto,
  ): Promise<string> {
    const account = await this.paymentAccountsService.getActiveAccount(userId, paymentAccountId);
    await this.validateMonthlyAmount(userId, monthlyKrw);
    const fields = { employer: isSelfEmployed ? null : employer, linkedAccountId: account.id, monthlyKrw };

    return this.dataSource.transaction(async (manager) => {
      // The lock keeps parallel requests from each creating an application.
      await this.usersService.lockMember(manager, userId);
      const application =
        (await lockOpenApplication(manager, userId)) ??
        manager.create(IrpApplication, { userId, state: 'draft', createdAt: new Date() });
      if (application.state !== 'draft') {
        throw new DomainError('IRP_ALREADY_OPEN', `IRP application ${application.id} is still open`);
      }
      await manager.save(manager.merge(IrpApplication, application, fields));
      return application.id;
    });
  }

  async savePhoto(userId: string, id: string, bytes: Buffer): Promise<void> {
    await this.applicationsService.getApplication({ id, userId });
    const photo = await decodePhoto(bytes);

    await this.dataSource.transaction(async (manager) => {
      await this.deletePhoto(manager, await this.lockDraft(manager, userId, id));
      const file = await this.filesService.saveFile(manager, photo);
      await manager.update(IrpApplication, { id }, { idPhotoId: file.id });
    });
  }

  async deleteDraft(userId: string, id: string): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      await this.removeDraft(manager, await this.lockDraft(manager, userId, id));
    });
  }

  async deleteDrafts(manager: EntityManager, userId: string): Promise<void> {
    const application = await lockOpenApplication(manager, userId);
    if (application?.state === 'draft') {
      await this.removeDraft(manager, application);
    }
  }

  async submitApplication(userId: string, id: string): Promise<void> {
    const { state, linkedAccountId, monthlyKrw } = await this.applicationsService.getApplication({ id, userId });
    if (state === 'draft') {
      await this.paymentAccountsService.getActiveAccount(userId, linkedAccountId);
      await this.validateMonthlyAmount(userId, monthlyKrw);
    }

    await this.dataSource.transaction(async (manager) => {
      await this.usersService.lockMember(manager, userId);
      const application = await this.applicationsService.lockApplication(manager, { id, userId });
      // A retry after a lost response.
      if (application.state !== 'draft') {
        return;
      }
      if (application.idPhotoId === null) {
        throw new DomainError('PHOTO_REQUIRED', `IRP application ${id} has no ID photo`);
      }
      applyTransition(application, 'submitted');
      application.applicationNo = formatReferenceNumber('P', application.sequenceNumber);
      application.submittedAt = new Date();
      application.dueDate = await calculateDueDate();
      await manager.save(application);
    });
  }

  private async lockDraft(manager: EntityManager, userId: string, id: string): Promise<IrpApplication> {
    const application = await this.applicationsService.lockApplication(manager, { id, userId });
    if (application.state !== 'draft') {
      throw new DomainError('STATE_CONFLICT', `IRP application ${id} has state ${application.state}, not draft`);
    }
    return application;
  }

  private async removeDraft(manager: EntityManager, draft: IrpApplication): Promise<void> {
    await this.deletePhoto(manager, draft);
    await manager.delete(IrpApplication, { id: draft.id });
  }

  private async deletePhoto(manager: EntityManager, { idPhotoId }: IrpApplication): Promise<void> {
    if (idPhotoId) {
      await this.filesService.deleteFiles(manager, [idPhotoId]);
    }
  }

  private async validateMonthlyAmount(userId: string, monthlyKrw: string): Promise<void> {
    const maxMonthlyKrw = await this.getMaxMonthlyKrw(userId);
    if (new Big(monthlyKrw).gt(maxMonthlyKrw)) {
      throw new DomainError(
        'CONTRIBUTION_LIMIT_EXCEEDED',
        `monthlyKrw ${monthlyKrw} exceeds maxMonthlyKrw ${maxMonthlyKrw}`,
      );
    }
  }
}

/** An approved application stays open until its contract exists and counts toward the yearly limit. */
function lockOpenApplication(manager: EntityManager, userId: string): Promise<IrpApplication | null> {
  return manager.findOne(IrpApplication, {
    where: [
      { userId, state: In(['draft', 'submitted']) },
      { userId, state: 'approved', contractId: IsNull() },
    ],
    lock: { mode: 'for_no_key_update' },
  });
}
