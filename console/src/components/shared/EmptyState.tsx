import { Stack, Text, ThemeIcon } from '@mantine/core';
import type { Tone } from '@ondam/app/src/theme/colors';
import type { ReactElement, ReactNode } from 'react';
import type { IconType } from 'react-icons';

interface EmptyStateProps {
  icon: IconType;
  tone?: Tone;
  title: string;
  message: string;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({ icon: Icon, tone = 'primary', title, message, children }: EmptyStateProps): ReactElement {
  return (
    <Stack
      flex={1}
      align="center"
      justify="center"
      gap="sm"
      px="md"
      py={48}
      ta="center"
      role={tone === 'error' ? 'alert' : 'status'}
    >
      <ThemeIcon variant="light" color={tone} size={56} radius="50%">
        <Icon size={26} aria-hidden />
      </ThemeIcon>
      <div>
        <Text size="lg" fw={600}>
          {title}
        </Text>
        <Text size="sm" c="dimmed" maw={340} mt={4} style={{ textWrap: 'balance' }}>
          {message}
        </Text>
      </div>
      {children}
    </Stack>
  );
}
