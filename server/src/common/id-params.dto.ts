import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';

/** In lowercase, as PostgreSQL returns it, so that it compares equal to a stored id in code as well as in SQL. */
export const idSchema = z.uuid().toLowerCase();

export class IdParamsDto extends createZodDto(z.object({ id: idSchema })) {}

export const clientIdSchema = idSchema.optional().describe('Chosen by the client, so that a retry adds no second row');
