import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncConnection } from '../../api/connections';
import type { Connection } from '../../api/types';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOffline } from '../../state/connectionStore';
import { Button } from '../shared/Button';
import { ErrorText } from '../shared/ErrorText';

export function ConnectionButtons({ connection }: { connection: Connection }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const { id, institutionCode, state, isRenewable, isSyncing } = connection;
  const sync = useSyncConnection(id);
  return (
    <>
      {sync.error && <ErrorText message={getErrorMessage(sync.error)} align="center" />}
      {isRenewable && (
        <Button
          label={t('connections.renewConsent')}
          isDisabled={isOffline}
          onPress={() => navigation.navigate('LinkInstitutions', { institutionCodes: [institutionCode] })}
        />
      )}
      {state !== 'expired' && (
        <Button
          label={t('connections.detail.updateNow')}
          variant={isRenewable ? 'tonal' : 'filled'}
          isDisabled={isOffline}
          isBusy={sync.isPending || isSyncing}
          onPress={() => sync.mutate()}
        />
      )}
    </>
  );
}
