import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';

export class ProfileDto extends createZodDto(z.object({ id: z.string(), name: z.string(), birthDate: z.iso.date() })) {}
