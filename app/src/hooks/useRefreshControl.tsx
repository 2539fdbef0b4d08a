import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useToast } from '../components/shared/Toast';
import { useTheme } from '../theme/ThemeContext';
import { useErrorMessage } from './useErrorMessage';

/** Pull to refresh; in browsers the screen's header draws it as a button. A rejection of `refreshData` is shown as a toast. */
export function useRefreshControl(refreshData: () => Promise<unknown>): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  // RefreshControl stops its spinner unless `refreshing` is true in the next render, and a mutation reports later.
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    refreshData()
      .catch((error: unknown) => showToast(getErrorMessage(error)))
      .finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
