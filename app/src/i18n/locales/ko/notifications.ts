import type { Translation } from '../en';

export const notifications: Translation['notifications'] = {
  title: '알림',
  bellWithCount: '알림, 읽지 않은 알림 {{unreadCount}}개',
  unread: '새 알림',
  markAllRead: '모두 읽음으로 표시',
  empty: { title: '아직 알림이 없어요', message: '심사 결과, 거래 결과, 보안 변경 내용을 여기서 알려 드려요.' },
  kinds: {
    claim_more_info: '청구 서류가 더 필요해요',
    claim_approved: '보험금 청구가 승인됐어요',
    claim_rejected: '보험금 청구가 거절됐어요',
    claim_paid: '보험금이 입금됐어요',
    irp_approved: 'IRP 신청이 승인됐어요',
    irp_rejected: 'IRP 신청이 반려됐어요',
    transaction_done: '처리 중이던 거래가 완료됐어요',
    transaction_failed: '처리 중이던 거래가 실패했어요',
    device_added: '새 기기에서 로그인했어요',
    device_removed: '기기가 로그아웃됐어요',
    pin_changed: '간편비밀번호가 변경됐어요',
    pin_reset: '간편비밀번호가 재설정됐어요',
    pin_locked: '간편비밀번호가 잠겼어요',
    biometrics_enabled: '생체인증이 켜졌어요',
    certificate_registered: '공동인증서가 등록됐어요',
    certificate_removed: '공동인증서가 삭제됐어요',
    security_device_registered: '보안매체가 등록됐어요',
    security_device_suspended: '보안매체가 정지됐어요',
  },
};
