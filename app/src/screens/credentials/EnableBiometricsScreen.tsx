import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePinApi } from '../../api/authMethods';
import { useBiometricKind, useBiometricsApi } from '../../api/biometrics';
import { MemberPinStep } from '../../components/auth/MemberPinStep';
import { SIGN_IN_METHOD_ICONS } from '../../components/auth/signInMethodIcons';
import { Button } from '../../components/shared/Button';
import { ErrorText } from '../../components/shared/ErrorText';
import { Screen } from '../../components/shared/Screen';
import { StatusView } from '../../components/shared/StatusView';
import { SuccessScreen } from '../../components/shared/SuccessScreen';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { hasErrorCode } from '../../lib/apiError';
import type { RootScreenProps } from '../../navigation/routes';

export function EnableBiometricsScreen({ route, navigation }: RootScreenProps<'EnableBiometrics'>): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { verifyPin } = usePinApi();
  const api = useBiometricsApi();
  const kind = useBiometricKind() ?? 'fingerprint';
  const [isEnabled, setIsEnabled] = useState(false);

  async function enableBiometrics(pin?: string): Promise<void> {
    setIsEnabled(await api.enableBiometrics(t('biometrics.purpose'), pin));
  }
  const enableMutation = useMutation({ mutationFn: () => enableBiometrics() });

  if (isEnabled) {
    return <SuccessScreen title={t(`biometrics.enabled.${kind}`)} message={t('biometrics.enabledMessage')} />;
  }
  if (route.params?.reason !== 'joined' || hasErrorCode(enableMutation.error, 'PIN_REQUIRED')) {
    return (
      <MemberPinStep
        description={t('biometrics.purpose')}
        onSubmit={(pin) => verifyPin(pin).then(() => enableBiometrics(pin))}
      />
    );
  }
  return (
    <Screen
      exitIcon="close"
      background="surface"
      footer={
        <>
          <Button label={t('biometrics.turnOn')} isBusy={enableMutation.isPending} onPress={enableMutation.mutate} />
          <Button label={t('biometrics.notNow')} variant="tonal" onPress={() => navigation.goBack()} />
        </>
      }
    >
      <StatusView
        icon={SIGN_IN_METHOD_ICONS[kind]}
        tone="primary"
        title={t(`biometrics.offer.${kind}`)}
        message={t('biometrics.offerMessage')}
      >
        {enableMutation.isError && <ErrorText message={getErrorMessage(enableMutation.error)} align="center" />}
      </StatusView>
    </Screen>
  );
}
