import { createContext, use } from 'react';

export const HiddenAmountsContext = createContext(false);

/** The device's preference, except inside `VisibleAmounts`. */
export function useAreAmountsHidden(): boolean {
  return use(HiddenAmountsContext);
}
