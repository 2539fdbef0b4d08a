import type { Translation } from '../en';

export const operations: Translation['operations'] = {
  title: '운영 현황',
  description: '제때 끝나지 않은 작업이에요. 다시 시도해도 두 번 지급되지 않아요.',
  refresh: '새로 고침',
  checkedAt: '{{time}} 기준',
  reference: '번호',
  since: '시작 일시',
  waiting: '대기 시간',
  attempts: '{{attemptCount}}번 시도',
  age: { minutes: '{{minutes}}분', hours: '{{hours}}시간', days: '{{days}}일' },
  oldestOnly: '{{totalCount}}건 중 오래된 {{listedCount}}건이에요.',
  retried: '다시 시도했어요. 그대로면 잠시 뒤에 새로 고쳐 보세요.',
  reminded: '고객에게 계좌를 골라 달라고 다시 안내했어요.',
  empty: { title: '밀린 작업이 없어요', message: '거래, 지급, 문자, 삭제가 모두 제때 처리되고 있어요.' },
  rates: {
    current: '최신',
    stale: '갱신 지연',
    asOf: '{{date}} 고시 환율이에요.',
    someStale: '{{date}} 고시 환율이에요. 갱신되지 않은 통화: {{currencies}}',
    allStale: '고객에게 아직 {{date}} 환율이 보여요.',
    missing: '받은 환율이 없어 외화 자산을 원화로 환산하지 못해요.',
  },
  kinds: {
    transaction: {
      title: '처리 중인 거래',
      hint: '기간계 응답이 5분 넘게 없어요. 그동안 고객은 이 계약으로 다른 거래를 할 수 없어요.',
      action: '다시 확인',
    },
    payout: {
      title: '지연된 지급',
      hint: '승인한 지 5분이 넘었는데 기간계에서 지급이 확인되지 않았어요.',
      action: '다시 요청',
    },
    refused_payout: {
      title: '거절된 지급',
      hint: '받을 계좌는 고객만 바꿀 수 있어요. 24시간에 한 번 문자로 다시 안내할 수 있어요.',
      action: '다시 안내',
    },
    message: {
      title: '실패한 문자',
      hint: '발송 업체에 접수되지 않은 문자예요. 자동 발송은 25번까지만 시도해요.',
      action: '다시 발송',
    },
    deletion: {
      title: '지연된 삭제',
      hint: '데이터 삭제나 회원 탈퇴가 5분 넘게 처리되지 않았어요.',
      action: '다시 실행',
    },
    exchange_rates: { title: '환율', action: '다시 받기' },
  },
};
