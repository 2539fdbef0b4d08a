export const actionItems = {
  title: 'Needs your attention',
  loadFailed: 'We couldn’t check what needs your attention',
  nameWithOthers: '{{name}} and {{otherCount}} more',
  kinds: {
    claim_documents: { title: 'Your claim needs one more document', detail: '{{name}}' },
    claim_payout: { title: 'Choose an account for your payout', detail: '{{name}}' },
    overdue_premium: { title: 'Your {{date}} premium is overdue', detail: '{{name}} · {{amount}}' },
    pending_transaction: { title: '{{amount}} is still being processed', detail: 'You don’t need to pay again' },
    shortfall: { title: 'You may be {{amount}} short from {{date}}', detail: 'Payments due within 7 days' },
    consent_ending: { title: 'Renew your consent by {{date}}', detail: '{{name}}' },
    consent_ended: { title: 'Renew your consent to update balances', detail: '{{name}}' },
    connection_failed: { title: 'We couldn’t update your balances', detail: '{{name}}' },
    claim_draft: { title: 'Finish your claim', detail: '{{name}}' },
    irp_draft: { title: 'Finish your IRP application', detail: 'Your answers are saved' },
  },
};
