import { Module } from '@nestjs/common';
import { JobsModule } from '../jobs/jobs.module.js';
import { PurgeService } from './purge.service.js';

@Module({ imports: [JobsModule], providers: [PurgeService] })
export class PurgeModule {}
