import type { NotificationKind } from './notification.entity.js';

const CLAIM_DECISION_TEXT = '[온담] 청구하신 건의 심사 결과가 나왔어요. 앱에서 확인해 주세요.';
const IRP_DECISION_TEXT = '[온담] 퇴직연금(IRP) 가입 심사 결과가 나왔어요. 앱에서 확인해 주세요.';

function createSecurityText(change: string): string {
  return `[온담] ${change} 본인이 한 일이 아니라면 바로 앱에서 보안 설정을 확인해 주세요.`;
}

/** Others can read a lock screen, so no text has a medical detail or an amount. Null sends no SMS. */
export const SMS_TEXTS: Record<NotificationKind, string | null> = {
  claim_more_info: '[온담] 청구하신 건에 추가 확인이 필요해요. 앱에서 확인해 주세요.',
  claim_approved: CLAIM_DECISION_TEXT,
  claim_rejected: CLAIM_DECISION_TEXT,
  claim_paid: null,
  claim_payout_refused: '[온담] 청구하신 건을 입금하지 못했어요. 앱에서 받을 계좌를 확인해 주세요.',
  irp_approved: IRP_DECISION_TEXT,
  irp_rejected: IRP_DECISION_TEXT,
  transaction_done: null,
  transaction_failed: null,
  device_added: createSecurityText('새 기기에서 로그인했어요.'),
  device_removed: createSecurityText('등록된 기기가 해제됐어요.'),
  pin_changed: createSecurityText('간편비밀번호가 바뀌었어요.'),
  pin_reset: createSecurityText('간편비밀번호가 재설정됐어요.'),
  pin_locked: createSecurityText('여러 번 잘못 입력해 간편비밀번호가 잠겼어요.'),
  biometrics_enabled: createSecurityText('생체인증이 등록됐어요.'),
  certificate_registered: createSecurityText('공동인증서가 등록됐어요.'),
  certificate_removed: createSecurityText('공동인증서가 삭제됐어요.'),
  security_device_registered: createSecurityText('새 보안매체가 등록됐어요.'),
  security_device_suspended: createSecurityText('여러 번 잘못 입력해 보안매체가 정지됐어요.'),
  data_deleted: null,
  account_closed: '[온담] 회원 탈퇴가 끝났어요. 가입하신 계약은 그대로 유지돼요.',
  account_frozen: '[온담] 계정을 잠갔어요. 온담은 전화나 문자로 잠금 해제나 인증번호를 요구하지 않아요.',
  account_freeze_lifted: '[온담] 계정 잠금이 풀렸어요. 본인이 한 일이 아니라면 바로 앱에서 다시 잠가 주세요.',
};
