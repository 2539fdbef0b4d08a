import { type RefCallback, useCallback } from 'react';

/** Returns a ref that shows `file` in its image, through an object URL that lasts as long as the image does. */
export function useImageFileRef(file: Blob | null): RefCallback<HTMLImageElement> {
  return useCallback(
    (image: HTMLImageElement) => {
      if (!file) {
        return undefined;
      }
      const objectUrl = URL.createObjectURL(file);
      image.src = objectUrl;
      return () => URL.revokeObjectURL(objectUrl);
    },
    [file],
  );
}
