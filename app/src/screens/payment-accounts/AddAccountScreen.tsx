import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountVerificationApi } from '../../api/paymentAccounts';
import type { Bank, PaymentAccount, Verification } from '../../api/types';
import { BankStep } from '../../components/payment-accounts/BankStep';
import { Button } from '../../components/shared/Button';
import { CodeStep } from '../../components/shared/CodeStep';
import { Screen } from '../../components/shared/Screen';
import { StatusView } from '../../components/shared/StatusView';
import type { StepHeader } from '../../components/shared/StepScreen';
import { TextStep } from '../../components/shared/TextStep';
import { useFormatters } from '../../hooks/useFormatters';
import type { RootScreenProps } from '../../navigation/routes';

const STEP_COUNT = 3;

type Step =
  | { name: 'bank' }
  | { name: 'number'; bank: Bank }
  | { name: 'code'; bank: Bank; verification: Verification }
  | { name: 'added'; account: PaymentAccount };

export function AddAccountScreen({ navigation }: RootScreenProps<'AddAccount'>): ReactNode {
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
        <CodeStep
          key={step.verification.verificationId}
          header={getHeader(3)}
          question={t('paymentAccounts.code.question')}
          description={t('paymentAccounts.code.description', { bankName: formatBankName(step.bank) })}
          fieldProps={{ label: t('paymentAccounts.code.label'), autoComplete: 'off' }}
          verification={step.verification}
          onVerify={async (submission) => setStep({ name: 'added', account: await api.addAccount(submission) })}
          onResend={() => sendDeposit(step.bank, accountNumber)}
          onStepBack={() => setStep({ name: 'number', bank: step.bank })}
        />
      );
    case 'added':
      return (
        <Screen exitIcon="close" footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}>
          <StatusView
            icon="checkmark"
            tone="success"
            title={t('paymentAccounts.added')}
            message={formatAccount(step.account)}
          />
        </Screen>
      );
  }
}
