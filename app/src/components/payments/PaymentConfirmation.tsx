import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasBiometrics } from '../../api/biometrics';
import { useQuote } from '../../api/payments';
import type { Contract, Payment, PaymentAccount } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { useConnectionState } from '../../state/connectionStore';
import { SuspiciousCallLink } from '../account-freeze/SuspiciousCallLink';
import { WifiWarning } from '../connectivity/WifiWarning';
import { Banner } from '../shared/Banner';
import { Button } from '../shared/Button';
import { Screen } from '../shared/Screen';
import { Skeleton } from '../shared/Skeleton';
import { AuthorizationStep, type ConfirmedPayment } from './AuthorizationStep';
import { PaymentRefusal } from './PaymentRefusal';
import { PaymentSummary } from './PaymentSummary';
import { QuoteCard } from './QuoteCard';

interface PaymentConfirmationProps {
  contract: Contract;
  payment: Payment;
  account: PaymentAccount;
  onChangeAccount: () => void;
}

/** Shows the core system's quote, then the steps that authorize it. */
export function PaymentConfirmation({
  contract,
  payment,
  account,
  onChangeAccount,
}: PaymentConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const { formatKrw } = useFormatters();
  const { isDeviceConnected } = useConnectionState();
  const { data: quote, error, isFetching, refetch } = useQuote(payment);
  const [confirmedPayment, setConfirmedPayment] = useState<ConfirmedPayment | null>(null);
  const [notice, setNotice] = useState<'feeChanged' | 'outcomeUnknown' | null>(null);
  const hasBiometrics = useHasBiometrics();
  const title = t('payments.confirm.title');

  function requestNewConfirmation(): void {
    setNotice('feeChanged');
    setConfirmedPayment(null);
    void refetch();
  }

  if (confirmedPayment) {
    return (
      <AuthorizationStep
        {...confirmedPayment}
        hasBiometrics={hasBiometrics}
        onCancel={() => setConfirmedPayment(null)}
        onOutcomeUnknown={() => setNotice('outcomeUnknown')}
        onFeeChanged={requestNewConfirmation}
      />
    );
  }
  if (error) {
    return (
      <Screen title={title}>
        <QuoteCard payment={payment} account={account} onChangeAccount={onChangeAccount} />
        <PaymentRefusal contractId={contract.id} error={error} onRetry={() => void refetch()} />
      </Screen>
    );
  }
  if (!quote) {
    return (
      <Screen title={title}>
        <Skeleton hasHeaderCard rowCounts={[3]} />
      </Screen>
    );
  }

  const submitLabel = t('payments.confirm.submit', {
    action: t(`payments.action.${payment.kind}`),
    amount: formatKrw(quote.amountKrw),
  });
  return (
    <Screen
      title={title}
      footer={
        <>
          <WifiWarning />
          <Button
            label={submitLabel}
            isDisabled={!isDeviceConnected}
            isBusy={isFetching}
            onPress={() => setConfirmedPayment({ payment, quote })}
          />
        </>
      }
    >
      {!isDeviceConnected && <Banner icon="cloud-offline-outline" title={t('common.offline.disconnected')} />}
      {notice === 'outcomeUnknown' && (
        <Banner
          tone="warning"
          icon="alert-circle"
          title={t('payments.confirm.outcomeUnknown')}
          message={t('payments.confirm.confirmToCheck')}
        />
      )}
      {notice === 'feeChanged' && (
        <Banner
          tone="warning"
          icon="alert-circle"
          title={t('errors.FEE_CHANGED')}
          message={t('payments.result.nothingMoved')}
        />
      )}
      <PaymentSummary contract={contract} kind={payment.kind} amountKrw={quote.amountKrw} />
      <QuoteCard payment={payment} account={account} quote={quote} onChangeAccount={onChangeAccount} />
      {payment.kind === 'redeem' && <Banner message={t('payments.confirm.redemptionNotice')} />}
      <SuspiciousCallLink />
    </Screen>
  );
}
