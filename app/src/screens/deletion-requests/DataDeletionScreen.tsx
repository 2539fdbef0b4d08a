import type { ReactNode } from 'react';

export function DataDeletionScreen(): ReactNode {
  return null;
}
