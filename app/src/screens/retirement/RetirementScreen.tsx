import type { ReactNode } from 'react';

export function RetirementScreen(): ReactNode {
  return null;
}
