import { useWindowDimensions } from 'react-native';

const MIN_ROW_LAYOUT_WIDTH = 280;

/** Whether large text leaves too little width for side-by-side content. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_LAYOUT_WIDTH;
}
