import { Group, Paper, Stack, Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { getColor } from '../../theme/cssVariables';
import { PageTitle } from './PageTitle';

interface TablePageProps {
  title: string;
  description: string;
  action?: ReactNode;
  children: ReactNode;
}

export function TablePage({ title, description, action, children }: TablePageProps): ReactElement {
  return (
    <Stack w="100%" maw={1180} mx="auto" p={{ base: 12, sm: 24 }}>
      <Group justify="space-between">
        <div>
          <PageTitle title={title} />
          <Text size="sm" c="dimmed">
            {description}
          </Text>
        </div>
        {action}
      </Group>
      <Paper radius="lg" p="md" bd={`1px solid ${getColor('border')}`}>
        <Stack gap="sm">{children}</Stack>
      </Paper>
    </Stack>
  );
}
