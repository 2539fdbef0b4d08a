import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { nextCursorSchema } from '../../common/pagination.js';
import { SIGN_IN_METHODS } from '../login-record.entity.js';

const loginRecordSchema = z.object({
  id: z.string(),
  method: z.enum(SIGN_IN_METHODS),
  deviceName: z.string(),
  success: z.boolean(),
  at: z.iso.datetime(),
});

export class LoginRecordPageDto extends createZodDto(
  z.object({ items: z.array(loginRecordSchema), nextCursor: nextCursorSchema }),
) {}
