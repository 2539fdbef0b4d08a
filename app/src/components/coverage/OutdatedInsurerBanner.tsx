import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Coverage } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { LinkBanner } from '../shared/LinkBanner';

/** Opens the connection, where the member retries it or renews its consent. */
export function OutdatedInsurerBanner({
  connection,
}: {
  connection: Coverage['outdatedConnections'][number];
}): ReactNode {
  const { t } = useTranslation();
  const { formatInstitutionName } = useFormatters();
  const navigation = useNavigation();
  const insurerName = formatInstitutionName(connection);
  return (
    <LinkBanner
      icon="alert-circle"
      tone="warning"
      title={t('coverage.outdated.title', { insurerName })}
      message={t('coverage.outdated.message')}
      onPress={() => navigation.navigate('Connection', { connectionId: connection.id })}
    />
  );
}
