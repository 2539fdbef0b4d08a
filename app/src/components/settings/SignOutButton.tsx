import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../runtime/RuntimeContext';
import { Button } from '../shared/Button';
import { ConfirmActionDialog } from '../shared/ConfirmActionDialog';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sessionManager } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button label={t('settings.signOut.action')} variant="tonal" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmActionDialog
          title={t('settings.signOut.title')}
          message={t('settings.signOut.message')}
          actionLabel={t('settings.signOut.action')}
          onConfirm={() => sessionManager.signOut().then(() => navigation.reset({ routes: [{ name: 'Tabs' }] }))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
