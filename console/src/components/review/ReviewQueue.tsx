import { Button, Flex, Stack } from '@mantine/core';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoChevronBack, IoDocumentsOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import type { PagedList } from '../../api/pagedList';
import type { QueueName } from '../../api/types';
import { useQueueNavigation } from '../../hooks/useQueueNavigation';
import type { QueueItem } from '../../lib/queueItems';
import { EmptyState } from '../shared/EmptyState';
import { ErrorAlert } from '../shared/ErrorAlert';
import { ErrorState } from '../shared/ErrorState';
import { LoadMoreButton } from '../shared/LoadMoreButton';
import { ShortcutHint } from '../shared/ShortcutHint';
import { SkeletonList } from '../shared/SkeletonList';
import { EmptyQueue } from './EmptyQueue';
import { QueueHeader } from './QueueHeader';
import { QueueRow } from './QueueRow';
import classes from './ReviewQueue.module.css';

export interface ReviewProps {
  id: string;
  onDecided: () => void;
}

interface ReviewQueueProps {
  queueName: QueueName;
  query: PagedList<unknown>;
  items: QueueItem[];
  filters: ReactNode;
  review: ComponentType<ReviewProps>;
}

/** A queue beside the review of its selected item. A phone shows one of the two. */
export function ReviewQueue({ queueName, query, items, filters, review: Review }: ReviewQueueProps): ReactElement {
  const { t } = useTranslation();
  const { selectedId, queueLocation, getItemLocation, openNextAvailableItem } = useQueueNavigation(
    queueName,
    items,
    query,
  );

  function renderList(): ReactElement {
    if (query.isPending) {
      return <SkeletonList rowCount={6} rowHeight={66} />;
    }
    if (items.length === 0) {
      return query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <EmptyQueue queueName={queueName} />
      );
    }
    return (
      <>
        <ErrorAlert error={query.error} />
        <Stack component="ul" gap={8} m={0} p={0} aria-label={t(`${queueName}.title`)}>
          {items.map((item) => (
            <QueueRow key={item.id} item={item} to={getItemLocation(item.id)} isSelected={item.id === selectedId} />
          ))}
        </Stack>
        <LoadMoreButton query={query} />
      </>
    );
  }

  return (
    <div className={classes.workspace} data-has-selection={selectedId !== undefined}>
      <div className={classes.queue}>
        <QueueHeader queueName={queueName} filters={filters} />
        <div className={classes.list}>{renderList()}</div>
        <div className={classes.hints} aria-hidden>
          <span>
            <ShortcutHint shortcut="nextItem" /> {t('shortcuts.names.nextItem')}
          </span>
          <span>
            <ShortcutHint shortcut="previousItem" /> {t('shortcuts.names.previousItem')}
          </span>
        </div>
      </div>
      {selectedId ? (
        <>
          <Button
            component={Link}
            to={queueLocation}
            hiddenFrom="sm"
            variant="subtle"
            flex="none"
            mr="auto"
            leftSection={<IoChevronBack size={18} aria-hidden />}
          >
            {t('queue.backToList')}
          </Button>
          <Review key={selectedId} id={selectedId} onDecided={openNextAvailableItem} />
        </>
      ) : (
        <Flex flex={1} visibleFrom="sm">
          <EmptyState
            icon={IoDocumentsOutline}
            title={t(`${queueName}.unselected.title`)}
            message={t(`${queueName}.unselected.message`)}
          >
            {items.some(({ isAvailable }) => isAvailable) && (
              <Button onClick={openNextAvailableItem}>{t('queue.openFirst')}</Button>
            )}
          </EmptyState>
        </Flex>
      )}
    </div>
  );
}
