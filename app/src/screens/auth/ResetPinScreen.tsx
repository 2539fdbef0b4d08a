import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IdentityFlow } from '../../components/auth/IdentityFlow';
import type { RootScreenProps } from '../../navigation/routes';

export function ResetPinScreen({ route }: RootScreenProps<'ResetPin'>): ReactNode {
  const { t } = useTranslation();
  return (
    <IdentityFlow
      purpose="resetPin"
      initialNotice={route.params?.reason === 'locked' ? t('errors.PIN_LOCKED') : undefined}
    />
  );
}
