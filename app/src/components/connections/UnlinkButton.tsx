import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnlinkConnection } from '../../api/connections';
import { useIsOffline } from '../../state/connectionStore';
import { Button } from '../shared/Button';
import { ConfirmActionDialog } from '../shared/ConfirmActionDialog';
import { useToast } from '../shared/Toast';

export function UnlinkButton({ connectionId, name }: { connectionId: string; name: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const unlinkConnection = useUnlinkConnection(connectionId);
  const [isConfirming, setIsConfirming] = useState(false);

  async function unlinkAndLeave(): Promise<void> {
    await unlinkConnection();
    showToast(t('connections.unlink.done', { name }));
    navigation.goBack();
  }

  return (
    <>
      <Button
        label={t('connections.unlink.action')}
        variant="text"
        isDisabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmActionDialog
          title={t('connections.unlink.title', { name })}
          message={t('connections.unlink.message')}
          actionLabel={t('connections.unlink.action')}
          onConfirm={unlinkAndLeave}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
