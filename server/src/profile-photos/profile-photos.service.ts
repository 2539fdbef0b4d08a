import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { DomainError } from '../common/errors/domain-error.js';
import { createMemberRowLoader } from '../database/row-loader.js';
import { decodePhoto } from '../files/decode-file.js';
import { type FileContent, FilesService } from '../files/files.service.js';
import { UsersService } from '../users/users.service.js';
import { ProfilePhoto } from './profile-photo.entity.js';

@Injectable()
export class ProfilePhotosService {
  private readonly loadPhoto = createMemberRowLoader(this.dataSource.getRepository(ProfilePhoto));

  constructor(
    private readonly dataSource: DataSource,
    private readonly usersService: UsersService,
    private readonly filesService: FilesService,
  ) {}

  async findPhotoId(userId: string): Promise<string | null> {
    const [photo] = await this.loadPhoto(userId);
    return photo?.fileId ?? null;
  }

  async readPhoto(userId: string): Promise<FileContent> {
    const photoId = await this.findPhotoId(userId);
    if (!photoId) {
      throw new DomainError('NOT_FOUND', `userId ${userId} has no profile photo`);
    }
    return this.filesService.readFile(photoId, 'original');
  }

  /** Keeps only the thumbnail, because the photo is never shown larger. Returns the photo's id. */
  async savePhoto(userId: string, bytes: Buffer): Promise<string> {
    const { thumbnail } = await decodePhoto(bytes);
    return this.dataSource.transaction(async (manager) => {
      await this.usersService.lockMember(manager, userId);
      await this.deletePhoto(userId, manager);
      const { id } = await this.filesService.saveFile(manager, { mime: 'image/jpeg', content: thumbnail, thumbnail });
      await manager.insert(ProfilePhoto, { userId, fileId: id });
      return id;
    });
  }

  async deletePhoto(userId: string, manager: EntityManager = this.dataSource.manager): Promise<void> {
    const photo = await manager.findOneBy(ProfilePhoto, { userId });
    if (photo) {
      await this.filesService.deleteFiles(manager, [photo.fileId]);
    }
  }
}
