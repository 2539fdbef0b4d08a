import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconAppearance } from './IconTile';

interface BannerProps extends Partial<IconAppearance> {
  title?: string;
  message?: string;
  trailing?: ReactNode;
}

export function Banner({
  icon = 'information-circle',
  tone = 'neutral',
  title,
  message,
  trailing,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  return (
    <View role="status" style={[styles.banner, { backgroundColor: colors[`${tone}Container`] }]}>
      {!isCompact && <Icon name={icon} color={tone} />}
      <View style={styles.labels}>
        {title !== undefined && (
          <AppText variant="secondary" weight="semibold" color={tone}>
            {title}
          </AppText>
        )}
        {message !== undefined && (
          <AppText variant="secondary" color={tone}>
            {message}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  labels: { flex: 1 },
});
