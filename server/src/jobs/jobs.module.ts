import { Module } from '@nestjs/common';
import { JobRecoveryService } from './job-recovery.service.js';
import { JobRunner } from './job-runner.service.js';

@Module({ providers: [JobRecoveryService, JobRunner], exports: [JobRunner] })
export class JobsModule {}
