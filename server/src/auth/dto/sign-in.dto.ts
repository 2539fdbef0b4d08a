import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { pinSchema } from '../../credentials/pin-policy.js';
import { PLATFORMS } from '../../sessions/device.entity.js';
import { opaqueTokenSchema } from '../../sessions/dto/tokens.dto.js';

const deviceLabelSchema = z
  .string()
  .min(1)
  .max(200)
  .refine((text) => !/\p{Cc}/u.test(text), 'must not contain control characters');

export const verifiedSignInSchema = z.object({
  verificationToken: opaqueTokenSchema,
  pin: pinSchema,
  deviceId: deviceLabelSchema,
  deviceName: deviceLabelSchema,
  platform: z.enum(PLATFORMS),
});

export class VerifiedSignInDto extends createZodDto(verifiedSignInSchema) {}

export class PinSignInDto extends createZodDto(
  z.object({ deviceToken: opaqueTokenSchema.optional(), pin: pinSchema }),
) {}
