import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { challengeSchema } from '../../challenges/dto/challenge.dto.js';
import { pinSchema } from '../../credentials/pin-policy.js';

export const certificateProofSchema = z.object({
  certificate: z.base64().max(10_000).describe('DER'),
  challenge: challengeSchema,
  signature: z.base64().max(2000),
});

export type CertificateProof = z.output<typeof certificateProofSchema>;

export class RegisterCertificateDto extends createZodDto(certificateProofSchema.extend({ pin: pinSchema })) {}
