import { Controller, Delete, Get, HttpCode, Post, Req, type StreamableFile } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { ZodResponse } from 'nestjs-zod';
import { CurrentUserId } from '../common/http/principal.decorator.js';
import { ApiFileBody, ApiFileResponse, createFileResponse, processUpload } from '../files/file-http.js';
import { ProfilePhotoDto } from './dto/profile-photo.dto.js';
import { ProfilePhotosService } from './profile-photos.service.js';

@Controller('me/photo')
export class ProfilePhotosController {
  constructor(private readonly photosService: ProfilePhotosService) {}

  @Get()
  @ApiFileResponse()
  async readPhoto(@CurrentUserId() userId: string): Promise<StreamableFile> {
    return createFileResponse(await this.photosService.readPhoto(userId));
  }

  @Post()
  @ApiFileBody()
  @ZodResponse({ status: 201, type: ProfilePhotoDto })
  async savePhoto(@CurrentUserId() userId: string, @Req() request: FastifyRequest): Promise<ProfilePhotoDto> {
    return { photoId: await processUpload(request, (bytes) => this.photosService.savePhoto(userId, bytes)) };
  }

  @Delete()
  @HttpCode(204)
  deletePhoto(@CurrentUserId() userId: string): Promise<void> {
    return this.photosService.deletePhoto(userId);
  }
}
