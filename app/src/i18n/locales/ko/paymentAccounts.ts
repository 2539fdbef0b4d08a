import type { Translation } from '../en';

export const paymentAccounts: Translation['paymentAccounts'] = {
  title: '거래 계좌',
  add: '계좌 추가',
  choose: '어떤 계좌로 할까요?',
  empty: { title: '등록한 계좌가 없어요', message: '입출금에 쓸 본인 명의 계좌를 추가해 주세요.' },
  guide: {
    title: '거래 계좌는 이렇게 써요',
    paying: { title: '돈을 낼 때', detail: '보험료 납입, 대출 상환, 연금 입금, 펀드 매수' },
    receiving: { title: '돈을 받을 때', detail: '보험금, 펀드 환매 대금' },
    verification: { title: '본인 명의 계좌만', detail: '추가할 때 1원을 보내 확인해요' },
  },
  bank: { question: '어느 은행 계좌인가요?', description: '본인 명의 계좌만 추가할 수 있어요.' },
  number: {
    question: '{{bankName}} 계좌번호를 알려 주세요',
    description: '본인 계좌가 맞는지 1원을 보내 확인할게요.',
    label: '계좌번호',
    placeholder: '숫자 10~14자리',
    submit: '1원 받기',
  },
  code: {
    question: '1원을 보냈어요',
    description: '{{bankName}} 입금 내역에서 ‘온담’ 뒤에 적힌 숫자 4자리를 입력해 주세요.',
    label: '인증번호 4자리',
  },
  added: '계좌를 추가했어요',
};
