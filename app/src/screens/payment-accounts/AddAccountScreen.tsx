import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountVerificationApi } from '../../api/paymentAccounts';
import type { Bank, PaymentAccount, Verification } from '../../api/types';
import { BankStep } from '../../components/payment-accounts/BankStep';
import { DepositCodeStep } from '../../components/payment-accounts/DepositCodeStep';
import type { StepHeader } from '../../components/shared/StepScreen';
import { SuccessScreen } from '../../components/shared/SuccessScreen';
import { TextStep } from '../../components/shared/TextStep';
import { useFormatters } from '../../hooks/useFormatters';

const STEP_COUNT = 3;

type Step =
  | { name: 'bank' }
  | { name: 'number'; bank: Bank }
  | { name: 'code'; bank: Bank; verification: Verification }
  | { name: 'added'; account: PaymentAccount };

export function AddAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatAccount, formatBankName } = useFormatters();
  const api = useAccountVerificationApi();
  const [step, setStep] = useState<Step>({ name: 'bank' });
  const [accountNumber, setAccountNumber] = useState('');

  function getHeader(stepNumber: number): StepHeader {
    return { title: t('paymentAccounts.add'), progress: { stepNumber, stepCount: STEP_COUNT } };
  }

  async function sendDeposit(bank: Bank, typedNumber: string): Promise<void> {
    setAccountNumber(typedNumber);
    const verification = await api.sendDeposit({ bankCode: bank.bankCode, accountNumber: typedNumber });
    setStep({ name: 'code', bank, verification });
  }

  function returnToBanks(typedNumber: string): void {
    setAccountNumber(typedNumber);
    setStep({ name: 'bank' });
  }

  switch (step.name) {
    case 'bank':
      return <BankStep header={getHeader(1)} onSelect={(bank) => setStep({ name: 'number', bank })} />;
    case 'number':
      return (
        <TextStep
          header={getHeader(2)}
          question={t('paymentAccounts.number.question', { bankName: formatBankName(step.bank) })}
          description={t('paymentAccounts.number.description')}
          fieldProps={{
            label: t('paymentAccounts.number.label'),
            placeholder: t('paymentAccounts.number.placeholder'),
            inputMode: 'numeric',
            autoComplete: 'off',
          }}
          initialText={accountNumber}
          submitLabel={t('paymentAccounts.number.submit')}
          onSubmit={(text) => sendDeposit(step.bank, text)}
          onStepBack={returnToBanks}
        />
      );
    case 'code':
      return (
        <DepositCodeStep
          header={getHeader(3)}
          bank={step.bank}
          verification={step.verification}
          onVerify={async (submission) => setStep({ name: 'added', account: await api.addAccount(submission) })}
          onResend={() => sendDeposit(step.bank, accountNumber)}
          onStepBack={() => setStep({ name: 'number', bank: step.bank })}
        />
      );
    case 'added':
      return <SuccessScreen title={t('paymentAccounts.added')} message={formatAccount(step.account)} />;
  }
}
