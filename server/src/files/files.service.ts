import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type EntityManager, In, Repository } from 'typeorm';
import { CryptoService } from '../common/crypto/crypto.service.js';
import { DomainError } from '../common/errors/domain-error.js';
import type { FileVariant } from './dto/file.dto.js';
import { type DecodedFile, StoredFile } from './stored-file.entity.js';

export type FileContent = Pick<DecodedFile, 'mime' | 'content'>;

/** Stores files encrypted. The feature that refers to a file decides who may read it. */
@Injectable()
export class FilesService {
  constructor(
    @InjectRepository(StoredFile) private readonly files: Repository<StoredFile>,
    private readonly cryptoService: CryptoService,
  ) {}

  saveFile(manager: EntityManager, { mime, content, thumbnail }: DecodedFile): Promise<StoredFile> {
    const { keyId, payload } = this.cryptoService.encryptBytes(content);
    return manager.save(StoredFile, {
      mime,
      sizeBytes: content.length,
      contentHash: this.cryptoService.computeHmac(content),
      keyId,
      encryptedContent: payload,
      encryptedThumbnail: thumbnail && this.cryptoService.encryptBytes(thumbnail).payload,
    });
  }

  async readFile(id: string, variant: FileVariant): Promise<FileContent> {
    const column = variant === 'thumbnail' ? 'encryptedThumbnail' : 'encryptedContent';
    const file = await this.files.findOne({ where: { id }, select: { mime: true, keyId: true, [column]: true } });
    const payload = file?.[column];
    if (!payload) {
      throw new DomainError('NOT_FOUND', `File ${id} has no ${variant}`);
    }
    const content = this.cryptoService.decryptBytes({ keyId: file.keyId, payload });
    return { mime: variant === 'thumbnail' ? 'image/jpeg' : file.mime, content };
  }

  async deleteFiles(manager: EntityManager, ids: string[]): Promise<void> {
    await manager.delete(StoredFile, { id: In(ids) });
  }
}
