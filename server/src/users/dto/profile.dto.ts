import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import type { User } from '../user.entity.js';

export class ProfileDto extends createZodDto(
  z.object({
    id: z.string(),
    name: z.string(),
    birthDate: z.iso.date(),
    frozenAt: z.iso.datetime().nullable().describe('Null unless the account is frozen'),
  }),
) {}

export function mapToProfileDto({ id, name, birthDate, frozenAt }: User): ProfileDto {
  return { id, name, birthDate, frozenAt: frozenAt?.toISOString() ?? null };
}
