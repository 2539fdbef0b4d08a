import type { Translation } from '../en';

export const accounts: Translation['accounts'] = {
  title: '직원 관리',
  description: '콘솔에 로그인할 직원과 역할을 관리해요.',
  add: '직원 추가',
  create: '설정 링크 만들기',
  name: '이름',
  nameRequired: '이름을 입력해 주세요.',
  roles: '역할',
  rolesRequired: '역할을 하나 이상 골라 주세요.',
  changeRoles: '역할 변경',
  actions: '관리',
  manage: '{{name}} 관리',
  roleNames: { reviewer: '심사자', editor: '편집자', admin: '관리자' },
  roleDescriptions: {
    reviewer: '서류를 열람하고 청구와 IRP 신청을 심사해요',
    editor: '콘텐츠 담당이에요. 고객 정보는 볼 수 없어요',
    admin: '직원을 관리하고 감사 로그를 봐요',
  },
  statuses: { active: '사용 중', pending: '설정 대기', inactive: '사용 중지' },
  invitation: {
    title: '설정 링크를 전달해 주세요',
    message: '{{name}} 님에게만 전달해 주세요. {{expiresAt}}까지 한 번 쓸 수 있고, 창을 닫으면 다시 볼 수 없어요.',
    link: '설정 링크',
    copy: '링크 복사',
    copied: '복사했어요',
  },
  reset: {
    action: '로그인 초기화',
    title: '로그인 정보를 초기화할까요?',
    message: '{{name}} 님이 로그아웃되고 비밀번호와 인증 앱을 쓸 수 없게 돼요. 새 설정 링크를 만들어 드려요.',
  },
  deactivate: {
    action: '사용 중지하기',
    title: '계정 사용을 중지할까요?',
    message: '{{name}} 님이 바로 로그아웃되고, 다시 허용할 때까지 로그인할 수 없어요.',
  },
  activate: {
    action: '다시 허용하기',
    title: '계정 사용을 다시 허용할까요?',
    message: '{{name}} 님이 같은 역할로 다시 로그인할 수 있어요.',
  },
};

export const auditLog: Translation['auditLog'] = {
  title: '감사 로그',
  description: '심사 결정, 서류 열람, 직원 변경 기록이에요. 수정하거나 지울 수 없어요.',
  search: '직원 이름, 접수 번호, 이메일',
  time: '일시',
  staff: '직원',
  action: '작업',
  anyAction: '모든 작업',
  target: '대상',
  amount: '금액',
  actions: {
    claim_in_review: '청구 심사 시작',
    claim_more_info: '청구 보완 요청',
    claim_approved: '청구 승인',
    claim_rejected: '청구 거절',
    claim_document_viewed: '청구 서류 열람',
    irp_approved: 'IRP 신청 승인',
    irp_rejected: 'IRP 신청 거절',
    irp_photo_viewed: '신분증 사진 열람',
    staff_created: '직원 추가',
    staff_updated: '직원 계정 변경',
    staff_reset: '직원 로그인 초기화',
  },
};
