import { useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../theme/tokens';
import { useIsWideLayout } from './useIsWideLayout';

/** The width of a card: between the screen margins, or in one of two equal columns. */
export function useColumnWidth(): number {
  const { width } = useWindowDimensions();
  if (useIsWideLayout()) {
    const pageWidth = Math.min(width - sizes.sidebarWidth, sizes.pageMaxWidth) - 2 * spacing.xxxl;
    return (pageWidth - spacing.xxl) / 2;
  }
  return Math.min(width, sizes.contentMaxWidth) - 2 * spacing.lg;
}
