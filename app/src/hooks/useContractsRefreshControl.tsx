import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useSyncContracts } from '../api/contracts';
import { useToast } from '../components/shared/Toast';
import { useTheme } from '../theme/ThemeContext';
import { useErrorMessage } from './useErrorMessage';

/** Pull to refresh that syncs with the core system. */
export function useContractsRefreshControl(): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const sync = useSyncContracts();
  return (
    <RefreshControl
      refreshing={sync.isPending}
      onRefresh={() => sync.mutate(undefined, { onError: (error) => showToast(getErrorMessage(error)) })}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
