import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Occurrence } from '../../api/types';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';

export const MARKER_SIZE = 6;

/** Each source has its own shape (dot, ring or diamond), so that color is not the only difference. */
export function SourceMarker({ source }: { source: Occurrence['source'] }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.marker, styles[source]]} />;
}

const useStyles = createThemedStyles((colors) => ({
  marker: { width: MARKER_SIZE, height: MARKER_SIZE },
  contract: { borderRadius: radius.pill, backgroundColor: colors.primary },
  linked: { borderRadius: radius.pill, borderWidth: 1.5, borderColor: colors.investment },
  user: { backgroundColor: colors.warning, transform: [{ rotate: '45deg' }, { scale: 0.9 }] },
}));
