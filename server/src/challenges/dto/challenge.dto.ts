import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';

export const challengeSchema = z.base64url().min(1).max(100);

export class ChallengeDto extends createZodDto(z.object({ challenge: z.string() })) {}
