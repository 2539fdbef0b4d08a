import type { ReactNode } from 'react';

export function CultureScreen(): ReactNode {
  return null;
}
