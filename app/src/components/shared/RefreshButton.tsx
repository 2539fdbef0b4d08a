import type { ReactElement, ReactNode } from 'react';
import type { RefreshControlProps, StyleProp, ViewStyle } from 'react-native';

export interface RefreshButtonProps {
  /** From `useRefreshControl`. */
  refreshControl: ReactElement<RefreshControlProps>;
  variant?: 'plain' | 'outlined';
  style?: StyleProp<ViewStyle>;
}

/** Phones pull to refresh, so only browsers draw the button. */
export function RefreshButton(_props: RefreshButtonProps): ReactNode {
  return null;
}
