import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AuditLogModule } from '../audit-log/audit-log.module.js';
import { FilesModule } from '../files/files.module.js';
import { StaffModule } from '../staff/staff.module.js';
import { CultureEditingController } from './culture-editing.controller.js';
import { CultureEditingService } from './culture-editing.service.js';
import { CultureImportService } from './culture-import.service.js';
import { CultureItem } from './culture-item.entity.js';
import { CultureModule } from './culture.module.js';

@Module({
  imports: [TypeOrmModule.forFeature([CultureItem]), AuditLogModule, CultureModule, FilesModule, StaffModule],
  controllers: [CultureEditingController],
  providers: [CultureEditingService, CultureImportService],
})
export class CultureEditingModule {}
