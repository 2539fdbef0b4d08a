import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRegistrationApi } from '../../api/securityDevices';
import type { PaymentAccount, SecurityDeviceKind, Verification } from '../../api/types';
import { MemberPinStep } from '../auth/MemberPinStep';
import { AccountRow } from '../payment-accounts/AccountRow';
import { DepositCodeStep } from '../payment-accounts/DepositCodeStep';
import { Banner } from '../shared/Banner';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { StepScreen } from '../shared/StepScreen';
import { SECURITY_DEVICE_ICONS } from './securityDeviceIcons';

type Step = { name: 'account' | 'pin' } | { name: 'code'; pin: string; verification: Verification };

interface RegistrationAuthorizationStepsProps {
  kind: SecurityDeviceKind;
  account: PaymentAccount;
  /** Why the member is back on the first step. */
  notice?: string;
  onChangeAccount: () => void;
  /** A rejection is shown at the deposit code, which can be submitted again. */
  onAuthorized: () => Promise<void>;
}

/** The PIN and the 1-won code that every registration starts with. */
export function RegistrationAuthorizationSteps({
  kind,
  account,
  notice,
  onChangeAccount,
  onAuthorized,
}: RegistrationAuthorizationStepsProps): ReactNode {
  const { t } = useTranslation();
  const api = useRegistrationApi();
  const [step, setStep] = useState<Step>({ name: 'account' });
  const header = { title: t(`securityDevices.kinds.${kind}`) };
  const returnToAccount = (): void => setStep({ name: 'account' });

  async function sendDeposit(pin: string): Promise<void> {
    setStep({ name: 'code', pin, verification: await api.sendDeposit(pin, account.id) });
  }

  switch (step.name) {
    case 'account':
      return (
        <StepScreen
          header={header}
          question={t('securityDevices.registration.question')}
          description={t('securityDevices.registration.description')}
          footer={<Button label={t('paymentAccounts.number.submit')} onPress={() => setStep({ name: 'pin' })} />}
        >
          {notice !== undefined && <Banner tone="warning" icon="alert-circle" message={notice} />}
          <Card>
            <AccountRow label={t('payments.confirm.to')} account={account} onChange={onChangeAccount} />
          </Card>
          <Banner icon={SECURITY_DEVICE_ICONS[kind]} message={t(`securityDevices.explanations.${kind}`)} />
        </StepScreen>
      );
    case 'pin':
      return (
        <MemberPinStep
          description={t(`securityDevices.registration.pinPurpose.${kind}`)}
          onSubmit={sendDeposit}
          onCancel={returnToAccount}
        />
      );
    case 'code':
      return (
        <DepositCodeStep
          header={header}
          bank={account}
          verification={step.verification}
          onVerify={(submission) => api.verifyDeposit(submission).then(onAuthorized)}
          onResend={() => sendDeposit(step.pin)}
          onStepBack={returnToAccount}
        />
      );
  }
}
