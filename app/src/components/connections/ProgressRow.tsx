import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { getConnectionStatus, type ValuedConnection } from '../../lib/connections';
import { useTheme } from '../../theme/ThemeContext';
import { AppText } from '../shared/AppText';
import { ListRow } from '../shared/ListRow';
import { ConnectionAvatar } from './ConnectionAvatar';
import { ConnectionRow } from './ConnectionRow';

interface ProgressRowProps {
  connection: ValuedConnection;
  assetCount: number;
}

export function ProgressRow({ connection, assetCount }: ProgressRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatKrw, formatInstitutionName } = useFormatters();
  const status = getConnectionStatus(connection);
  const rowProps = {
    leading: <ConnectionAvatar connection={connection} />,
    title: formatInstitutionName(connection),
  };

  if (status === 'failed' || status === 'expired') {
    return <ConnectionRow connection={connection} />;
  }
  if (status === 'syncing') {
    return (
      <ListRow
        {...rowProps}
        subtitle={t('connections.progress.waiting')}
        trailing={<ActivityIndicator color={colors.primary} aria-hidden />}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={assetCount === 0 ? t('connections.nothingFound') : t('connections.progress.found', { assetCount })}
      trailing={connection.netKrw !== '0' && <AppText weight="semibold">{formatKrw(connection.netKrw)}</AppText>}
      trailingIcon="checkmark-circle"
      trailingIconColor="success"
    />
  );
}
