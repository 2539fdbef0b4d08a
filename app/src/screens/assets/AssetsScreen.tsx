import type { ReactNode } from 'react';

export function AssetsScreen(): ReactNode {
  return null;
}
