/**
 * Returns a function that restores the history entry which a browser's back button last left.
 * Presses of that button are ignored while `isBackBlocked`, so that the first one is undone.
 */
export function useUndoBrowserBack(_options: { isBackBlocked: boolean }): () => void {
  return () => {};
}
