import type { Translation } from '../en';

export const queue: Translation['queue'] = {
  viewLabel: '목록 구분',
  views: { open: '대기', mine: '내 담당', all: '전체' },
  anyState: '모든 상태',
  refresh: '목록 새로 고침',
  today: '오늘까지',
  tomorrow: '내일까지',
  daysLate_one: '{{count}}일 지연',
  daysLate_other: '{{count}}일 지연',
  overdueCount: '기한 지남 {{overdueCount}}건',
  dueTodayCount: '오늘까지 {{dueTodayCount}}건',
  searchAll: '전체에서 찾기',
  openFirst: '첫 대기 건 열기',
  empty: {
    title: '심사할 건이 없어요',
    open: '새로 접수되면 여기에 보여요.',
    mine: '내가 심사를 시작한 청구가 여기에 보여요.',
    all: '아직 접수된 건이 없어요.',
    action: '다시 확인',
  },
};

export const review: Translation['review'] = {
  details: '상세 정보',
  decision: '심사 결정',
  member: '고객',
  timeline: '진행 내역',
  unsentDraft: '입력한 내용 (보내지 않음)',
  startReview: '심사 시작',
  approve: '승인',
  requestInformation: '보완 요청',
  reject: '거절',
  notFound: { title: '찾을 수 없는 건이에요', message: '링크를 확인하거나 이름 또는 번호로 검색해 주세요.' },
  states: {
    draft: '작성 중',
    submitted: '접수',
    in_review: '심사 중',
    more_info: '보완 대기',
    approved: '승인',
    rejected: '거절',
    paid: '지급 완료',
  },
  events: {
    draft: '작성 시작',
    submitted: '접수',
    in_review: '심사 시작',
    more_info: '보완 요청',
    approved: '승인',
    rejected: '거절',
    paid: '지급 완료',
  },
  decided: {
    approved: '{{referenceNo}} 승인했어요',
    more_info: '{{referenceNo}} 보완을 요청했어요',
    rejected: '{{referenceNo}} 거절했어요',
  },
  message: {
    submitHint: 'Ctrl + Enter로 보내기',
    length: '{{characterCount, number}} / {{maxLength, number}}자',
    tooLong: '{{maxLength, number}}자까지 쓸 수 있어요.',
    more_info: {
      label: '보완이 필요한 내용',
      placeholder: '쓴 내용이 고객에게 그대로 보여요.',
      required: '어떤 서류가 필요한지 적어 주세요.',
      submit: '보완 요청 보내기',
    },
    rejected: {
      label: '거절 사유',
      placeholder: '사유가 고객에게 그대로 보여요. 거절은 되돌릴 수 없어요.',
      required: '거절 사유를 적어 주세요.',
      submit: '거절 확정',
    },
  },
};

export const documents: Translation['documents'] = {
  title: '서류',
  new: '새 서류',
  duplicate: '중복',
  duplicateOf: '{{claimNo}} 청구에 이미 쓰인 파일이에요.',
  page: '{{pageNumber}} / {{pageCount}}쪽',
  download: '내려받기',
  unreadable: { title: '파일을 표시할 수 없어요', message: '내려받아서 열어 주세요.' },
};

export const shortcuts: Translation['shortcuts'] = {
  title: '키보드 단축키',
  queue: '목록',
  submit: '보내기',
  leaveField: '입력란 나가기',
  names: {
    nextItem: '다음 건',
    previousItem: '이전 건',
    search: '검색',
    showHelp: '단축키',
    nextDocument: '다음 서류',
    previousDocument: '이전 서류',
    zoomIn: '확대',
    zoomOut: '축소',
    resetZoom: '화면에 맞추기',
    rotate: '회전',
    startReview: '심사 시작',
    approve: '승인',
    requestInformation: '보완 요청',
    reject: '거절',
  },
};
