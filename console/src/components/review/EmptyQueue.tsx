import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmarkDoneOutline } from 'react-icons/io5';
import { useSearchParams } from 'react-router';
import { useRefreshQueue } from '../../api/reviews';
import type { QueueName } from '../../api/types';
import { useQueueView } from '../../hooks/useQueueView';
import { EmptyState } from '../shared/EmptyState';
import { NoMatches } from '../shared/NoMatches';

export function EmptyQueue({ queueName }: { queueName: QueueName }): ReactElement {
  const { t } = useTranslation();
  const [searchParams, setSearchParams] = useSearchParams();
  const view = useQueueView(queueName);
  const refreshQueue = useRefreshQueue(queueName);
  const isFiltered = [...searchParams.keys()].some((name) => name !== 'view');

  function clearFilters(): void {
    const selectedTab = searchParams.get('view');
    setSearchParams(selectedTab ? { view: selectedTab } : {});
  }

  if (view !== 'search' && !isFiltered) {
    return (
      <EmptyState
        icon={IoCheckmarkDoneOutline}
        tone="success"
        title={t(view === 'closed' ? 'queue.empty.closedTitle' : 'queue.empty.title')}
        message={t(`queue.empty.${view}`)}
      >
        <Button variant="light" onClick={refreshQueue}>
          {t('queue.empty.action')}
        </Button>
      </EmptyState>
    );
  }
  return <NoMatches onClearFilters={clearFilters} />;
}
