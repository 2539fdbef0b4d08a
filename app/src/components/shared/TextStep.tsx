import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { BackGuard } from './BackGuard';
import { Button } from './Button';
import { type StepHeader, StepScreen } from './StepScreen';
import { TextField, type TextFieldProps } from './TextField';

interface TextStepProps {
  header: StepHeader;
  question: string;
  description: string;
  fieldProps: TextFieldProps;
  initialText: string;
  submitLabel: string;
  /** A rejection is shown at the field, which keeps its text. */
  onSubmit: (text: string) => Promise<void>;
  /** Receives the unsubmitted text, so the flow can restore it. Absent on the first step. */
  onStepBack?: (text: string) => void;
  children?: ReactNode;
}

/** A step with one text field that the server validates. */
export function TextStep({
  fieldProps,
  initialText,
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

  const submitForm = handleSubmit(({ text }) =>
    onSubmit(text).catch((error: unknown) => setError('text', { message: getErrorMessage(error) })),
  );
  function submitIfReady(): void {
    if (!isEmpty && !formState.isSubmitting) {
      void submitForm();
    }
  }

  return (
    <StepScreen
      {...stepProps}
      footer={
        <Button label={submitLabel} isDisabled={isEmpty} isBusy={formState.isSubmitting} onPress={submitIfReady} />
      }
    >
      <TextField
        {...fieldProps}
        autoFocus
        submitBehavior="submit"
        value={field.value}
        errorMessage={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={submitIfReady}
      />
      {children}
      <BackGuard onStepBack={onStepBack && (() => onStepBack(field.value))} hasUnsavedInput={!isEmpty} />
    </StepScreen>
  );
}
