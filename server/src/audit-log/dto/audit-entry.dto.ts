import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { krwSchema } from '../../common/money.js';
import { nextCursorSchema, pageQuerySchema } from '../../common/pagination.js';
import { STAFF_ROLES } from '../../common/staff-roles.js';
import { createTextSchema } from '../../common/text-schema.js';
import { AUDIT_ACTIONS } from '../audit-entry.entity.js';

const auditEntrySchema = z.object({
  id: z.string(),
  staffName: z.string(),
  action: z.enum(AUDIT_ACTIONS),
  targetLabel: z.string(),
  roles: z
    .array(z.enum(STAFF_ROLES))
    .nullable()
    .describe('Of a staff account after the change; empty if it is inactive'),
  amountKrw: krwSchema.nullable(),
  at: z.iso.datetime(),
});

export class AuditQueryDto extends createZodDto(
  pageQuerySchema.extend({ action: z.enum(AUDIT_ACTIONS).optional(), search: createTextSchema(100).optional() }),
) {}

export class AuditPageDto extends createZodDto(
  z.object({ items: z.array(auditEntrySchema), nextCursor: nextCursorSchema }),
) {}
