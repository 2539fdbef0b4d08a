import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePinApi } from '../../api/authMethods';
import { MemberPinStep } from '../../components/auth/MemberPinStep';
import { NewPinSteps } from '../../components/auth/NewPinSteps';
import { SuccessScreen } from '../../components/shared/SuccessScreen';

export function ChangePinScreen(): ReactNode {
  const { t } = useTranslation();
  const api = usePinApi();
  const [currentPin, setCurrentPin] = useState<string | null>(null);
  const [isChanged, setIsChanged] = useState(false);

  if (isChanged) {
    return <SuccessScreen title={t('security.pinChanged')} message={t('security.pinChangedMessage')} />;
  }
  if (currentPin === null) {
    return (
      <MemberPinStep
        description={t('security.toChangePin')}
        onSubmit={(pin) => api.verifyPin(pin).then(() => setCurrentPin(pin))}
      />
    );
  }
  return (
    <NewPinSteps
      onValidate={(newPin) => api.validatePinChange({ currentPin, newPin })}
      onSubmit={(newPin) => api.changePin({ currentPin, newPin }).then(() => setIsChanged(true))}
    />
  );
}
