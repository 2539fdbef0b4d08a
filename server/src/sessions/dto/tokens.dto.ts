import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';

export const opaqueTokenSchema = z.string().min(1).max(100);

export class TokensDto extends createZodDto(
  z.object({
    userId: z.string(),
    accessToken: z.string(),
    hasNewDeviceToken: z.boolean().describe('Whether the call registered this device for PIN sign-in'),
    refreshToken: z.string().optional().describe('A cookie instead on the web'),
    deviceToken: z.string().optional().describe('A cookie instead on the web'),
  }),
) {}

export class RefreshSessionDto extends createZodDto(z.object({ refreshToken: opaqueTokenSchema.optional() })) {}
