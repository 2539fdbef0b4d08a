import { useQuery, type UseQueryResult } from '@tanstack/react-query';

/** Each download is an audited view, so a file is fetched once per opening and is not kept afterwards. */
export function useDocumentFile(documentId: string, fetchFile: () => Promise<Blob>): UseQueryResult<Blob> {
  return useQuery({ queryKey: ['documents', documentId], queryFn: fetchFile, staleTime: Infinity, gcTime: 0 });
}
