import type { Translation } from '../en';

export const connections: Translation['connections'] = {
  title: '연결한 기관',
  link: '기관 연결',
  showAll: '기관 {{total}}곳 모두 보기',
  showFewer: '접기',
  retry: '다시 시도',
  retryNamed: '{{name}} 다시 시도',
  renew: '동의 연장',
  renewNamed: '{{name}} 동의 연장',
  summaries: {
    expired: '{{date}} 동의 만료',
    syncing: '업데이트 중…',
    failed: '불러오지 못했어요',
    ending: '{{date}} 동의 만료 예정',
  },
  updated: {
    now: '방금 업데이트',
    minutes: '{{minutes}}분 전 업데이트',
    hours: '{{hours}}시간 전 업데이트',
    date: '{{date}} 업데이트',
  },
};
