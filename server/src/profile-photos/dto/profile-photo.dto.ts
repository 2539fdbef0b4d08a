import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';

export class ProfilePhotoDto extends createZodDto(z.object({ photoId: z.string() })) {}
