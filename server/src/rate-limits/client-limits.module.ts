import { Global, Module } from '@nestjs/common';
import { ClientLimitsService } from './client-limits.service.js';

/** Global, because Nest creates the guard of `@Public()` in each module that uses it. */
@Global()
@Module({ providers: [ClientLimitsService], exports: [ClientLimitsService] })
export class ClientLimitsModule {}
