import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncContracts } from '../../api/contracts';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useExitPaymentFlow } from '../../hooks/useExitPaymentFlow';
import { type ErrorCode, hasErrorCode } from '../../lib/apiError';
import { Button } from '../shared/Button';
import { ErrorState } from '../shared/ErrorState';
import { StatusView } from '../shared/StatusView';
import { useToast } from '../shared/Toast';

/** Sending the same request again cannot resolve these. */
const FINAL_ERROR_CODES: ErrorCode[] = [
  'TRANSACTION_ALREADY_PENDING',
  'CONTRACT_NOT_ACTIVE',
  'TRANSACTION_KIND_NOT_AVAILABLE',
  'INSTALLMENT_MISMATCH',
  'AMOUNT_EXCEEDS_BALANCE',
  'CONTRIBUTION_LIMIT_EXCEEDED',
  'INVALID_REQUEST',
];

interface PaymentRefusalProps {
  contractId: string;
  error: unknown;
  onRetry: () => void;
}

/** Explains why a payment cannot start, and offers the way forward. */
export function PaymentRefusal({ contractId, error, onRetry }: PaymentRefusalProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const exitPaymentFlow = useExitPaymentFlow();
  const showToast = useToast();
  const sync = useSyncContracts();
  if (!hasErrorCode(error, ...FINAL_ERROR_CODES)) {
    return <ErrorState title={t('payments.unavailable')} error={error} onRetry={onRetry} />;
  }

  function openContract(): void {
    // The refusal may mean that the stored contract is outdated.
    sync.mutateAsync().catch((syncError: unknown) => showToast(getErrorMessage(syncError)));
    exitPaymentFlow('ContractDetail', { contractId });
  }

  const transactionId = error.details.pendingTransactionId;
  return (
    <StatusView
      icon={transactionId ? 'time-outline' : 'alert-circle-outline'}
      tone="warning"
      title={t('payments.unavailable')}
      message={getErrorMessage(error)}
    >
      {transactionId ? (
        <Button label={t('payments.viewPending')} onPress={() => exitPaymentFlow('Transaction', { transactionId })} />
      ) : (
        <Button label={t('payments.result.viewContract')} onPress={openContract} />
      )}
    </StatusView>
  );
}
