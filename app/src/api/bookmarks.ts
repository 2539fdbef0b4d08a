import { useMutation, type UseMutationResult, useMutationState } from '@tanstack/react-query';
import { useRuntime } from '../runtime/RuntimeContext';
import { useIsMember } from '../state/authStore';
import { readData } from './http/apiClient';
import { OFFLINE_QUERY_OPTIONS } from './queryClient';
import { useScreenQuery } from './screenQueries';

export const BOOKMARKS_KEY = ['bookmarks'];
export const BOOKMARK_LIST_KEY = [...BOOKMARKS_KEY, 'list'];
const BOOKMARK_IDS_KEY = [...BOOKMARKS_KEY, 'ids'];

export interface BookmarkChange {
  itemId: string;
  isBookmarked: boolean;
}

/** A change counts from the moment that it is requested, and stops counting if it fails. */
export function useIsBookmarked(itemId: string): boolean {
  const { memberApi } = useRuntime();
  const isMember = useIsMember();
  const { data: savedIds = [] } = useScreenQuery({
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: BOOKMARK_IDS_KEY,
    queryFn: async () => (await readData(memberApi.GET('/bookmarks/ids'))).items,
    enabled: isMember,
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: BOOKMARKS_KEY, status: 'pending' },
    select: ({ state }) => state.variables,
  });
  const latestChange = pendingChanges
    .filter(isBookmarkChange)
    .filter((change) => change.itemId === itemId)
    .at(-1);
  return isMember && (latestChange?.isBookmarked ?? savedIds.includes(itemId));
}

export function useSaveBookmark(): UseMutationResult<unknown, Error, BookmarkChange> {
  const { memberApi, queryClient } = useRuntime();
  return useMutation({
    mutationKey: BOOKMARKS_KEY,
    // Sends quick presses one after another, so that the last one decides.
    scope: { id: 'bookmarks' },
    mutationFn: ({ itemId, isBookmarked }) =>
      isBookmarked
        ? readData(memberApi.POST('/bookmarks', { body: { cultureItemId: itemId } }))
        : readData(memberApi.DELETE('/bookmarks/{id}', { params: { path: { id: itemId } } })),
    async onSuccess(_response, { itemId, isBookmarked }) {
      // A response that is still on its way may predate the change.
      await queryClient.cancelQueries({ queryKey: BOOKMARKS_KEY });
      queryClient.setQueryData<string[]>(BOOKMARK_IDS_KEY, (savedIds = []) =>
        isBookmarked ? [...savedIds, itemId] : savedIds.filter((id) => id !== itemId),
      );
    },
    // Also after a failure, because a request that timed out may have taken effect.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: BOOKMARKS_KEY }),
  });
}

function isBookmarkChange(variables: unknown): variables is BookmarkChange {
  return typeof variables === 'object' && variables !== null && 'itemId' in variables && 'isBookmarked' in variables;
}
