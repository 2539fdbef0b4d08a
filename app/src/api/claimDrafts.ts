import { skipToken, useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/RuntimeContext';
import type { SendFile } from '../state/UploadQueue';
import { ASSETS_KEY } from './assets';
import { CLAIM_LIST_KEY, CLAIMS_KEY, getClaimKey } from './claims';
import { readData } from './http/apiClient';
import type { Accident, Claim, ClaimChanges, NewClaim, PolicyOptions } from './types';

interface ClaimDraftApi {
  updateClaim: (changes: ClaimChanges) => Promise<Claim>;
  deleteClaim: () => Promise<void>;
  submitClaim: () => Promise<void>;
  retryPayout: (payoutAccountId: string) => Promise<void>;
  uploadDocument: SendFile;
  removeDocument: (documentId: string) => Promise<void>;
  reloadClaim: () => Promise<void>;
}

/** Returns the function that caches the claim from a write's response. */
function useStoreClaim(): (claim: Claim) => void {
  const { queryClient } = useRuntime();
  return (claim) => {
    queryClient.setQueryData(getClaimKey(claim.id), claim);
    // A read that began before the write would bring back the older claim, so it is restarted.
    void queryClient.invalidateQueries({ queryKey: getClaimKey(claim.id), fetchStatus: 'fetching' });
    void queryClient.invalidateQueries({ queryKey: CLAIM_LIST_KEY });
  };
}

/** The member's policies, each with its eligibility for `accident`. Null sends no request. */
export function usePolicyOptions(accident: Accident | null): UseQueryResult<PolicyOptions> {
  const { memberApi } = useRuntime();
  return useQuery({
    // Under the assets' prefix, which is reloaded whenever a contract or a connection changes.
    queryKey: [...ASSETS_KEY, 'policyOptions', accident],
    queryFn: accident
      ? () => readData(memberApi.GET('/claims/policy-options', { params: { query: accident } }))
      : skipToken,
  });
}

export function useCreateClaim(): UseMutationResult<Claim, Error, NewClaim> {
  const { memberApi } = useRuntime();
  return useMutation({
    mutationFn: (body) => readData(memberApi.POST('/claims', { body })),
    onSuccess: useStoreClaim(),
  });
}

export function useClaimDraftApi(id: string): ClaimDraftApi {
  const { memberApi, memberFiles, queryClient } = useRuntime();
  const storeClaim = useStoreClaim();
  const params = { path: { id } };
  const update = useMutation({
    // Runs the claim's saves one after another, so an earlier value cannot overwrite a later one.
    scope: { id },
    mutationFn: (body: ClaimChanges) => readData(memberApi.PATCH('/claims/{id}', { params, body })),
    onSuccess: storeClaim,
  });
  const reloadClaim = (): Promise<void> => queryClient.invalidateQueries({ queryKey: getClaimKey(id) });

  return {
    updateClaim: (changes) => update.mutateAsync(changes),
    reloadClaim,

    async deleteClaim() {
      try {
        await readData(memberApi.DELETE('/claims/{id}', { params }));
      } finally {
        void queryClient.invalidateQueries({ queryKey: CLAIM_LIST_KEY });
      }
    },

    async submitClaim() {
      try {
        storeClaim(await readData(memberApi.POST('/claims/{id}/submit', { params, body: { consentAccepted: true } })));
      } catch (error) {
        // After a timeout the claim may have been submitted.
        void queryClient.invalidateQueries({ queryKey: CLAIMS_KEY });
        throw error;
      }
    },

    async retryPayout(payoutAccountId) {
      storeClaim(await readData(memberApi.POST('/claims/{id}/payout', { params, body: { payoutAccountId } })));
    },

    async uploadDocument({ uploadId, fileName, ...options }) {
      const query = `uploadId=${uploadId}&fileName=${encodeURIComponent(fileName)}`;
      await memberFiles.uploadFile(`/claims/${id}/documents?${query}`, options);
      // A failed reload fails the upload, so its row stays with a retry instead of disappearing.
      await queryClient.invalidateQueries({ queryKey: getClaimKey(id) }, { throwOnError: true });
    },

    async removeDocument(documentId) {
      try {
        await readData(
          memberApi.DELETE('/claims/{id}/documents/{documentId}', { params: { path: { id, documentId } } }),
        );
      } finally {
        await reloadClaim();
      }
    },
  };
}
