import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Button } from '../shared/Button';
import { ChoiceField } from '../shared/ChoiceField';
import { type StepHeader, StepScreen } from '../shared/StepScreen';
import { TextField } from '../shared/TextField';

const EMPLOYMENT_TYPES = ['employee', 'selfEmployed'] as const;

export interface Employment {
  type: (typeof EMPLOYMENT_TYPES)[number];
  employer: string;
}

interface EmployerStepProps {
  header: StepHeader;
  employment: Employment;
  onChange: (employment: Employment) => void;
  onNext: () => void;
}

export function EmployerStep({ header, employment, onChange, onNext }: EmployerStepProps): ReactNode {
  const { t } = useTranslation();
  const isComplete = employment.type === 'selfEmployed' || employment.employer.trim() !== '';
  return (
    <StepScreen
      header={header}
      question={t('irp.employer.question')}
      description={t('irp.employer.description')}
      footer={<Button label={t('common.next')} isDisabled={!isComplete} onPress={onNext} />}
    >
      <View style={styles.fields}>
        <ChoiceField
          label={t('irp.fields.employment')}
          options={EMPLOYMENT_TYPES.map((value) => ({ value, label: t(`irp.employmentTypes.${value}`) }))}
          selectedValue={employment.type}
          onSelect={(type) => onChange({ ...employment, type })}
        />
        {employment.type === 'employee' && (
          <TextField
            label={t('irp.fields.employer')}
            placeholder={t('irp.employer.placeholder')}
            autoComplete="organization"
            returnKeyType="next"
            value={employment.employer}
            onChangeText={(employer) => onChange({ ...employment, employer })}
            onSubmitEditing={isComplete ? onNext : undefined}
          />
        )}
      </View>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xl },
});
