import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePaymentApi } from '../../api/payments';
import type { CreatedTransaction, Payment, Quote, TransactionRequest } from '../../api/types';
import { useExitPaymentFlow } from '../../hooks/useExitPaymentFlow';
import { useFormatters } from '../../hooks/useFormatters';
import { type ErrorCode, hasErrorCode, isRetryableError } from '../../lib/apiError';
import { useRuntime } from '../../runtime/RuntimeContext';
import { MemberPinStep } from '../auth/MemberPinStep';
import { type SecurityCodeEntry, type SecurityCodeRejection, SecurityCodeStep } from './SecurityCodeStep';

const SECURITY_CODE_ERRORS: ErrorCode[] = [
  'SECURITY_CODE_INCORRECT',
  'SECURITY_CODE_USED',
  'SECURITY_CODE_REQUIRED',
  'SECURITY_DEVICE_SUSPENDED',
  'SECURITY_DEVICE_REQUIRED',
];

/** A payment with the quote that the member saw. */
export interface ConfirmedPayment {
  payment: Payment;
  quote: Quote;
}

interface AuthorizationStepProps extends ConfirmedPayment {
  hasBiometrics: boolean;
  onCancel: () => void;
  onFeeChanged: () => void;
  /** The request got no answer, so the payment may have been made. */
  onOutcomeUnknown: () => void;
}

/** Takes the security code where the amount needs one, then the PIN or biometrics, and submits. */
export function AuthorizationStep({
  payment,
  quote,
  hasBiometrics,
  onCancel,
  onFeeChanged,
  onOutcomeUnknown,
}: AuthorizationStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatKrw } = useFormatters();
  const { haptics } = useRuntime().services;
  const api = usePaymentApi();
  const exitPaymentFlow = useExitPaymentFlow();
  const [codeEntry, setCodeEntry] = useState<SecurityCodeEntry | null>(null);
  const [codeRejection, setCodeRejection] = useState<SecurityCodeRejection | null>(null);
  const isSubmitting = useRef(false);
  const purpose = t(`payments.confirm.pinPurpose.${payment.kind}`, { amount: formatKrw(payment.amountKrw) });

  /** A submitted payment cannot be canceled, so the step stays open until its result. */
  function cancelUnlessSubmitting(): void {
    if (!isSubmitting.current) {
      onCancel();
    }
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

  async function submitPayment(
    sendRequest: (request: TransactionRequest) => Promise<CreatedTransaction>,
  ): Promise<void> {
    const securityCode = codeEntry ? { kind: codeEntry.securityDevice.kind, code: codeEntry.getCode() } : undefined;
    isSubmitting.current = true;
    try {
      showResult(await sendRequest({ ...payment, feeKrw: quote.feeKrw, securityCode }));
    } catch (error) {
      if (codeEntry && hasErrorCode(error, ...SECURITY_CODE_ERRORS)) {
        setCodeRejection({ securityDevice: codeEntry.securityDevice, error });
        setCodeEntry(null);
      } else if (isRetryableError(error)) {
        onOutcomeUnknown();
      }
      throw error;
    } finally {
      isSubmitting.current = false;
    }
  }

  if (quote.requiresSecurityDevice && !codeEntry) {
    return (
      <SecurityCodeStep payment={payment} rejection={codeRejection} onSubmit={setCodeEntry} onStepBack={onCancel} />
    );
  }
  return (
    <MemberPinStep
      description={purpose}
      retryHint={t('payments.confirm.retryIsSafe')}
      onSubmit={(pin) => submitPayment((request) => api.createTransaction({ ...request, pin }))}
      onUseBiometrics={
        hasBiometrics ? () => submitPayment((request) => api.createWithBiometrics(request, purpose)) : undefined
      }
      promptsOnOpen
      onCancel={cancelUnlessSubmitting}
    />
  );
}
