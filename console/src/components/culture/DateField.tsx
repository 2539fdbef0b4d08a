import { TextInput, type TextInputProps } from '@mantine/core';
import type { ReactElement } from 'react';

/** The browser refuses to submit a partly typed date or one outside the years that the server accepts. */
export function DateField(props: TextInputProps): ReactElement {
  return <TextInput type="date" min="1000-01-01" max="2999-12-31" {...props} />;
}
