import type { NotificationsService } from './notifications';

/** A browser cannot schedule a notification for a time when its page is closed. */
export const notifications: NotificationsService | null = null;
