import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMarkRead } from '../../api/notifications';
import type { MemberNotification } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { Badge } from '../shared/Badge';
import { IconTile } from '../shared/IconTile';
import { ListRow } from '../shared/ListRow';
import { NOTIFICATION_KINDS } from './notificationKinds';

export function NotificationRow({ notification }: { notification: MemberNotification }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const { mutate: markRead } = useMarkRead();
  const { id, kind, targetId, isRead, at } = notification;
  // A server that is newer than this app may send another kind.
  if (!(kind in NOTIFICATION_KINDS)) {
    return null;
  }
  const { routeName, ...appearance } = NOTIFICATION_KINDS[kind];

  function openTarget(): void {
    if (!isRead) {
      markRead(id);
    }
    if (routeName === 'Claim') {
      navigation.navigate('Claim', { claimId: targetId ?? '' });
    } else if (routeName === 'Transaction') {
      navigation.navigate('Transaction', { transactionId: targetId ?? '' });
    } else {
      navigation.navigate(routeName);
    }
  }

  return (
    <ListRow
      leading={<IconTile {...appearance} />}
      title={t(`notifications.kinds.${kind}`)}
      subtitle={formatDateTime(at)}
      trailing={!isRead && <Badge label={t('notifications.unread')} tone="primary" />}
      onPress={openTarget}
    />
  );
}
