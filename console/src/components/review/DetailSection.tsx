import { Stack, Title } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';

export function DetailSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Stack gap={6}>
      <Title order={3}>{title}</Title>
      {children}
    </Stack>
  );
}
