import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { radius, sizes, spacing } from '../../theme/tokens';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenFrameProps extends Omit<ScreenHeaderProps, 'isPageHeader'> {
  background?: 'background' | 'surface' | 'literatureSurface';
  /** Beside the sidebar, a page fills the window, and a panel is a centered card as high as its content. */
  wideLayout?: 'page' | 'panel';
  children: ReactNode;
}

/** The background and header of a stack screen. */
export function ScreenFrame({
  background = 'background',
  wideLayout = 'page',
  children,
  ...headerProps
}: ScreenFrameProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const isPanel = isWide && wideLayout === 'panel';
  const backgroundColor = colors[isWide && background === 'surface' ? 'background' : background];
  return (
    <View style={[styles.fill, { paddingTop: insets.top, backgroundColor }]}>
      <View style={isPanel ? styles.panel : styles.fill}>
        <ScreenHeader {...headerProps} isPageHeader={isWide && !isPanel} />
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  panel: {
    flexShrink: 1,
    minHeight: '50%',
    alignSelf: 'center',
    width: sizes.panelMaxWidth,
    marginVertical: spacing.xxxl,
    padding: spacing.md,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
