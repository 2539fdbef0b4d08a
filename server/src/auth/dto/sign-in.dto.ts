import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { biometricProofSchema } from '../../credentials/dto/auth-method.dto.js';
import { pinSchema } from '../../credentials/pin-policy.js';
import { PLATFORMS } from '../../sessions/device.entity.js';
import { opaqueTokenSchema } from '../../sessions/dto/tokens.dto.js';

const deviceLabelSchema = z
  .string()
  .min(1)
  .max(200)
  .refine((text) => !/\p{Cc}/u.test(text), 'must not contain control characters');

export const deviceDescriptionSchema = z.object({
  deviceId: deviceLabelSchema,
  deviceName: deviceLabelSchema,
  platform: z.enum(PLATFORMS),
});

export const verifiedSignInSchema = deviceDescriptionSchema.extend({
  verificationToken: opaqueTokenSchema,
  pin: pinSchema,
});

const deviceTokenSchema = z.object({
  deviceToken: opaqueTokenSchema.optional().describe('A cookie instead on the web'),
});

export class VerifiedSignInDto extends createZodDto(verifiedSignInSchema) {}

export const simPhoneSchema = z.string().max(30).optional().describe('Recorded with the attempt');

export class DeviceTokenDto extends createZodDto(deviceTokenSchema) {}

export class PinSignInDto extends createZodDto(
  deviceTokenSchema.extend({ pin: pinSchema, simPhone: simPhoneSchema }),
) {}

export class BiometricSignInDto extends createZodDto(
  deviceTokenSchema.extend({ ...biometricProofSchema.shape, simPhone: simPhoneSchema }),
) {}
