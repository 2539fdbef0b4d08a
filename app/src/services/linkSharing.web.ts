import type { LinkSharingService } from './linkSharing';

export const linkSharing: LinkSharingService = {
  async shareLink(link) {
    if (typeof navigator.share !== 'function') {
      await navigator.clipboard.writeText(link.url);
      return 'copied';
    }
    await navigator.share(link).catch((error: unknown) => {
      const isCanceled = error instanceof DOMException && error.name === 'AbortError';
      if (!isCanceled) {
        throw error;
      }
    });
    return 'offered';
  },
};
