import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionApi } from '../../api/sessions';
import { Button } from '../shared/Button';
import { Dialog } from '../shared/Dialog';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useMutation({
    mutationFn: useSessionApi().signOut,
    onSuccess: () => navigation.reset({ routes: [{ name: 'Tabs' }] }),
  });
  return (
    <>
      <Button label={t('settings.signOut.action')} variant="tonal" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Dialog
          title={t('settings.signOut.title')}
          message={t('settings.signOut.message')}
          confirmAction={{ label: t('settings.signOut.action'), isBusy: signOut.isPending, onPress: signOut.mutate }}
          dismissAction={{ label: t('common.cancel'), onPress: () => setIsConfirming(false) }}
        />
      )}
    </>
  );
}
