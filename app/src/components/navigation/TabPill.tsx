import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTransitionStyle } from '../../hooks/useMotion';
import { createThemedStyles } from '../../theme/ThemeContext';
import { AnimatedView } from '../../theme/motion';
import { motion, radius, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { Icon, type IconName } from '../shared/Icon';
import { Touchable } from '../shared/Touchable';

interface Tab {
  label: string;
  icon: IconName;
  selectedIcon: IconName;
  onPress: () => void;
}

export function TabPill({ tabs, selectedIndex }: { tabs: Tab[]; selectedIndex: number }): ReactNode {
  const styles = useStyles();
  const tabWidthPct = 100 / tabs.length;
  const transitionStyle = useTransitionStyle('left', motion.tabIndicatorMs);
  return (
    <View style={styles.pill}>
      <View role="tablist" style={styles.tabs}>
        <AnimatedView
          style={[
            styles.indicator,
            { left: `${selectedIndex * tabWidthPct}%`, width: `${tabWidthPct}%` },
            transitionStyle,
          ]}
        />
        {tabs.map(({ label, icon, selectedIcon, onPress }, index) => {
          const isSelected = index === selectedIndex;
          const color = isSelected ? 'primary' : 'onSurfaceVariant';
          return (
            <Touchable
              key={label}
              role="tab"
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={onPress}
              style={styles.tab}
            >
              <Icon name={isSelected ? selectedIcon : icon} size={22} color={color} />
              <AppText variant="tabBar" color={color} style={styles.label}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    flex: 1,
    height: sizes.tabBar,
    padding: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  indicator: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
  // At width 320 the longest label is slightly wider than its tab, and must not wrap.
  label: { marginHorizontal: -spacing.xs },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs, borderRadius: radius.pill },
}));
