import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { nextCursorSchema } from '../../common/pagination.js';
import { NOTIFICATION_KINDS } from '../notification.entity.js';

const notificationSchema = z.object({
  id: z.string(),
  kind: z.enum(NOTIFICATION_KINDS),
  targetId: z.string().nullable().describe('The claim, IRP application or transaction; null for a security change'),
  isRead: z.boolean(),
  at: z.iso.datetime(),
});

export class NotificationPageDto extends createZodDto(
  z.object({ items: z.array(notificationSchema), nextCursor: nextCursorSchema }),
) {}

export class UnreadCountDto extends createZodDto(z.object({ unreadCount: z.int() })) {}
