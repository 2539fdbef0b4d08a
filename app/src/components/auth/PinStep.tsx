import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useBiometricKind } from '../../api/biometrics';
import { useCaptureBlock } from '../../hooks/useCaptureBlock';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { PIN_LENGTH, usePinEntry } from '../../hooks/usePinEntry';
import { isRetryableError } from '../../lib/apiError';
import { shuffleItems } from '../../lib/shuffle';
import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { Button, type ButtonProps } from '../shared/Button';
import { ErrorText } from '../shared/ErrorText';
import { IconTile } from '../shared/IconTile';
import { Keypad } from '../shared/Keypad';
import { Screen } from '../shared/Screen';
import { PinDots } from './PinDots';
import { RetryStep } from './RetryStep';
import { SIGN_IN_METHOD_ICONS } from './signInMethodIcons';

export interface PinStepProps {
  title: string;
  description: string;
  /** A problem from an earlier step, shown until the member types. */
  initialErrorMessage?: string;
  /** Shown with the retry of an attempt whose outcome is unknown. */
  retryHint?: string;
  secondaryActions?: ButtonProps[];
  /** Called at the sixth digit. A rejection is shown and clears the digits. */
  onSubmit: (pin: string) => Promise<void>;
  /** Adds the biometric key to the keypad. */
  onUseBiometrics?: () => Promise<void>;
  /** Calls `onUseBiometrics` when the step opens, or when it arrives later and the member has not typed. */
  promptsOnOpen?: boolean;
}

export function PinStep({
  title,
  description,
  initialErrorMessage,
  retryHint,
  secondaryActions = [],
  onSubmit,
  onUseBiometrics,
  promptsOnOpen = false,
}: PinStepProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getErrorMessage = useErrorMessage();
  const isCompact = useIsCompactLayout();
  const biometricName = useBiometricKind() ?? 'biometric';
  const [keypadDigits] = useState(() => shuffleItems([...'0123456789']));
  const entry = usePinEntry(onSubmit);
  useCaptureBlock();

  const biometricKey = onUseBiometrics && {
    label: t(`signIn.methods.${biometricName}`),
    icon: SIGN_IN_METHOD_ICONS[biometricName],
    onPress: () => entry.runAttempt(onUseBiometrics),
  };
  const hasBiometrics = onUseBiometrics !== undefined;
  const promptUnlessTyped = useEffectEvent(() => {
    if (promptsOnOpen && !entry.hasTyped) {
      biometricKey?.onPress();
    }
  });
  useEffect(() => promptUnlessTyped(), [hasBiometrics]);

  const isIdle = entry.enteredCount === 0 && !entry.isSubmitting;
  if (isIdle && isRetryableError(entry.error)) {
    return <RetryStep error={entry.error} hint={retryHint} onRetry={entry.retryAttempt} />;
  }

  const errorMessage = entry.error ? getErrorMessage(entry.error) : initialErrorMessage;
  return (
    <Screen
      exitIcon="close"
      background="surface"
      footer={
        <Keypad
          digits={keypadDigits}
          extraKey={biometricKey}
          isDisabled={entry.isSubmitting}
          onDigit={entry.appendDigit}
          onDelete={entry.deleteDigit}
        />
      }
    >
      <View style={styles.prompt}>
        {!isCompact && <IconTile icon="lock-closed" tone="primary" size="medium" />}
        <AppText role="heading" variant="section" color="heading" align="center" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="secondary" color="onSurfaceVariant" align="center">
          {description}
        </AppText>
        <PinDots length={PIN_LENGTH} enteredCount={entry.enteredCount} />
        <View style={styles.feedback}>
          {entry.isSubmitting && <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} />}
          {isIdle && errorMessage !== undefined && <ErrorText message={errorMessage} align="center" />}
        </View>
        <View style={styles.actions}>
          {secondaryActions.map((action) => (
            <Button key={action.label} {...action} variant="text" size="small" isDisabled={entry.isSubmitting} />
          ))}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  title: { marginTop: spacing.md },
  feedback: { minHeight: spacing.xxl, maxWidth: '100%', marginBottom: spacing.xs },
  actions: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xxl,
  },
});
