import { type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` in a background render after the first frame, unless `isImmediate` when it mounts. */
export function Deferred({ isImmediate, children }: { isImmediate: boolean; children: ReactNode }): ReactNode {
  return useDeferredValue(true, isImmediate) && children;
}
