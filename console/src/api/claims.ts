import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { API_URL, apiClient, readData } from './apiClient';
import { type PagedList, usePagedList } from './pagedList';
import { useReviewMutation, useReviewQuery } from './reviews';
import type { Claim, ClaimDecision, ClaimFilters, QueuedClaim } from './types';

type ClaimAction = ClaimDecision | { type: 'in_review' };

export function useClaimQueue(filters: ClaimFilters): PagedList<QueuedClaim> {
  return usePagedList(['claims', 'queue', filters], (cursor) =>
    readData(apiClient.GET('/staff/claims', { params: { query: { ...filters, cursor } } })),
  );
}

export function useClaim(id: string): UseQueryResult<Claim> {
  return useReviewQuery('claims', id, () =>
    readData(apiClient.GET('/staff/claims/{id}', { params: { path: { id } } })),
  );
}

export function useClaimAction({ id, version }: Claim): UseMutationResult<Claim, Error, ClaimAction> {
  const params = { path: { id } };
  return useReviewMutation('claims', id, (action: ClaimAction) =>
    action.type === 'in_review'
      ? readData(apiClient.POST('/staff/claims/{id}/review', { params, body: { version } }))
      : readData(apiClient.POST('/staff/claims/{id}/decision', { params, body: { version, decision: action } })),
  );
}

export function fetchClaimDocument(id: string, documentId: string): Promise<Blob> {
  return readData(
    apiClient.GET('/staff/claims/{id}/documents/{documentId}', {
      params: { path: { id, documentId } },
      parseAs: 'blob',
    }),
  );
}

export function getThumbnailUrl(id: string, documentId: string): string {
  return `${API_URL}/staff/claims/${id}/documents/${documentId}?variant=thumbnail`;
}
