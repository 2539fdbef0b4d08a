import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';

export class IdParamsDto extends createZodDto(z.object({ id: z.uuid() })) {}
