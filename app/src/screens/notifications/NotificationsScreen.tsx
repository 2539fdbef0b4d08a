import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMarkAllRead, useNotifications, useUnreadCount } from '../../api/notifications';
import { DailyLiteratureCard } from '../../components/daily-literature/DailyLiteratureCard';
import { DueRemindersCard } from '../../components/due-reminders/DueRemindersCard';
import { NotificationRow } from '../../components/notifications/NotificationRow';
import { Button } from '../../components/shared/Button';
import { ErrorText } from '../../components/shared/ErrorText';
import { PagedListScreen } from '../../components/shared/PagedListScreen';
import { StatusView } from '../../components/shared/StatusView';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOffline } from '../../state/connectionStore';

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const query = useNotifications();
  const markAllRead = useMarkAllRead();
  const isOffline = useIsOffline();
  // The count covers pages that are not loaded, and the list may be newer than the count.
  const hasUnread = useUnreadCount() > 0 || query.data?.some(({ isRead }) => !isRead);
  return (
    <PagedListScreen
      title={t('notifications.title')}
      query={query}
      emptyContent={
        <StatusView
          icon="notifications"
          tone="primary"
          title={t('notifications.empty.title')}
          message={t('notifications.empty.message')}
        />
      }
      renderItem={(notification) => <NotificationRow notification={notification} />}
      wideAside={
        <>
          <DueRemindersCard />
          <DailyLiteratureCard />
        </>
      }
      footer={
        hasUnread && (
          <>
            {markAllRead.error && <ErrorText message={getErrorMessage(markAllRead.error)} align="center" />}
            <Button
              label={t('notifications.markAllRead')}
              variant="tonal"
              isDisabled={isOffline}
              isBusy={markAllRead.isPending}
              onPress={markAllRead.mutate}
            />
          </>
        )
      }
    />
  );
}
