import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../lib/apiError';
import { BackGuard } from '../shared/BackGuard';
import { PinStep, type PinStepProps } from './PinStep';

interface MemberPinStepProps extends Omit<PinStepProps, 'title' | 'secondaryActions'> {
  /** Returns to the flow's previous step. Without it, back leaves the screen. */
  onCancel?: () => void;
}

/** Takes a signed-in member's PIN. A forgotten or locked PIN opens the reset. */
export function MemberPinStep({ onCancel, onSubmit, ...stepProps }: MemberPinStepProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openPinReset(params?: { reason: 'locked' }): void {
    onCancel?.();
    navigation.navigate('ResetPin', params);
  }

  function handleError(error: unknown): never {
    if (hasErrorCode(error, 'PIN_LOCKED')) {
      openPinReset({ reason: 'locked' });
    }
    throw error;
  }

  return (
    <>
      <PinStep
        {...stepProps}
        title={t('auth.pin.enter')}
        secondaryActions={[{ label: t('auth.pin.forgot'), onPress: openPinReset }]}
        onSubmit={(pin) => onSubmit(pin).catch(handleError)}
      />
      <BackGuard onStepBack={onCancel} />
    </>
  );
}
