import type { Translation } from '../en';

export const schedule: Translation['schedule'] = {
  title: '금융 일정',
  add: '일정 추가',
  overdue: '납입일 지남',
  loadFailed: '일정을 불러오지 못했어요',
  emptyMessage: '월세, 카드 대금, 경조사를 적어 두세요.',
  contractKinds: {
    insurance: '보험료',
    loan: '대출 상환',
    pension: '연금 납입',
    fund: '펀드 납입',
    trust: '신탁 납입',
    maturity: '만기',
  },
  ownKinds: { none: '한 번', monthly: '매월', yearly: '매년' },
  upcoming: {
    title: '다가오는 일정',
    link: '일정 보기',
    empty: '다가오는 일정이 없어요',
    reload: '눌러서 다시 불러오기',
    due: { past: '날짜 지남', today: '오늘', tomorrow: '내일', inDays: '{{dayCount}}일 뒤' },
  },
};
