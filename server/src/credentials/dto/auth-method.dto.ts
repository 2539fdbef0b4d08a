import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { challengeSchema } from '../../challenges/dto/challenge.dto.js';
import { SIGN_IN_METHODS } from '../../sessions/login-record.entity.js';
import { pinSchema } from '../pin-policy.js';

const authMethodSchema = z.object({
  id: z.string(),
  kind: z.enum(SIGN_IN_METHODS),
  credentialId: z.string().describe('For a joint certificate, its SHA-256 fingerprint'),
  providerName: z.string().nullable(),
  providerNameEn: z.string().nullable(),
  registeredAt: z.iso.datetime(),
  expiresAt: z.iso.datetime().nullable(),
});

export class AuthMethodListDto extends createZodDto(
  z.object({
    items: z.array(authMethodSchema).describe('Active methods only'),
    currentDevice: z.object({ isRegistered: z.boolean(), hasBiometrics: z.boolean() }),
  }),
) {}

export class PinDto extends createZodDto(z.object({ pin: pinSchema })) {}

export class ChangePinDto extends createZodDto(z.object({ currentPin: pinSchema, newPin: pinSchema })) {}

export class EnableBiometricsDto extends createZodDto(
  z.object({
    publicKey: z.hex().length(64),
    pin: pinSchema.optional().describe('Not needed in the first minutes after joining'),
  }),
) {}

export const biometricProofSchema = z.object({ challenge: challengeSchema, signature: z.hex().length(128) });

export type BiometricProof = z.output<typeof biometricProofSchema>;

export const firstFactorSchema = z.object({
  pin: pinSchema.optional(),
  biometricProof: biometricProofSchema
    .optional()
    .describe('Instead of the PIN: a signature of a challenge issued for this request'),
});

export type FirstFactor = z.output<typeof firstFactorSchema>;
