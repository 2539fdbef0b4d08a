import { Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { getColor } from '../../theme/cssVariables';

/** Text that a member or a reviewer wrote, with its line breaks. */
export function Quote({ text }: { text: string }): ReactElement {
  return (
    <Text size="sm" px="sm" py={8} bdrs="md" bg={getColor('background')} style={{ whiteSpace: 'pre-wrap' }}>
      {text}
    </Text>
  );
}
