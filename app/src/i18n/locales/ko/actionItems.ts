import type { Translation } from '../en';

export const actionItems: Translation['actionItems'] = {
  title: '확인할 일',
  loadFailed: '확인할 일을 불러오지 못했어요',
  nameWithOthers: '{{name}} 외 {{otherCount}}곳',
  kinds: {
    claim_documents: { title: '보험금 청구에 서류가 더 필요해요', detail: '{{name}}' },
    claim_payout: { title: '보험금 받을 계좌를 다시 골라 주세요', detail: '{{name}}' },
    overdue_premium: { title: '{{date}} 보험료를 아직 내지 않았어요', detail: '{{name}} · {{amount}}' },
    pending_transaction: { title: '{{amount}} 거래를 처리하고 있어요', detail: '다시 보내지 않아도 돼요' },
    shortfall: { title: '{{date}}부터 {{amount}}이 부족할 수 있어요', detail: '7일 안에 나갈 돈을 확인해 보세요' },
    consent_ending: { title: '연결 동의가 {{date}}에 끝나요', detail: '{{name}}' },
    consent_ended: { title: '연결 동의가 끝났어요', detail: '{{name}}' },
    connection_failed: { title: '자산 정보를 불러오지 못했어요', detail: '{{name}}' },
    claim_draft: { title: '작성 중인 보험금 청구가 있어요', detail: '{{name}}' },
    irp_draft: { title: '작성 중인 IRP 신청이 있어요', detail: '이어서 작성할 수 있어요' },
  },
};
