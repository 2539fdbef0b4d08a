import { useEffect } from 'react';
import { useClaimDraftApi } from '../api/claimDrafts';
import type { Claim } from '../api/types';
import { type UploadQueueState, useUploadQueue } from './useUploadQueue';

export function useClaimUploads({ id, documents }: Claim): UploadQueueState {
  const { queue, uploads } = useUploadQueue(useClaimDraftApi(id).uploadDocument);

  // An upload whose response was lost is complete once the claim lists its document.
  useEffect(() => documents.forEach(({ uploadId }) => queue.removeUpload(uploadId)), [queue, documents]);
  return { queue, uploads };
}
