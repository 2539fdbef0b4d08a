import { Module } from '@nestjs/common';
import { JobRunner } from './job-runner.service.js';

@Module({ providers: [JobRunner], exports: [JobRunner] })
export class JobsModule {}
