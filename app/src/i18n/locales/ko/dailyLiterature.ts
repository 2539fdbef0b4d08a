import type { Translation } from '../en';

export const dailyLiterature: Translation['dailyLiterature'] = {
  title: '오늘의 문학 알림',
  off: '하루 한 편, 짧은 글을 받아 보세요',
  on: '매일 다른 글을 보내 드려요',
  time: '받는 시간',
  timeTitle: '몇 시에 보내 드릴까요?',
  notScheduled: '보내 드릴 글을 불러오지 못했어요. 다음에 온담을 열 때 다시 시도할게요.',
  notificationTitle: '오늘의 문학: {{title}}',
};
