import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useToast } from '../components/shared/Toast';
import { useTheme } from '../theme/ThemeContext';
import { useErrorMessage } from './useErrorMessage';

/** Pull to refresh; in browsers the screen's header draws it as a button. A rejection of `refreshData` is shown as a toast. */
export function useRefreshControl(refreshData: () => Promise<unknown>): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const refresh = useMutation({ mutationFn: refreshData, onError: (error) => showToast(getErrorMessage(error)) });
  return (
    <RefreshControl
      refreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
