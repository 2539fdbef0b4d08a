import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Payment } from '../../api/types';
import { Dialog } from '../shared/Dialog';

export function SecurityDevicePrompt({
  payment: { contractId, kind },
  onClose,
}: {
  payment: Payment;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function changeAmount(): void {
    onClose();
    navigation.dispatch(StackActions.popTo('PaymentAmount', { contractId, kind }));
  }

  return (
    <Dialog
      appearance={{ icon: 'shield-checkmark', tone: 'primary' }}
      title={t('payments.securityDevice.title')}
      message={t('errors.SECURITY_DEVICE_REQUIRED')}
      confirmAction={
        kind === 'premium' ? undefined : { label: t('payments.securityDevice.changeAmount'), onPress: changeAmount }
      }
      dismissAction={{ label: t('common.close'), onPress: onClose }}
    />
  );
}
