import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useKeyDown } from '../../hooks/useKeyDown';
import { isRetryableError } from '../../lib/apiError';
import { shuffleItems } from '../../lib/shuffle';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { Button, type ButtonProps } from '../shared/Button';
import { ErrorText } from '../shared/ErrorText';
import { IconTile } from '../shared/IconTile';
import { Keypad } from '../shared/Keypad';
import { Screen } from '../shared/Screen';
import { PinDots } from './PinDots';

const PIN_LENGTH = 6;
const DIGITS = [...'0123456789'];

interface PinStepProps {
  title: string;
  description: string;
  /** A problem from an earlier step, shown until the member types. */
  initialErrorMessage?: string;
  /** Replaces the description while a retry is offered. */
  retryHint?: string;
  secondaryActions?: ButtonProps[];
  /** Called at the sixth digit. A rejection is shown and clears the digits. */
  onSubmit: (pin: string) => Promise<void>;
}

export function PinStep({
  title,
  description,
  initialErrorMessage,
  retryHint,
  secondaryActions = [],
  onSubmit,
}: PinStepProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { haptics } = useRuntime().services;
  const getErrorMessage = useErrorMessage();
  const isCompact = useIsCompactLayout();
  const [keypadDigits] = useState(() => shuffleItems(DIGITS));
  const [pin, setPin] = useState('');
  const submission = useMutation({ mutationFn: onSubmit, onError: haptics.signalError, onSettled: () => setPin('') });
  const isSubmitting = pin.length === PIN_LENGTH;

  function changePin(newPin: string): void {
    if (isSubmitting) {
      return;
    }
    haptics.signalKeyPress();
    setPin(newPin);
    if (newPin.length === PIN_LENGTH) {
      submission.mutate(newPin);
    }
  }

  useKeyDown((key) => {
    if (DIGITS.includes(key)) {
      changePin(pin + key);
    } else if (key === 'Backspace') {
      changePin(pin.slice(0, -1));
    }
  });

  const errorMessage = submission.error ? getErrorMessage(submission.error) : initialErrorMessage;
  const canRetry = pin === '' && isRetryableError(submission.error);
  return (
    <Screen
      exitIcon="close"
      background="surface"
      footer={
        <Keypad
          digits={keypadDigits}
          isDisabled={isSubmitting}
          onKeyPress={(digit) => changePin(pin + digit)}
          onDelete={() => changePin(pin.slice(0, -1))}
        />
      }
    >
      <View style={styles.prompt}>
        {!isCompact && <IconTile icon="lock-closed" tone="primary" size="medium" />}
        <AppText role="heading" variant="section" color="heading" align="center" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="secondary" color="onSurfaceVariant" align="center">
          {canRetry && retryHint ? retryHint : description}
        </AppText>
        <PinDots length={PIN_LENGTH} enteredCount={pin.length} />
        <View style={styles.feedback}>
          {isSubmitting && <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} />}
          {pin === '' && errorMessage !== undefined && <ErrorText message={errorMessage} align="center" />}
        </View>
        {canRetry && (
          <Button
            label={t('common.retry')}
            variant="tonal"
            size="small"
            onPress={() => changePin(submission.variables ?? '')}
          />
        )}
        {!canRetry &&
          secondaryActions.map((action) => (
            <Button key={action.label} {...action} variant="text" size="small" isDisabled={isSubmitting} />
          ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  title: { marginTop: spacing.md },
  feedback: { minHeight: spacing.xxl, maxWidth: '100%', marginBottom: spacing.xs },
});
