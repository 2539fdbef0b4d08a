import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';

const fileVariantSchema = z.enum(['original', 'thumbnail']);

export type FileVariant = z.output<typeof fileVariantSchema>;

export class FileQueryDto extends createZodDto(z.object({ variant: fileVariantSchema.default('original') })) {}
