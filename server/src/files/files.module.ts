import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { FilesService } from './files.service.js';
import { StoredFile } from './stored-file.entity.js';

@Module({ imports: [TypeOrmModule.forFeature([StoredFile])], providers: [FilesService], exports: [FilesService] })
export class FilesModule {}
