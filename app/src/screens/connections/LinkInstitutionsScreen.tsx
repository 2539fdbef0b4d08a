import type { ReactNode } from 'react';

export function LinkInstitutionsScreen(): ReactNode {
  return null;
}
