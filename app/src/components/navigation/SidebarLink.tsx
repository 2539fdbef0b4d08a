import type { ReactNode } from 'react';
import { type GestureResponderEvent, Platform, Pressable } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { Icon, type IconName } from '../shared/Icon';

const MODIFIER_KEYS = ['ctrlKey', 'metaKey', 'shiftKey'];

interface SidebarLinkProps {
  label: string;
  icon: IconName;
  href: string;
  isSelected: boolean;
  onPress: () => void;
}

/** An anchor in browsers, so that its address can be copied or opened in a new tab. */
export function SidebarLink({ label, icon, href, isSelected, onPress }: SidebarLinkProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'onSurfaceVariant';

  function handlePress(event: GestureResponderEvent): void {
    const opensNewTab = MODIFIER_KEYS.some((key) => Reflect.get(event, key) === true);
    if (!opensNewTab) {
      event.preventDefault();
      onPress();
    }
  }

  return (
    <Pressable
      role="link"
      {...Platform.select<object>({
        web: { href, 'aria-current': isSelected ? 'page' : undefined },
        default: { 'aria-selected': isSelected },
      })}
      onPress={handlePress}
      style={({ pressed }) => [styles.link, (isSelected || pressed) && styles.selected]}
    >
      <Icon name={icon} size={20} color={color} />
      <AppText weight="semibold" color={color}>
        {label}
      </AppText>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    marginVertical: spacing.xxs,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.primaryContainer },
}));
