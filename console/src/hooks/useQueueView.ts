import type { QueueName } from '../api/types';
import { useUrlFilters } from './useUrlFilters';

export type QueueView = 'open' | 'mine' | 'all';

/** An IRP application is decided in one step, so it never has an assignee. */
export const QUEUE_VIEWS: Record<QueueName, QueueView[]> = { claims: ['open', 'mine', 'all'], irp: ['open', 'all'] };

export function useQueueView(queueName: QueueName): QueueView {
  return useUrlFilters().getOption('view', QUEUE_VIEWS[queueName]) ?? 'open';
}
