import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAssetOverview } from '../../api/assets';
import { useSyncConnections } from '../../api/connections';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useTheme } from '../../theme/ThemeContext';
import { sizes } from '../../theme/tokens';
import { IconButton } from '../shared/IconButton';
import { useToast } from '../shared/Toast';

/** Reads the linked institutions again, for a member who has just moved money. */
export function UpdateBalancesButton(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const sync = useSyncConnections();
  const isSyncing = useAssetOverview().data?.connections.some((connection) => connection.isSyncing);
  const label = t('schedule.shortfall.updateBalances');

  if (sync.isPending || isSyncing) {
    return <ActivityIndicator aria-label={label} color={colors.warning} style={styles.spinner} />;
  }
  return (
    <IconButton
      icon="refresh"
      label={label}
      onPress={() => sync.mutate(undefined, { onError: (error) => showToast(getErrorMessage(error)) })}
    />
  );
}

const styles = StyleSheet.create({ spinner: { width: sizes.touchTarget } });
