import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAmountValidator } from '../../hooks/useAmountValidator';
import { type AgeRange, type GoalTexts, parseTargetAge, PUBLIC_PENSION_RULES } from '../../lib/retirement';
import { spacing } from '../../theme/tokens';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { GoalField } from './GoalField';

const MONTHLY_GOAL_RANGE_KRW = { min: 500_000, max: 8_000_000, step: 100_000 };
const PUBLIC_PENSION_RANGE_KRW = { min: 0, max: 3_000_000, step: 50_000 };

export function GoalCard({ control, ageRange }: { control: Control<GoalTexts>; ageRange: AgeRange }): ReactNode {
  const { t } = useTranslation();
  const validateMonthlyGoal = useAmountValidator();
  const validatePublicPension = useAmountValidator(PUBLIC_PENSION_RULES);
  const { minTargetAge, maxTargetAge } = ageRange;
  const hasOneTargetAge = minTargetAge === maxTargetAge;

  function validateTargetAge(text: string): string | undefined {
    const isValid = parseTargetAge(text, ageRange) !== null;
    return isValid ? undefined : t('retirement.ageOutOfRange', { minTargetAge, maxTargetAge });
  }

  return (
    <Card>
      <View style={styles.fields}>
        {hasOneTargetAge ? (
          <AppText variant="secondary" color="onSurfaceVariant" style={styles.note}>
            {t('retirement.onlyAge', { maxTargetAge })}
          </AppText>
        ) : (
          <GoalField
            control={control}
            name="targetAge"
            unit={t('retirement.units.age')}
            range={{ min: minTargetAge, max: maxTargetAge, step: 1 }}
            validate={validateTargetAge}
          />
        )}
        <GoalField
          control={control}
          name="targetMonthlyKrw"
          unit={t('retirement.units.won')}
          range={MONTHLY_GOAL_RANGE_KRW}
          validate={validateMonthlyGoal}
        />
        <GoalField
          control={control}
          name="publicPensionMonthlyKrw"
          unit={t('retirement.units.won')}
          range={PUBLIC_PENSION_RANGE_KRW}
          validate={validatePublicPension}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  note: { marginBottom: spacing.md },
});
