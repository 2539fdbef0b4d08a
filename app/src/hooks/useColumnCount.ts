import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme/tokens';
import { useIsCompactLayout } from './useIsCompactLayout';
import { useIsWideLayout } from './useIsWideLayout';

/** The number of covers in a row of a culture grid, which has `wideColumnCount` in the wide layout. */
export function useColumnCount(wideColumnCount: number): number {
  const { width } = useWindowDimensions();
  const isWide = useIsWideLayout();
  if (useIsCompactLayout()) {
    return 1;
  }
  if (isWide) {
    return wideColumnCount;
  }
  return width >= sizes.contentMaxWidth ? 3 : 2;
}
