import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AuditEntry } from './audit-entry.entity.js';
import { AuditLogService } from './audit-log.service.js';

@Module({ imports: [TypeOrmModule.forFeature([AuditEntry])], providers: [AuditLogService], exports: [AuditLogService] })
export class AuditLogModule {}
