import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme/tokens';

/** Whether the window has room for the sidebar and two columns. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= sizes.wideLayoutMinWidth;
}
