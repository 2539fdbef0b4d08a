import type { Translation } from '../en';

export const irp: Translation['irp'] = {
  title: 'IRP 가입 신청',
  search: '이름, 신청 번호, 직장',
  unselected: { title: '심사할 신청을 골라 주세요', message: '신분증 사진과 신청 내용을 한 화면에서 볼 수 있어요.' },
  idPhoto: '신분증 사진',
  birthDate: '생년월일',
  employer: '직장',
  selfEmployed: '자영업',
  monthlyAmount: '월 납입액',
  linkedAccount: '연결 계좌',
  instruction: '신분증의 이름과 생년월일이 맞는지 확인해 주세요.',
  contractOpened: '승인했어요. 연금 계약이 개설됐어요.',
  approval: {
    title: '이 신청을 승인할까요?',
    message: '승인하면 바로 연금 계약을 개설하고, 되돌릴 수 없어요.',
    confirm: '승인하고 개설',
  },
  outcomes: {
    draft: '고객이 아직 제출하지 않았어요.',
    approved: '승인했어요. 연금 계약을 개설하고 있어요.',
    rejected: '거절한 신청이에요. 사유는 진행 내역에 있어요.',
  },
};
