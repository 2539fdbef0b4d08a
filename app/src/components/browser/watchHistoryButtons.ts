/** Calls `listener` before the browser's back or forward button changes the URL. Returns the unsubscribe function. */
export function watchHistoryButtons(listener: (event: BrowserNavigateEvent) => void): () => void {
  function handleNavigate(event: BrowserNavigateEvent): void {
    // React Navigation also traverses the history, to follow the navigation state.
    if (event.navigationType === 'traverse' && event.userInitiated) {
      listener(event);
    }
  }
  window.navigation?.addEventListener('navigate', handleNavigate);
  return () => window.navigation?.removeEventListener('navigate', handleNavigate);
}
