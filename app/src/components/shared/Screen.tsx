import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/ThemeContext';
import { contentColumn, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenProps extends Pick<ScrollViewProps, 'refreshControl'> {
  title?: string;
  exitIcon?: 'back' | 'close';
  background?: 'background' | 'surface';
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a stack screen: header, scrolling content and footer inside the safe area. */
export function Screen({
  title,
  exitIcon = 'back',
  background = 'background',
  refreshControl,
  footer,
  children,
}: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const bottomInset = { paddingBottom: insets.bottom + spacing.md };
  return (
    <View style={[styles.screen, { paddingTop: insets.top, backgroundColor: colors[background] }]}>
      <View style={styles.header}>
        <IconButton
          icon={exitIcon === 'back' ? 'chevron-back' : 'close'}
          label={t(`common.${exitIcon}`)}
          onPress={() => navigation.goBack()}
        />
        {title !== undefined && (
          <AppText role="heading" variant="cardTitle" align="center" style={styles.title}>
            {title}
          </AppText>
        )}
      </View>
      <ScrollView
        // Lets a physical keyboard scroll content that has no control of its own.
        tabIndex={Platform.select({ web: 0 })}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, !footer && bottomInset]}
      >
        {children}
      </ScrollView>
      {footer ? <View style={[styles.footer, bottomInset]}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.button,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1, marginRight: sizes.touchTarget },
  content: {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  footer: { ...contentColumn, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
