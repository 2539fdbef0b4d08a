import type { Translation } from '../en';

export const schedule: Translation['schedule'] = {
  title: '금융 일정',
  add: '일정 추가',
};
