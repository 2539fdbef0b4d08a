import { Alert } from '@mantine/core';
import type { ReactElement } from 'react';
import { useErrorMessage } from '../../hooks/useErrorMessage';

export function ErrorAlert({ error }: { error: Error | null }): ReactElement | null {
  const message = useErrorMessage(error);
  return error && <Alert color="error">{message}</Alert>;
}
