import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createDataUri } from '../lib/bytes';
import { useRuntime } from '../runtime/RuntimeContext';

/** Long enough to span the steps of a form, short enough to free full-size images soon. */
const IMAGE_GC_TIME_MS = 30_000;

/** Loads a member's image as a data URI, so that it is never written to disk. */
export function useImageUri(fileId: string, path: string): UseQueryResult<string> {
  const { memberFiles } = useRuntime();
  return useQuery({
    queryKey: ['images', fileId, path],
    async queryFn({ signal }) {
      const { mime, bytes } = await memberFiles.downloadFile(path, signal);
      return createDataUri(mime, bytes);
    },
    staleTime: Infinity,
    gcTime: IMAGE_GC_TIME_MS,
  });
}

export function useOpenPdf(path: string, fileName: string): UseMutationResult<void, Error, void> {
  const { memberFiles, services } = useRuntime();
  return useMutation({
    async mutationFn() {
      const { bytes } = await memberFiles.downloadFile(path);
      await services.pdfViewer.openPdf(bytes, fileName);
    },
  });
}
