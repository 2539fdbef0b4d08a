import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateTransaction } from '../../api/payments';
import type { CreatedTransaction, TransactionRequest } from '../../api/types';
import { useExitPaymentFlow } from '../../hooks/useExitPaymentFlow';
import { useFormatters } from '../../hooks/useFormatters';
import { hasErrorCode, isRetryableError } from '../../lib/apiError';
import { useRuntime } from '../../runtime/RuntimeContext';
import { PinStep } from '../auth/PinStep';
import { BackGuard } from '../shared/BackGuard';

/** A payment with the fee that the member saw. */
export type ConfirmedPayment = Omit<TransactionRequest, 'pin'>;

interface AuthorizationStepProps {
  payment: ConfirmedPayment;
  onCancel: () => void;
  onFeeChanged: () => void;
  /** The request got no answer, so the payment may have been made. */
  onOutcomeUnknown: () => void;
}

export function AuthorizationStep({
  payment,
  onCancel,
  onFeeChanged,
  onOutcomeUnknown,
}: AuthorizationStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatKrw } = useFormatters();
  const { haptics } = useRuntime().services;
  const navigation = useNavigation();
  const createTransaction = useCreateTransaction();
  const exitPaymentFlow = useExitPaymentFlow();
  const isSubmitting = useRef(false);

  /** A submitted payment cannot be canceled, so the step stays open until its result. */
  function cancelUnlessSubmitting(): void {
    if (!isSubmitting.current) {
      onCancel();
    }
  }

  function openPinReset(params?: { reason: 'locked' }): void {
    onCancel();
    navigation.navigate('ResetPin', params);
  }

  function showResult({ id, state, failureReason, isReplay }: CreatedTransaction): void {
    if (failureReason === 'FEE_CHANGED') {
      onFeeChanged();
      return;
    }
    if (state === 'done') {
      haptics.signalSuccess();
    }
    exitPaymentFlow('Transaction', { transactionId: id, ...(isReplay && { notice: 'replay' }) });
  }

  async function submitPin(pin: string): Promise<void> {
    isSubmitting.current = true;
    try {
      showResult(await createTransaction({ ...payment, pin }));
    } catch (error) {
      if (hasErrorCode(error, 'PIN_LOCKED')) {
        openPinReset({ reason: 'locked' });
      } else if (isRetryableError(error)) {
        onOutcomeUnknown();
      }
      throw error;
    } finally {
      isSubmitting.current = false;
    }
  }

  return (
    <>
      <PinStep
        title={t('auth.pin.enter')}
        description={t(`payments.confirm.pinPurpose.${payment.kind}`, { amount: formatKrw(payment.amountKrw) })}
        retryHint={t('payments.confirm.retryIsSafe')}
        secondaryActions={[{ label: t('auth.pin.forgot'), onPress: openPinReset }]}
        onSubmit={submitPin}
      />
      <BackGuard onStepBack={cancelUnlessSubmitting} />
    </>
  );
}
