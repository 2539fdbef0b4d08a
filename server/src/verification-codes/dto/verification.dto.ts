import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';

export const verificationSchema = z.object({
  verificationId: z.string(),
  expiresAt: z.iso.datetime(),
  expiresInSeconds: z.int().describe('For countdowns, which cannot rely on the client clock'),
  codeLength: z.int(),
});

export class VerificationDto extends createZodDto(verificationSchema) {}

export class VerifyCodeDto extends createZodDto(
  z.object({ verificationId: z.uuid(), code: z.string().min(1).max(20) }),
) {}
