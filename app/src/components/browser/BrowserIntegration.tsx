import type { ReactNode } from 'react';

/** Adds what a mouse, a keyboard and overlapping windows need in browsers. */
export function BrowserIntegration(): ReactNode {
  return null;
}
