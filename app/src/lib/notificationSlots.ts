/** iOS keeps only this many scheduled notifications of an app, and drops the others silently. */
const PLATFORM_SLOT_COUNT = 64;
const LITERATURE_SLOT_COUNT = 30;

/** How many notifications each channel may have scheduled. */
export const SLOT_COUNTS_BY_CHANNEL_ID = {
  'daily-literature': LITERATURE_SLOT_COUNT,
  'due-reminders': PLATFORM_SLOT_COUNT - LITERATURE_SLOT_COUNT,
};

export type NotificationChannelId = keyof typeof SLOT_COUNTS_BY_CHANNEL_ID;
