import type { Translation } from '../en';

export const errors: Translation['errors'] = {
  NETWORK_ERROR: '서버에 연결할 수 없어요. 네트워크를 확인하고 다시 시도해 주세요.',
  TIMEOUT: '응답이 늦어지고 있어요. 다시 시도해 주세요.',
  INVALID_REQUEST: '입력한 내용을 다시 확인해 주세요.',
  TOKEN_INVALID: '로그인이 만료되어 처리하지 못했어요. 다시 시도해 주세요.',
  NOT_FOUND: '찾을 수 없는 항목이에요.',
  PAYLOAD_TOO_LARGE: '용량이 너무 커서 보낼 수 없어요.',
  STATE_CONFLICT: '지금 상태에서는 할 수 없는 작업이에요.',
  INTERNAL_ERROR: '일시적인 문제가 생겼어요. 다시 시도해 주세요.',
  STAFF_CREDENTIALS_INCORRECT: '이메일, 비밀번호 또는 코드가 맞지 않아요. 코드는 한 번만 쓸 수 있어요.',
  STAFF_TOTP_INCORRECT: '코드가 맞지 않아요. 인증 앱에 지금 보이는 코드를 입력해 주세요.',
  STAFF_LOCKED: '여러 번 실패해서 잠겼어요. {{minutes}}분 뒤에 다시 시도해 주세요.',
  STAFF_ROLE_REQUIRED: '이 작업을 할 권한이 없어요. 관리자에게 문의해 주세요.',
  STAFF_EMAIL_IN_USE: '이미 등록된 이메일이에요.',
  SETUP_TOKEN_INVALID: '만료됐거나 이미 사용한 링크예요. 관리자에게 새 링크를 요청해 주세요.',
  LAST_ADMIN: '로그인할 수 있는 관리자가 한 명은 있어야 해요.',
  VERSION_CONFLICT: '보는 동안 내용이 바뀌어 처리하지 않았어요. 최신 진행 내역을 확인해 주세요.',
  AMOUNT_EXCEEDS_COVERAGE: '남은 보장 금액이 바뀌었어요. 금액을 다시 확인해 주세요.',
};
