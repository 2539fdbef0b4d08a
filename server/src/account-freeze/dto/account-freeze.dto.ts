import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { pinSchema } from '../../credentials/pin-policy.js';
import { opaqueTokenSchema } from '../../sessions/dto/tokens.dto.js';

export class LiftFreezeDto extends createZodDto(z.object({ verificationToken: opaqueTokenSchema, pin: pinSchema })) {}

export class LiftHoldDto extends createZodDto(
  z.object({
    holdEndsAt: z.iso.datetime().nullable().describe('Null unless a recent PIN reset delays lifting a freeze'),
  }),
) {}
