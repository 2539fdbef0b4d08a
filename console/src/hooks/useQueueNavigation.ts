import { type To, useLocation, useNavigate, useParams } from 'react-router';
import type { PagedList } from '../api/pagedList';
import type { QueueName } from '../api/types';
import { findNextAvailableItem, type QueueItem } from '../lib/queueItems';
import { useShortcut } from './useShortcut';

/** The next page loads when the selection is this close to the end of the list. */
const PREFETCH_ITEM_COUNT = 5;

interface QueueNavigation {
  selectedId: string | undefined;
  queueLocation: To;
  getItemLocation: (id: string) => To;
  /** Closes the current item when no other is available. */
  openNextAvailableItem: () => void;
}

export function useQueueNavigation(
  queueName: QueueName,
  items: QueueItem[],
  query: PagedList<unknown>,
): QueueNavigation {
  const navigate = useNavigate();
  const { search } = useLocation();
  const { id: selectedId } = useParams();
  const queueLocation = { pathname: `/${queueName}`, search };

  function getItemLocation(id: string): To {
    return { pathname: `/${queueName}/${id}`, search };
  }

  function openItem(item: QueueItem): void {
    void navigate(getItemLocation(item.id), { flushSync: true });
    if (query.hasNextPage && items.slice(-PREFETCH_ITEM_COUNT).includes(item)) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  function moveSelection(offset: number): void {
    const item = items[items.findIndex(({ id }) => id === selectedId) + offset];
    if (item) {
      openItem(item);
    }
  }

  function openNextAvailableItem(): void {
    const item = findNextAvailableItem(items, selectedId);
    if (item) {
      openItem(item);
    } else {
      void navigate(queueLocation);
    }
  }

  useShortcut('nextItem', () => moveSelection(1));
  useShortcut('previousItem', () => moveSelection(-1));
  return { selectedId, queueLocation, getItemLocation, openNextAvailableItem };
}
