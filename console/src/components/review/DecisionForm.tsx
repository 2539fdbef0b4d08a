import { Stack } from '@mantine/core';
import type { KeyboardEvent, ReactElement, ReactNode, SyntheticEvent } from 'react';

interface DecisionFormProps {
  isPending: boolean;
  onSubmit: () => void;
  children: ReactNode;
}

/** Ctrl+Enter submits. Escape leaves the field, so that single-key shortcuts work again. */
function handleKeyDown(event: KeyboardEvent<HTMLFormElement>): void {
  if (event.nativeEvent.isComposing) {
    return;
  }
  if (event.key === 'Enter' && (event.ctrlKey || event.metaKey)) {
    event.preventDefault();
    event.currentTarget.requestSubmit();
  } else if (event.key === 'Escape' && event.target instanceof HTMLElement) {
    event.target.blur();
  }
}

export function DecisionForm({ isPending, onSubmit, children }: DecisionFormProps): ReactElement {
  function handleSubmit(event: SyntheticEvent): void {
    event.preventDefault();
    if (!isPending) {
      onSubmit();
    }
  }

  return (
    <form noValidate onSubmit={handleSubmit} onKeyDown={handleKeyDown}>
      <Stack gap={8}>{children}</Stack>
    </form>
  );
}
