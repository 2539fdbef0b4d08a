import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme/tokens';
import { useIsCompactLayout } from './useIsCompactLayout';

/** The number of covers in a row of the culture grid. */
export function useColumnCount(): number {
  const { width } = useWindowDimensions();
  if (useIsCompactLayout()) {
    return 1;
  }
  return width >= sizes.contentMaxWidth ? 3 : 2;
}
