import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Language } from '@ondam/app/src/lib/language';
import type { ImageChange } from '../lib/cultureForm';
import { API_URL, apiClient, readData } from './apiClient';
import { type PagedList, usePagedList } from './pagedList';
import type { CultureFields, CultureFilters, CultureItem, ImportedRow, ImportState, PlannedDay } from './types';
import { createUploadOptions } from './uploads';

const LISTS_KEY = ['culture', 'lists'];

interface SaveRequest {
  /** Null creates an item. */
  storedItem: CultureItem | null;
  fields: CultureFields;
  image: ImageChange;
}

export function useCultureItems(filters: CultureFilters): PagedList<CultureItem> {
  return usePagedList([...LISTS_KEY, 'items', filters], (cursor) =>
    readData(apiClient.GET('/staff/culture', { params: { query: { ...filters, cursor } } })),
  );
}

export function useDailyPlan(language: Language): UseQueryResult<PlannedDay[]> {
  return useQuery({
    queryKey: [...LISTS_KEY, 'daily', language],
    queryFn: () => readData(apiClient.GET('/staff/culture/daily', { params: { query: { language } } })),
    select: ({ items }) => items,
  });
}

/** Never refetched in the background: a save must carry the version that the editor has read. */
export function useCultureItem(id: string): UseQueryResult<CultureItem> {
  return useQuery({ queryKey: ['culture', 'item', id], queryFn: () => fetchItem(id), staleTime: Infinity, gcTime: 0 });
}

export function useFetchLatestItem(): UseMutationResult<CultureItem, Error, string> {
  return useMutation({ mutationFn: fetchItem });
}

/** A save takes up to three requests. `onStored` receives each result, so a retry continues from the stored item. */
export function useSaveItem(onStored: (item: CultureItem) => void): UseMutationResult<CultureItem, Error, SaveRequest> {
  async function saveItem({ storedItem, fields, image }: SaveRequest): Promise<CultureItem> {
    // A refused image must not leave an item published without it.
    const isPublicationDeferred = image instanceof File && fields.publishDate !== null && !storedItem?.publishDate;
    const initialFields = isPublicationDeferred ? { ...fields, publishDate: null, dailyDate: null } : fields;
    const itemWithFields = await writeFields(storedItem, initialFields);
    onStored(itemWithFields);
    await writeImage(itemWithFields, image);
    return isPublicationDeferred ? writeFields(itemWithFields, fields) : itemWithFields;
  }

  return useMutation({ mutationFn: saveItem, onSettled: useRefreshLists() });
}

export function useDeleteItem(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => readData(apiClient.DELETE('/staff/culture/{id}', { params: { path: { id } } })),
    onSettled: useRefreshLists(),
  });
}

export function useImportFile(): UseMutationResult<ImportedRow[], Error, { file: File; state: ImportState }> {
  return useMutation({
    async mutationFn({ file, state }) {
      const options = { params: { query: { state } }, ...createUploadOptions(file) };
      const { items } = await readData(apiClient.POST('/staff/culture/imports', options));
      return items;
    },
    onSettled: useRefreshLists(),
  });
}

export function getCoverThumbnailUrl({ imageUrl }: CultureItem): string | null {
  return imageUrl && `${API_URL}${imageUrl}?variant=thumbnail`;
}

function useRefreshLists(): () => void {
  const queryClient = useQueryClient();
  return () => void queryClient.invalidateQueries({ queryKey: LISTS_KEY });
}

function fetchItem(id: string): Promise<CultureItem> {
  return readData(apiClient.GET('/staff/culture/{id}', { params: { path: { id } } }));
}

function writeFields(storedItem: CultureItem | null, fields: CultureFields): Promise<CultureItem> {
  if (!storedItem) {
    return readData(apiClient.POST('/staff/culture', { body: fields }));
  }
  const { id, version } = storedItem;
  return readData(apiClient.PUT('/staff/culture/{id}', { params: { path: { id } }, body: { ...fields, version } }));
}

async function writeImage({ id }: CultureItem, image: ImageChange): Promise<void> {
  const params = { path: { id } };
  if (image instanceof File) {
    await readData(apiClient.POST('/staff/culture/{id}/image', { params, ...createUploadOptions(image) }));
  } else if (image === 'removed') {
    await readData(apiClient.DELETE('/staff/culture/{id}/image', { params }));
  }
}
