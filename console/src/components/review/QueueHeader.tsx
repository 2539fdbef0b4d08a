import { Button, Group, SegmentedControl, Stack, Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoSyncOutline } from 'react-icons/io5';
import { useQueueSummary, useRefreshQueue } from '../../api/reviews';
import type { QueueName } from '../../api/types';
import { QUEUE_TABS, type QueueTab, useQueueView } from '../../hooks/useQueueView';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { IconButton } from '../shared/IconButton';
import { PageTitle } from '../shared/PageTitle';
import { SearchField } from '../shared/SearchField';
import { StatusBadge } from '../shared/StatusBadge';
import classes from './ReviewQueue.module.css';

/** The server stops counting above this. */
const MAX_SHOWN_COUNT = 999;

function formatCount(count: number): string {
  return count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(count);
}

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

  function getTabLabel(tab: QueueTab): string {
    const label = t(`queue.tabs.${tab}`);
    const itemCount = { open: openCount, mine: assignedCount, closed: 0 }[tab];
    return itemCount > 0 ? `${label} ${formatCount(itemCount)}` : label;
  }

  return (
    <Stack gap={8} px={14} pt={16} pb={8}>
      <Group justify="space-between" pl={4} wrap="nowrap">
        <PageTitle title={t(`${queueName}.title`)} />
        <IconButton icon={IoSyncOutline} label={t('queue.refresh')} onClick={refreshQueue} />
      </Group>
      {overdueCount + dueTodayCount > 0 && (
        <Group gap={6}>
          {overdueCount > 0 && (
            <StatusBadge tone="error">
              {t('queue.overdueCount', { overdueCount: formatCount(overdueCount) })}
            </StatusBadge>
          )}
          {dueTodayCount > 0 && (
            <StatusBadge tone="warning">
              {t('queue.dueTodayCount', { dueTodayCount: formatCount(dueTodayCount) })}
            </StatusBadge>
          )}
        </Group>
      )}
      <SearchField
        label={t(`${queueName}.search`)}
        search={search}
        onSearch={(text) => updateFilters({ search: text, state: null })}
      />
      {selectedView === 'search' ? (
        <Group justify="space-between" gap={8} pl={4} wrap="nowrap">
          <Text size="xs" c="dimmed">
            {t('queue.searchScope')}
          </Text>
          <Button variant="subtle" flex="none" fz="sm" onClick={() => updateFilters({ search: null, state: null })}>
            {t('queue.clearSearch')}
          </Button>
        </Group>
      ) : (
        <SegmentedControl
          aria-label={t('queue.tabsLabel')}
          data={QUEUE_TABS[queueName].map((tab) => ({ value: tab, label: getTabLabel(tab) }))}
          value={selectedView}
          onChange={(view) => updateFilters({ view, state: null })}
        />
      )}
      {filters && <div className={classes.filters}>{filters}</div>}
    </Stack>
  );
}
