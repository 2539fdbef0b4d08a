import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { AssetsService } from '../assets/assets.service.js';
import { ClaimFilingService } from '../claims/claim-filing.service.js';
import { ConnectionsService } from '../connections/connections.service.js';
import { ContractsService } from '../contracts/contracts.service.js';
import { BookmarksService } from '../culture/bookmarks.service.js';
import { NotificationPrefsService } from '../culture/notification-prefs.service.js';
import { IrpFilingService } from '../irp/irp-filing.service.js';
import { SnapshotsService } from '../net-worth/snapshots.service.js';
import { ProfilePhotosService } from '../profile-photos/profile-photos.service.js';
import { RetirementService } from '../retirement/retirement.service.js';
import { ScheduleItemsService } from '../schedule/schedule-items.service.js';
import { TaxCreditService } from '../tax-credit/tax-credit.service.js';

/** The one list of what a data deletion removes. */
@Injectable()
export class PersonalDataService {
  constructor(
    private readonly contractsService: ContractsService,
    private readonly connectionsService: ConnectionsService,
    private readonly assetsService: AssetsService,
    private readonly scheduleItemsService: ScheduleItemsService,
    private readonly snapshotsService: SnapshotsService,
    private readonly taxCreditService: TaxCreditService,
    private readonly retirementService: RetirementService,
    private readonly photosService: ProfilePhotosService,
    private readonly bookmarksService: BookmarksService,
    private readonly prefsService: NotificationPrefsService,
    private readonly claimFilingService: ClaimFilingService,
    private readonly irpFilingService: IrpFilingService,
  ) {}

  async deletePersonalData(manager: EntityManager, userId: string): Promise<void> {
    await this.connectionsService.deleteConnections(manager, { userId });
    await this.assetsService.deleteAssets(manager, userId);
    await this.scheduleItemsService.deleteItems(manager, userId);
    await this.snapshotsService.deleteSnapshots(manager, userId);
    await this.taxCreditService.deleteProfile(manager, userId);
    await this.retirementService.deletePlan(manager, userId);
    await this.photosService.deletePhoto(userId, manager);
    await this.bookmarksService.deleteBookmarks(manager, userId);
    await this.prefsService.detachMember(manager, userId);
    await this.claimFilingService.deleteDrafts(manager, userId);
    await this.irpFilingService.deleteDrafts(manager, userId);
    await this.contractsService.markRetained(manager, userId);
  }
}
