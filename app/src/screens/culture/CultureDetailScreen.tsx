import type { ReactNode } from 'react';

export function CultureDetailScreen(): ReactNode {
  return null;
}
