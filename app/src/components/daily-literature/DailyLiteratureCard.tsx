import type { ReactNode } from 'react';

export function DailyLiteratureCard(): ReactNode {
  return null;
}
