import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRegistrationApi } from '../../api/securityDevices';
import type { OtpSecret, SecurityDevice, SecurityDeviceKind } from '../../api/types';
import { useHasSecureStorage } from '../../hooks/useHasSecureStorage';
import { hasErrorCode } from '../../lib/apiError';
import { AccountLoader } from '../payment-accounts/AccountLoader';
import { SuccessScreen } from '../shared/SuccessScreen';
import { TextStep } from '../shared/TextStep';
import { AuthenticatorSetupStep } from './AuthenticatorSetupStep';
import { CardChallengeStep } from './CardChallengeStep';
import { RegistrationAuthorizationSteps } from './RegistrationAuthorizationSteps';

type Step =
  | { name: 'authorization'; notice?: string }
  | { name: 'authenticator'; secret: OtpSecret }
  | { name: 'serial' | 'registered' }
  | { name: 'challenge'; card: SecurityDevice };

export function RegistrationSteps({ kind }: { kind: SecurityDeviceKind }): ReactNode {
  const { t } = useTranslation();
  const api = useRegistrationApi();
  const hasSecureStorage = useHasSecureStorage();
  const [step, setStep] = useState<Step>({ name: 'authorization' });
  const title = t(`securityDevices.kinds.${kind}`);

  function restartIfExpired(error: unknown): never {
    if (hasErrorCode(error, 'REGISTRATION_EXPIRED')) {
      setStep({ name: 'authorization', notice: t('errors.REGISTRATION_EXPIRED') });
    }
    throw error;
  }

  async function startSetup(): Promise<void> {
    if (kind === 'security_card') {
      setStep({ name: 'serial' });
    } else if (hasSecureStorage) {
      await api.installOtp(await api.createOtp());
      setStep({ name: 'registered' });
    } else {
      setStep({ name: 'authenticator', secret: await api.createOtp() });
    }
  }

  async function completeRegistration(securityDeviceId: string, code: string): Promise<void> {
    await api.completeRegistration(securityDeviceId, code).catch(restartIfExpired);
    setStep({ name: 'registered' });
  }

  switch (step.name) {
    case 'authorization':
      return (
        <AccountLoader title={title}>
          {(accountProps) => (
            <RegistrationAuthorizationSteps
              {...accountProps}
              kind={kind}
              notice={step.notice}
              onAuthorized={startSetup}
            />
          )}
        </AccountLoader>
      );
    case 'authenticator':
      return (
        <AuthenticatorSetupStep
          uri={step.secret.uri}
          onSubmit={(code) => completeRegistration(step.secret.securityDeviceId, code)}
        />
      );
    case 'serial':
      return (
        <TextStep
          header={{ title }}
          question={t('securityDevices.card.serialQuestion')}
          description={t('securityDevices.card.serialDescription')}
          fieldProps={{ label: t('securityDevices.card.serialLabel'), inputMode: 'numeric', autoComplete: 'off' }}
          submitLabel={t('common.next')}
          onSubmit={async (serial) =>
            setStep({ name: 'challenge', card: await api.prepareCard(serial).catch(restartIfExpired) })
          }
        />
      );
    case 'challenge':
      return (
        <CardChallengeStep
          card={step.card}
          submitLabel={t('securityDevices.register')}
          onSubmit={(answer) => completeRegistration(step.card.id, answer)}
          onStepBack={() => setStep({ name: 'serial' })}
        />
      );
    case 'registered':
      return (
        <SuccessScreen
          title={t(`securityDevices.registration.done.${kind}`)}
          message={t('securityDevices.registration.doneMessage')}
        />
      );
  }
}
