import type { UseQueryResult } from '@tanstack/react-query';
import { ApiError } from '../lib/apiError';
import { isOpeningContract } from '../lib/irp';
import { useRuntime } from '../runtime/RuntimeContext';
import { useReloadContractsFor } from './contracts';
import { readData } from './http/apiClient';
import type { UploadOptions } from './http/FileClient';
import { useScreenQuery } from './screenQueries';
import type { IrpApplication, IrpDetails, IrpOverview } from './types';
import { reloadAfterWrite } from './writes';

const OPENING_POLL_INTERVAL_MS = 5000;

export const IRP_KEY = ['irp'];

interface IrpDraftApi {
  saveDraft: (details: IrpDetails) => Promise<void>;
  deleteDraft: (id: string) => Promise<void>;
  uploadPhoto: (options: UploadOptions) => Promise<void>;
  submitDraft: (id: string) => Promise<void>;
}

/** Polls while an approved application awaits its contract, and reloads the contracts when it has one. */
export function useIrpOverview(): UseQueryResult<IrpOverview> {
  const { memberApi } = useRuntime();
  const query = useScreenQuery({
    queryKey: IRP_KEY,
    queryFn: () => readData(memberApi.GET('/irp')),
    refetchInterval: ({ state }) => Boolean(state.data?.items.some(isOpeningContract)) && OPENING_POLL_INTERVAL_MS,
    // A reviewer or another channel may have changed it at any time.
    staleTime: 0,
  });
  useReloadContractsFor(query.data?.items.filter(({ contractId }) => contractId !== null));
  return query;
}

/** The newest application, unless it has become a contract. */
export function useCurrentIrpApplication(): IrpApplication | undefined {
  const application = useIrpOverview().data?.items[0];
  return application?.contractId === null ? application : undefined;
}

export function useIrpDraftApi(): IrpDraftApi {
  const { memberApi, memberFiles, queryClient } = useRuntime();

  const reloadAfter = (write: Promise<unknown>): Promise<void> =>
    reloadAfterWrite(write, () => queryClient.invalidateQueries({ queryKey: IRP_KEY }));

  return {
    saveDraft: (body) => reloadAfter(readData(memberApi.POST('/irp', { body }))),
    deleteDraft: (id) => reloadAfter(readData(memberApi.DELETE('/irp/{id}', { params: { path: { id } } }))),
    submitDraft: (id) => reloadAfter(readData(memberApi.POST('/irp/{id}/submit', { params: { path: { id } } }))),
    async uploadPhoto(options) {
      const draft = queryClient.getQueryData<IrpOverview>(IRP_KEY)?.items.find(({ state }) => state === 'draft');
      if (!draft) {
        throw new ApiError('NOT_FOUND', 'The member has no IRP draft');
      }
      await reloadAfter(memberFiles.uploadFile(`/irp/${draft.id}/photo`, options));
    },
  };
}
