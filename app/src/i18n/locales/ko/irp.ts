import type { Translation } from '../en';

export const irp: Translation['irp'] = {
  title: 'IRP 신청 현황',
  open: 'IRP 가입',
  start: '가입 시작하기',
  submit: '신청하기',
  applyAgain: '다시 신청하기',
  openAnother: 'IRP 추가 가입',
  viewApplication: '신청 현황 보기',
  viewContract: '내 IRP 보기',
  limitReached: '다른 연금으로 연간 납입 한도를 모두 쓰고 있어 추가로 가입할 수 없어요.',
  states: { draft: '작성 중', submitted: '심사 중', approved: '승인', rejected: '반려' },
  employmentTypes: { employee: '직장인', selfEmployed: '자영업자' },
  fields: {
    applicationNo: '신청 번호',
    employment: '가입 자격',
    employer: '직장',
    monthly: '월 납입액',
    account: '연결 계좌',
    idPhoto: '신분증 사진',
  },
  introduction: {
    title: '노후 준비와 절세를 한 번에',
    taxCredit: { title: '해마다 받는 세액공제', message: '연 900만 원까지 예상 공제율 13.2~16.5%' },
    limit: { title: '연 1,800만 원까지 납입', message: '모든 연금 계좌를 합한 한도예요' },
    requirements: { title: '신분증을 준비해 주세요', message: '본인 명의 계좌도 필요해요' },
  },
  employer: {
    question: '어디에서 일하고 있나요?',
    description: '직장인과 자영업자 모두 가입할 수 있어요.',
    placeholder: '회사 이름',
  },
  contribution: {
    question: '매달 얼마씩 넣을까요?',
    description: '연간 한도 안에서 매달 {{amount}}까지 넣을 수 있어요.',
    total: '매달 {{monthly}}씩, 1년에 {{yearly}}',
    overLimit: '연간 한도를 넘어요. {{amount}} 이하로 입력해 주세요.',
  },
  account: { question: '어떤 계좌를 연결할까요?', description: '납입금은 이 계좌에서 나가요.' },
  photo: {
    question: '신분증 사진을 올려 주세요',
    description: '주민등록증이나 운전면허증이 필요해요. 저장하고 나중에 올려도 돼요.',
    guide: '빛 반사 없이 네 모서리가 모두 보이게 찍어 주세요',
  },
  status: {
    draft: { title: '아직 신청하지 않았어요', message: '신분증 사진과 함께 신청을 마쳐 주세요.' },
    submitted: { title: '신청이 접수됐어요', message: '결과가 나오면 바로 알려 드릴게요.' },
    approved: { title: 'IRP를 개설하고 있어요', message: '잠시 후 내 계약에서 볼 수 있어요.' },
    opened: { title: 'IRP가 개설됐어요', message: '지금 바로 첫 입금을 할 수 있어요.' },
    rejected: { title: 'IRP를 개설하지 못했어요', message: '내용을 확인하고 다시 신청해 주세요.' },
  },
  timeline: { submission: '접수 완료', opening: 'IRP 개설', openingHint: '내 계약의 퇴직연금에서 볼 수 있어요' },
};
