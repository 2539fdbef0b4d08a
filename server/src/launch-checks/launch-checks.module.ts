import { Module } from '@nestjs/common';
import { LaunchChecksController } from './launch-checks.controller.js';
import { LaunchChecksService } from './launch-checks.service.js';

@Module({ controllers: [LaunchChecksController], providers: [LaunchChecksService] })
export class LaunchChecksModule {}
