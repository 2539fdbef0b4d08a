import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncConnection } from '../../api/connections';
import type { Connection } from '../../api/types';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatters } from '../../hooks/useFormatters';
import { getConnectionStatus } from '../../lib/connections';
import { useIsOffline } from '../../state/connectionStore';
import { Button, type ButtonProps } from '../shared/Button';
import { useToast } from '../shared/Toast';

interface ConnectionActionProps extends Pick<ButtonProps, 'variant' | 'style'> {
  connection: Connection;
}

/** Retries a failed sync, and otherwise renews the consent. */
export function ConnectionAction({ connection, ...buttonProps }: ConnectionActionProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstitutionName } = useFormatters();
  const navigation = useNavigation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const sync = useSyncConnection(connection.id);

  const name = formatInstitutionName(connection);
  const retryAction = {
    label: t('connections.retry'),
    accessibilityLabel: t('connections.retryNamed', { name }),
    onPress: () => sync.mutate(undefined, { onError: (error) => showToast(getErrorMessage(error)) }),
  };
  const renewAction = {
    label: t('connections.renew'),
    accessibilityLabel: t('connections.renewNamed', { name }),
    onPress: () => navigation.navigate('LinkInstitutions', { institutionCodes: [connection.institutionCode] }),
  };
  const action = getConnectionStatus(connection) === 'failed' ? retryAction : renewAction;
  return <Button {...buttonProps} {...action} size="small" isDisabled={isOffline} isBusy={sync.isPending} />;
}
