import { Group, SegmentedControl, Stack } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoSyncOutline } from 'react-icons/io5';
import { useQueueSummary, useRefreshQueue } from '../../api/reviews';
import type { QueueName } from '../../api/types';
import { QUEUE_VIEWS, type QueueView, useQueueView } from '../../hooks/useQueueView';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { IconButton } from '../shared/IconButton';
import { PageTitle } from '../shared/PageTitle';
import { SearchField } from '../shared/SearchField';
import { StatusBadge } from '../shared/StatusBadge';

export function QueueHeader({ queueName, filters }: { queueName: QueueName; filters: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { search, updateFilters } = useUrlFilters();
  const selectedView = useQueueView(queueName);
  const refreshQueue = useRefreshQueue(queueName);
  const {
    openCount = 0,
    assignedCount = 0,
    dueTodayCount = 0,
    overdueCount = 0,
  } = useQueueSummary(queueName).data ?? {};

  function getViewLabel(view: QueueView): string {
    const label = t(`queue.views.${view}`);
    const itemCount = { open: openCount, mine: assignedCount, all: 0 }[view];
    return itemCount > 0 ? `${label} ${itemCount}` : label;
  }

  return (
    <Stack gap={8} px={14} pt={16} pb={8}>
      <Group justify="space-between" pl={4} wrap="nowrap">
        <PageTitle title={t(`${queueName}.title`)} />
        <IconButton icon={IoSyncOutline} label={t('queue.refresh')} onClick={refreshQueue} />
      </Group>
      {overdueCount + dueTodayCount > 0 && (
        <Group gap={6}>
          {overdueCount > 0 && <StatusBadge tone="error">{t('queue.overdueCount', { overdueCount })}</StatusBadge>}
          {dueTodayCount > 0 && <StatusBadge tone="warning">{t('queue.dueTodayCount', { dueTodayCount })}</StatusBadge>}
        </Group>
      )}
      <SearchField
        label={t(`${queueName}.search`)}
        search={search}
        onSearch={(text) => updateFilters({ search: text })}
      />
      <SegmentedControl
        aria-label={t('queue.viewLabel')}
        data={QUEUE_VIEWS[queueName].map((view) => ({ value: view, label: getViewLabel(view) }))}
        value={selectedView}
        onChange={(view) => updateFilters({ view, state: null })}
      />
      {filters}
    </Stack>
  );
}
