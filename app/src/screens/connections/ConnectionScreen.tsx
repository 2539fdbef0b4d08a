import type { ReactNode } from 'react';

export function ConnectionScreen(): ReactNode {
  return null;
}
