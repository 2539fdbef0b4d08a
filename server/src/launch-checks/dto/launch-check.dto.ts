import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { appVersionSchema } from '../../common/app-version.js';

export class LaunchSignalsDto extends createZodDto(
  z.object({
    platform: z.enum(['ios', 'android']),
    appVersion: appVersionSchema,
    deviceId: z.string().min(1).max(200),
    isRooted: z.boolean(),
    appSignature: z.string().max(200).nullable(),
  }),
) {}

export class LaunchVerdictDto extends createZodDto(
  z.object({ result: z.enum(['passed', 'modified', 'update_required']), storeUrl: z.string() }),
) {}
