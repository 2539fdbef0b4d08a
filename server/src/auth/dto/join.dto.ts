import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { pinSchema } from '../../credentials/pin-policy.js';
import { opaqueTokenSchema } from '../../sessions/dto/tokens.dto.js';
import { verificationSchema } from '../../verification-codes/dto/verification.dto.js';
import { verifiedSignInSchema } from './sign-in.dto.js';

export const personalDetailsSchema = z.object({
  name: z.string().max(100),
  birthDate: z.string().max(100),
  phone: z.string().max(100),
});

export class PersonalDetailsDto extends createZodDto(personalDetailsSchema) {}

export class ValidateDetailDto extends createZodDto(
  z.object({ field: z.enum(['name', 'birthDate']), value: z.string().max(100) }),
) {}

export class NormalizedDetailDto extends createZodDto(z.object({ value: z.string() })) {}

export class SmsVerificationDto extends createZodDto(verificationSchema.extend({ resendAfterSeconds: z.int() })) {}

export class VerificationResultDto extends createZodDto(
  z.object({ verificationToken: z.string(), isMember: z.boolean() }),
) {}

export class ValidatePinDto extends createZodDto(z.object({ verificationToken: opaqueTokenSchema, pin: pinSchema })) {}

export class CompleteJoinDto extends createZodDto(verifiedSignInSchema.extend({ termsAccepted: z.literal(true) })) {}
