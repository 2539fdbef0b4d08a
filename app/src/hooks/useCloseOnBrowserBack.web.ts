import { useEffect, useEffectEvent, useId } from 'react';
import { watchHistoryButtons } from '../components/browser/watchHistoryButtons';

/** In the order of opening. */
let openModalIds: string[] = [];

export function useCloseOnBrowserBack(onClose: () => void): void {
  const modalId = useId();
  const closeModal = useEffectEvent(onClose);
  useEffect(() => {
    openModalIds = [...openModalIds, modalId];
    const unsubscribe = watchHistoryButtons((event) => {
      // A browser lets a page cancel one traversal per user interaction, and none to another document.
      if (event.cancelable && openModalIds.at(-1) === modalId) {
        event.preventDefault();
        closeModal();
      }
    });
    return () => {
      openModalIds = openModalIds.filter((id) => id !== modalId);
      unsubscribe();
    };
  }, [modalId]);
}
