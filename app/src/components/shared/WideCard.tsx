import type { ReactNode } from 'react';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { Card } from './Card';

/** Puts stateless content, such as an empty state, on a card in the wide layout only. */
export function WideCard({ children }: { children: ReactNode }): ReactNode {
  return useIsWideLayout() ? <Card>{children}</Card> : children;
}
