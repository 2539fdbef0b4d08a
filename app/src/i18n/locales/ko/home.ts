import type { Translation } from '../en';

export const home: Translation['home'] = {
  greeting: '{{name}}님, 안녕하세요',
  greetingWithoutName: '안녕하세요',
  totals: { savings: '연금·투자 평가액', premiums: '다음 보험료 합계', loans: '남은 대출금' },
  groupCount: '{{group}} {{contractCount}}건',
  comingUp: '다가오는 일정',
  nothingDue: '예정된 납입이 없어요.',
  due: { overdue: '납입일 지남', today: '오늘', tomorrow: '내일', inDays: '{{dayCount}}일 뒤' },
  emptyMessage: '온담의 보험, 퇴직연금, 대출, 펀드에 가입하면 여기에 자동으로 나타나요.',
  guest: {
    title: '보험부터 연금, 대출까지\n한곳에 담았어요',
    message: '휴대폰 번호로 간편하게 시작하세요.',
    featuresTitle: '온담에서는',
    contracts: { title: '내 계약을 한눈에', message: '보장, 잔액, 납입일을 모아 봐요' },
    payments: { title: '몇 번만 누르면 납입 끝', message: '보험료, 대출, 연금, 펀드까지' },
    security: { title: '간편비밀번호 하나로', message: '등록한 내 기기에서만 열려요' },
  },
};
