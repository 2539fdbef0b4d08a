import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CodeSubmission, Verification } from '../../api/types';
import { useCountdown } from '../../hooks/useCountdown';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { formatCountdown } from '../../lib/dateFormats';
import { countDigits } from '../../lib/digits';
import { BackGuard } from './BackGuard';
import { Button } from './Button';
import { type StepHeader, StepScreen } from './StepScreen';
import { TextField, type TextFieldProps } from './TextField';
import { useToast } from './Toast';

const MAX_TYPED_CODE_LENGTH = 20;

export interface CodeStepProps {
  header: StepHeader;
  question: string;
  description: string;
  fieldProps: TextFieldProps;
  verification: Verification & { resendAfterSeconds?: number };
  onVerify: (submission: CodeSubmission) => Promise<void>;
  onResend: () => Promise<void>;
  onStepBack: () => void;
}

/** Takes a verification code. Key it by `verificationId`, so that a new code restarts the countdowns. */
export function CodeStep({
  fieldProps,
  verification,
  onVerify,
  onResend,
  onStepBack,
  ...stepProps
}: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const [code, setCode] = useState('');
  const secondsUntilExpiry = useCountdown(verification.expiresInSeconds);
  const secondsUntilResend = useCountdown(verification.resendAfterSeconds ?? 0);
  const verify = useMutation({
    mutationFn: (text: string) => onVerify({ verificationId: verification.verificationId, code: text }),
  });
  const resend = useMutation({ mutationFn: onResend, onSuccess: () => showToast(t('common.code.resent')) });

  function canSubmit(text: string): boolean {
    return countDigits(text) === verification.codeLength && secondsUntilExpiry > 0;
  }

  function changeCode(text: string): void {
    if (verify.isPending) {
      return;
    }
    setCode(text);
    verify.reset();
    resend.reset();
    if (canSubmit(text)) {
      verify.mutate(text);
    }
  }

  function getFieldError(): string | undefined {
    if (resend.error) {
      return getErrorMessage(resend.error);
    }
    if (secondsUntilExpiry === 0) {
      return t('errors.CODE_EXPIRED');
    }
    return verify.error ? getErrorMessage(verify.error) : undefined;
  }

  return (
    <StepScreen
      {...stepProps}
      footer={
        <Button
          label={t('common.code.verify')}
          isDisabled={!canSubmit(code)}
          isBusy={verify.isPending}
          onPress={() => verify.mutate(code)}
        />
      }
    >
      <TextField
        {...fieldProps}
        autoFocus
        inputMode="numeric"
        maxLength={MAX_TYPED_CODE_LENGTH}
        hint={t('common.code.timeLeft', { time: formatCountdown(secondsUntilExpiry) })}
        value={code}
        errorMessage={getFieldError()}
        onChangeText={changeCode}
      />
      <Button
        variant="text"
        size="small"
        label={
          secondsUntilResend > 0
            ? t('common.code.resendIn', { time: formatCountdown(secondsUntilResend) })
            : t('common.code.resend')
        }
        isDisabled={secondsUntilResend > 0}
        isBusy={resend.isPending}
        onPress={resend.mutate}
      />
      <BackGuard onStepBack={onStepBack} />
    </StepScreen>
  );
}
