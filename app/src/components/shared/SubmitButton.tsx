import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { Button, type ButtonProps } from './Button';
import { ErrorText } from './ErrorText';

interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'isDisabled'> {
  /** The button is busy until it settles, and shows the error when it rejects. */
  onSubmit: () => Promise<void>;
}

export function SubmitButton({ onSubmit, ...buttonProps }: SubmitButtonProps): ReactNode {
  const getErrorMessage = useErrorMessage();
  const submission = useMutation({ mutationFn: onSubmit });
  return (
    <>
      {submission.error && <ErrorText message={getErrorMessage(submission.error)} align="center" />}
      <Button {...buttonProps} isBusy={submission.isPending} onPress={submission.mutate} />
    </>
  );
}
