import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import type { ColorName } from '../../theme/colors';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** Left out when large text needs its width, unless `isLeadingEssential`. */
  leading?: ReactNode;
  isLeadingEssential?: boolean;
  /** Moves below the title when large text leaves no room beside it. */
  trailing?: ReactNode;
  trailingIcon?: IconName;
  trailingIconColor?: ColorName;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor = 'caption',
  leading,
  isLeadingEssential = false,
  trailing,
  trailingIcon,
  trailingIconColor = 'caption',
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const isCompact = useIsCompactLayout();
  const content = (
    <>
      {(!isCompact || isLeadingEssential) && leading}
      <View style={isCompact ? styles.stackedBody : styles.body}>
        <View style={styles.labels}>
          <AppText weight="semibold" color={titleColor}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color={subtitleColor}>
              {subtitle}
            </AppText>
          )}
        </View>
        <View>{trailing}</View>
      </View>
      {trailingIcon && <Icon name={trailingIcon} color={trailingIconColor} />}
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={[styles.row, styles.pressableRow]} {...accessibilityProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: spacing.md,
  },
  // Keeps the hover background and the focus ring clear of the content.
  pressableRow: { marginHorizontal: -spacing.sm, paddingHorizontal: spacing.sm },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  stackedBody: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  labels: { flexShrink: 1, maxWidth: '100%' },
});
