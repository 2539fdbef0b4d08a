import { Badge } from '@mantine/core';
import type { Tone } from '@ondam/app/src/theme/colors';
import type { ReactElement, ReactNode } from 'react';

export function StatusBadge({ tone, children }: { tone: Tone; children: ReactNode }): ReactElement {
  return (
    <Badge component="span" variant="light" color={tone} h={24} px={9} fz={12} fw={600} tt="none" lts={0} flex="none">
      {children}
    </Badge>
  );
}
