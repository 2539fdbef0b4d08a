import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type EntityManager, type FindOptionsWhere, IsNull, Repository } from 'typeorm';
import { DomainError } from '../common/errors/domain-error.js';
import { createMemberRowLoader } from '../database/row-loader.js';
import type { FileVariant } from '../files/dto/file.dto.js';
import { type FileContent, FilesService } from '../files/files.service.js';
import { IrpApplication } from './irp-application.entity.js';

/** A member's filter has the owner as well as the id. */
export type ApplicationFilter = FindOptionsWhere<IrpApplication> & { id: string };

@Injectable()
export class IrpApplicationsService {
  private readonly loadDrafts = createMemberRowLoader(this.applications, { where: { state: 'draft' } });

  constructor(
    @InjectRepository(IrpApplication) private readonly applications: Repository<IrpApplication>,
    private readonly filesService: FilesService,
  ) {}

  listApplications(userId: string): Promise<IrpApplication[]> {
    return this.applications.find({
      where: { userId },
      relations: { linkedAccount: true },
      order: { sequenceNumber: 'DESC' },
    });
  }

  listDrafts(userId: string): Promise<IrpApplication[]> {
    return this.loadDrafts(userId);
  }

  async getApplication(where: ApplicationFilter): Promise<IrpApplication> {
    const [application] = await this.applications.find({ where, relations: { linkedAccount: true, user: true } });
    if (!application) {
      throw createNotFoundError(where.id);
    }
    return application;
  }

  async lockApplication(manager: EntityManager, where: ApplicationFilter): Promise<IrpApplication> {
    const application = await manager.findOne(IrpApplication, { where, lock: { mode: 'for_no_key_update' } });
    if (!application) {
      throw createNotFoundError(where.id);
    }
    return application;
  }

  async readPhoto({ id, idPhotoId }: IrpApplication, variant: FileVariant): Promise<FileContent> {
    if (!idPhotoId) {
      throw new DomainError('NOT_FOUND', `IRP application ${id} has no photo`);
    }
    return this.filesService.readFile(idPhotoId, variant);
  }

  /** Waits for a decision, or for its contract to be opened. */
  hasUnfinishedApplication(manager: EntityManager, userId: string): Promise<boolean> {
    return manager.existsBy(IrpApplication, [
      { userId, state: 'submitted' },
      { userId, state: 'approved', contractId: IsNull() },
    ]);
  }
}

function createNotFoundError(id: string): DomainError {
  return new DomainError('NOT_FOUND', `IRP application ${id} not found`);
}
