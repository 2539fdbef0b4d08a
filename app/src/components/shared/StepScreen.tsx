import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import type { ButtonProps } from './Button';
import { Screen } from './Screen';

export interface StepHeader {
  title: string;
  progress?: { stepNumber: number; stepCount: number };
  action?: ButtonProps;
}

interface StepScreenProps {
  header: StepHeader;
  question: string;
  description?: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** One question of a flow. */
export function StepScreen({ header, question, description, footer, children }: StepScreenProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, progress, action } = header;
  return (
    <Screen title={title} background="surface" headerAction={action} footer={footer}>
      {progress && (
        <View accessible role="img" aria-label={t('common.stepProgress', progress)} style={styles.progress}>
          {Array.from({ length: progress.stepCount }, (_, index) => (
            <View key={index} style={[styles.step, index < progress.stepNumber && styles.reachedStep]} />
          ))}
        </View>
      )}
      <View style={styles.question}>
        <AppText role="heading" variant="question" color="heading">
          {question}
        </AppText>
        <AppText variant="secondary" color="onSurfaceVariant">
          {description}
        </AppText>
      </View>
      {children}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  progress: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1, height: 4, borderRadius: radius.pill, backgroundColor: colors.border },
  reachedStep: { backgroundColor: colors.primary },
  question: { gap: spacing.xs, marginHorizontal: spacing.xs, marginVertical: spacing.md },
}));
