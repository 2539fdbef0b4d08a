import type { Translation } from '../en';

export const dueReminders: Translation['dueReminders'] = {
  title: '납부일 알림',
  off: '하루 전에 미리 알려 드려요',
  on: '전날 {{time}}에 알려 드려요',
  notScheduled: '납부일을 불러오지 못했어요. 다음에 온담을 열 때 다시 시도할게요.',
  notification: {
    title: '내일은 납부일이에요',
    body: '납부할 항목이 {{paymentCount}}건 있어요. 일정에서 확인해 보세요.',
  },
};
