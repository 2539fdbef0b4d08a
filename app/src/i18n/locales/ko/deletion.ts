import type { Translation } from '../en';

export const deletion: Translation['deletion'] = {
  title: '데이터 삭제 요청',
  dataOnly: '데이터만 삭제',
  closeAccount: '회원 탈퇴',
  data: {
    question: '데이터를 삭제할까요?',
    description: '삭제하면 되돌릴 수 없어요. 계정과 계약은 그대로예요.',
    submit: '데이터 삭제하기',
    pinPurpose: '데이터를 삭제할게요',
  },
  closure: {
    question: '온담에서 탈퇴할까요?',
    description: '계약과 납입은 그대로예요. 다시 가입할 수도 있어요.',
    submit: '삭제하고 탈퇴하기',
    pinPurpose: '회원 탈퇴를 진행할게요',
  },
  lastDeleted: '{{time}}에 데이터를 삭제했어요.',
  removedTitle: '삭제하는 정보',
  removed: {
    account: { title: '로그인 수단과 기기', detail: '인증서, OTP, 보안카드 포함' },
    assets: { title: '자산 정보와 기록, 기관 연결', detail: '모든 동의를 바로 철회해요' },
    plans: { title: '금융 일정과 은퇴 계획', detail: '직접 입력한 내용 전부' },
    photos: { title: '사진과 북마크', detail: '프로필 사진과 저장한 콘텐츠' },
    drafts: { title: '작성 중인 신청과 첨부 파일', detail: '제출하지 않은 보험금 청구와 IRP 신청' },
  },
  keptUnderLaw: '법령에 따라 보관',
  retained: {
    contracts: { title: '계약과 판매 기록', detail: '10년 동안 보관' },
    transactions: { title: '거래 내역과 접속 기록', detail: '5년 동안 보관' },
    claims: { title: '제출한 청구와 신청', detail: '첨부 서류와 함께 보관' },
  },
  retainedContract: '데이터 삭제를 요청하셨지만, 이 계약의 기록은 법령에 따라 10년 동안 보관해요.',
  blockersTitle: '탈퇴 전에 마무리할 일',
  blockers: {
    pending_transaction: '처리 중인 거래',
    open_claim: '진행 중인 보험금 청구',
    open_irp_application: '진행 중인 IRP 신청',
  },
  phases: {
    deleting: {
      badge: '접수',
      title: '데이터를 삭제하고 있어요',
      message: '몇 분 안에 끝나요. 이 화면을 나가도 괜찮아요.',
    },
    closing: {
      badge: '접수',
      title: '탈퇴를 진행하고 있어요',
      message: '몇 분 안에 끝나요. 끝나면 모든 기기에서 로그아웃돼요.',
    },
    waiting: {
      badge: '대기 중',
      title: '진행 중인 일이 끝나면 탈퇴돼요',
      message: '그전까지는 탈퇴를 취소할 수 있어요. 이미 삭제한 데이터는 되돌릴 수 없어요.',
    },
    done: {
      badge: '완료',
      title: '데이터를 삭제했어요',
      message: '온담 서버와 이 기기에서 모두 지웠어요.',
    },
  },
  timeline: { received: '요청 접수', deleted: '데이터 삭제', closed: '탈퇴 완료' },
  cancelClosure: '탈퇴 취소하기',
  closureCanceled: '탈퇴를 취소했어요.',
  closed: {
    title: '탈퇴가 완료됐어요',
    message:
      '그동안 온담과 함께해 주셔서 고마워요. 데이터와 로그인 수단은 모두 지웠어요. 언제든 다시 가입할 수 있어요.',
  },
};
