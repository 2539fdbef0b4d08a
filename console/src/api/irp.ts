import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { apiClient, readData } from './apiClient';
import { type PagedList, usePagedList } from './pagedList';
import { useReviewMutation, useReviewQuery } from './reviews';
import type { IrpApplication, IrpDecision, IrpFilters } from './types';

export function useIrpQueue(filters: IrpFilters): PagedList<IrpApplication> {
  return usePagedList(['irp', 'queue', filters], (cursor) =>
    readData(apiClient.GET('/staff/irp', { params: { query: { ...filters, cursor } } })),
  );
}

export function useIrpApplication(id: string): UseQueryResult<IrpApplication> {
  return useReviewQuery('irp', id, () => readData(apiClient.GET('/staff/irp/{id}', { params: { path: { id } } })));
}

export function useIrpDecision({ id, version }: IrpApplication): UseMutationResult<IrpApplication, Error, IrpDecision> {
  return useReviewMutation('irp', id, (decision: IrpDecision) =>
    readData(apiClient.POST('/staff/irp/{id}/decision', { params: { path: { id } }, body: { version, decision } })),
  );
}

export function fetchIdPhoto(id: string): Promise<Blob> {
  return readData(apiClient.GET('/staff/irp/{id}/photo', { params: { path: { id } }, parseAs: 'blob' }));
}
