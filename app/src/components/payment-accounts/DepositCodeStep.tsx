import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Bank } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { CodeStep, type CodeStepProps } from '../shared/CodeStep';

type DepositCodeStepProps = Omit<CodeStepProps, 'question' | 'description' | 'fieldProps'> & { bank: Bank };

export function DepositCodeStep({ bank, ...stepProps }: DepositCodeStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatBankName } = useFormatters();
  return (
    <CodeStep
      key={stepProps.verification.verificationId}
      {...stepProps}
      question={t('paymentAccounts.code.question')}
      description={t('paymentAccounts.code.description', { bankName: formatBankName(bank) })}
      fieldProps={{ label: t('paymentAccounts.code.label'), autoComplete: 'off' }}
    />
  );
}
