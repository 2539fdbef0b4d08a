import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PinStep } from './PinStep';

interface NewPinStepsProps {
  /** Rejects a weak PIN at its first entry. */
  onValidate: (pin: string) => Promise<void>;
  onSubmit: (pin: string) => Promise<void>;
}

/** Takes a new PIN twice. */
export function NewPinSteps({ onValidate, onSubmit }: NewPinStepsProps): ReactNode {
  const { t } = useTranslation();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function acceptFirstPin(pin: string): Promise<void> {
    await onValidate(pin);
    setErrorMessage(undefined);
    setFirstPin(pin);
  }

  async function acceptSecondPin(pin: string): Promise<void> {
    if (pin === firstPin) {
      await onSubmit(pin);
    } else {
      setErrorMessage(t('auth.pin.mismatch'));
      setFirstPin(null);
    }
  }

  if (firstPin === null) {
    return (
      <PinStep
        key="first"
        title={t('auth.pin.create')}
        description={t('auth.pin.createDescription')}
        initialErrorMessage={errorMessage}
        onSubmit={acceptFirstPin}
      />
    );
  }
  return (
    <PinStep
      key="second"
      title={t('auth.pin.repeat')}
      description={t('auth.pin.repeatDescription')}
      secondaryActions={[{ label: t('auth.pin.startOver'), onPress: () => setFirstPin(null) }]}
      onSubmit={acceptSecondPin}
    />
  );
}
