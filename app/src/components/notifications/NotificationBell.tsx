import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnreadCount } from '../../api/notifications';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { IconButton } from '../shared/IconButton';

export function NotificationBell(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const unreadCount = useUnreadCount();
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={unreadCount > 0 ? t('notifications.bellWithCount', { unreadCount }) : t('notifications.title')}
        variant="outlined"
        onPress={() => navigation.navigate('Notifications')}
      />
      {unreadCount > 0 && <View style={styles.dot} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dot: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: 12,
    height: 12,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.unread,
    pointerEvents: 'none',
  },
}));
