import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';

export class IdParamsDto extends createZodDto(z.object({ id: z.uuid() })) {}

export const clientIdSchema = z
  .uuid()
  .toLowerCase()
  .optional()
  .describe('Chosen by the client, so that a retry adds no second row');
