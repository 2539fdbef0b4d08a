import { Controller, Delete, Get, HttpCode, Param, Post, Query, Req, type StreamableFile } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { ZodResponse } from 'nestjs-zod';
import { CurrentUserId } from '../common/http/principal.decorator.js';
import { IdParamsDto } from '../common/id-params.dto.js';
import { FileQueryDto } from '../files/dto/file.dto.js';
import { ApiFileBody, ApiFileResponse, createFileResponse, processUpload } from '../files/file-http.js';
import { FilesService } from '../files/files.service.js';
import { ClaimDocumentsService } from './claim-documents.service.js';
import { ClaimDocumentDto, DocumentParamsDto, DocumentUploadDto, mapToClaimDocumentDto } from './dto/claim.dto.js';

@Controller('claims/:id/documents')
export class ClaimDocumentsController {
  constructor(
    private readonly filesService: FilesService,
    private readonly documentsService: ClaimDocumentsService,
  ) {}

  @Post()
  @ApiFileBody()
  @ZodResponse({ status: 201, type: ClaimDocumentDto })
  async addDocument(
    @CurrentUserId() userId: string,
    @Param() { id }: IdParamsDto,
    @Query() upload: DocumentUploadDto,
    @Req() request: FastifyRequest,
  ): Promise<ClaimDocumentDto> {
    return mapToClaimDocumentDto(
      await processUpload(request, (bytes) => this.documentsService.addDocument({ id, userId }, upload, bytes)),
    );
  }

  @Get(':documentId')
  @ApiFileResponse()
  async readDocument(
    @CurrentUserId() userId: string,
    @Param() { id, documentId }: DocumentParamsDto,
    @Query() { variant }: FileQueryDto,
  ): Promise<StreamableFile> {
    const { fileId, fileName } = await this.documentsService.getDocument({ id, userId }, documentId);
    return createFileResponse(await this.filesService.readFile(fileId, variant), fileName);
  }

  @Delete(':documentId')
  @HttpCode(204)
  removeDocument(@CurrentUserId() userId: string, @Param() { id, documentId }: DocumentParamsDto): Promise<void> {
    return this.documentsService.removeDocument({ id, userId }, documentId);
  }
}
