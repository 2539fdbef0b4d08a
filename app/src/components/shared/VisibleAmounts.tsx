import type { ReactNode } from 'react';
import { HiddenAmountsContext } from '../../hooks/useAreAmountsHidden';

/** Overrides the preference that hides amounts. Wrap every flow in which the member enters or approves an amount. */
export function VisibleAmounts({ children }: { children: ReactNode }): ReactNode {
  return <HiddenAmountsContext value={false}>{children}</HiddenAmountsContext>;
}
