import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { countDigits } from '../../lib/digits';
import { BackGuard } from './BackGuard';
import { Button } from './Button';
import { type StepHeader, StepScreen } from './StepScreen';
import { TextField, type TextFieldProps } from './TextField';

interface TextStepProps {
  header: StepHeader;
  question: string;
  description: string;
  fieldProps: TextFieldProps;
  initialText?: string;
  /** A problem from a later step, shown until the member types. */
  initialErrorMessage?: string;
  /** Makes the field numeric, and submits only this many digits, so a typo costs no attempt. */
  digitCount?: number;
  submitLabel: string;
  /** A rejection is shown at the field, which keeps its text. */
  onSubmit: (text: string) => void | Promise<void>;
  /** Receives the unsubmitted text, so the flow can restore it. Absent on the first step. */
  onStepBack?: (text: string) => void;
  children?: ReactNode;
}

/** A step with one text field that the server validates. */
export function TextStep({
  fieldProps,
  initialText = '',
  initialErrorMessage,
  digitCount,
  submitLabel,
  onSubmit,
  onStepBack,
  children,
  ...stepProps
}: TextStepProps): ReactNode {
  const getErrorMessage = useErrorMessage();
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { text: initialText } });
  const { field, fieldState } = useController({ control, name: 'text' });
  const isEmpty = field.value.trim() === '';
  const isComplete = digitCount === undefined ? !isEmpty : countDigits(field.value) === digitCount;

  const submitForm = handleSubmit(async ({ text }) => {
    try {
      await onSubmit(text);
    } catch (error) {
      setError('text', { message: getErrorMessage(error) });
    }
  });
  function submitIfReady(): void {
    if (isComplete && !formState.isSubmitting) {
      void submitForm();
    }
  }

  return (
    <StepScreen
      {...stepProps}
      footer={
        <Button label={submitLabel} isDisabled={!isComplete} isBusy={formState.isSubmitting} onPress={submitIfReady} />
      }
    >
      <TextField
        {...(digitCount !== undefined && { inputMode: 'numeric', autoComplete: 'off' })}
        {...fieldProps}
        autoFocus
        submitBehavior="submit"
        value={field.value}
        errorMessage={fieldState.error?.message ?? (isEmpty ? initialErrorMessage : undefined)}
        onChangeText={field.onChange}
        onSubmitEditing={submitIfReady}
      />
      {children}
      <BackGuard onStepBack={onStepBack && (() => onStepBack(field.value))} hasUnsavedInput={!isEmpty} />
    </StepScreen>
  );
}
