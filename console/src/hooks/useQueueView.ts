import type { QueueName } from '../api/types';
import { useUrlFilters } from './useUrlFilters';

export type QueueTab = 'open' | 'mine' | 'closed';

/** A search replaces the selected tab, so that it finds an item in any state. */
export type QueueView = QueueTab | 'search';

/** An IRP application is decided in one step, so it never has an assignee. */
export const QUEUE_TABS: Record<QueueName, QueueTab[]> = {
  claims: ['open', 'mine', 'closed'],
  irp: ['open', 'closed'],
};

/** The API's `state` parameter for each view while no status is chosen. */
export const DEFAULT_STATE_FILTERS = { open: 'open', mine: 'open', closed: 'closed', search: 'all' } as const;

export function useQueueView(queueName: QueueName): QueueView {
  const { search, getOption } = useUrlFilters();
  return search ? 'search' : (getOption('view', QUEUE_TABS[queueName]) ?? 'open');
}
