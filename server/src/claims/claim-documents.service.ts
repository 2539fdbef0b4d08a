import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { DomainError } from '../common/errors/domain-error.js';
import { decodeFile } from '../files/decode-file.js';
import { FilesService } from '../files/files.service.js';
import { ClaimDocument } from './claim-document.entity.js';
import { canTransition } from './claim-state.js';
import { type ClaimFilter, ClaimsService, countRemainingDocuments } from './claims.service.js';
import type { DocumentUploadDto } from './dto/claim.dto.js';

@Injectable()
export class ClaimDocumentsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly filesService: FilesService,
    private readonly claimsService: ClaimsService,
  ) {}

  async addDocument(
    claimFilter: ClaimFilter,
    { uploadId, fileName }: DocumentUploadDto,
    bytes: Buffer,
  ): Promise<ClaimDocument> {
    // Decoding is slow, so it follows the ownership check and precedes the lock.
    await this.claimsService.getClaim(claimFilter);
    const decodedFile = await decodeFile(bytes);

    return this.dataSource.transaction(async (manager) => {
      const claim = await this.claimsService.lockClaim(manager, claimFilter);
      const documents = await this.claimsService.listDocuments(claim.id, manager);
      const retriedDocument = documents.find((document) => document.uploadId === uploadId);
      if (retriedDocument) {
        return retriedDocument;
      }
      if (!canTransition(claim.state, 'submitted')) {
        throw new DomainError('STATE_CONFLICT', `Claim ${claim.id} in state ${claim.state} accepts no document`);
      }
      if (countRemainingDocuments(claim, documents) === 0) {
        throw new DomainError(
          'DOCUMENT_LIMIT_REACHED',
          `Claim ${claim.id} has the maximum of documents for one submission`,
        );
      }

      const file = await this.filesService.saveFile(manager, decodedFile);
      return manager.save(ClaimDocument, { claimId: claim.id, uploadId, fileName, file, submittedInVersion: null });
    });
  }

  async getDocument(
    claimFilter: ClaimFilter,
    id: string,
    manager: EntityManager = this.dataSource.manager,
  ): Promise<ClaimDocument> {
    const [document] = await manager.find(ClaimDocument, {
      where: { id, claim: claimFilter },
      relations: { claim: true },
    });
    if (!document) {
      throw new DomainError('NOT_FOUND', `Document ${id} not found`);
    }
    return document;
  }

  async removeDocument(claimFilter: ClaimFilter, id: string): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      await this.claimsService.lockClaim(manager, claimFilter);
      const { fileId, submittedInVersion } = await this.getDocument(claimFilter, id, manager);
      if (submittedInVersion !== null) {
        throw new DomainError('STATE_CONFLICT', `Document ${id} is submitted and cannot be removed`);
      }
      await this.filesService.deleteFiles(manager, [fileId]);
    });
  }
}
