import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePolicyOptions } from '../../api/claimDrafts';
import type { TreatmentType } from '../../api/types';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { hasErrorCode } from '../../lib/apiError';
import { type AccidentInput, isAccidentComplete } from '../../lib/claims';
import { getToday } from '../../lib/dates';
import { useIsOffline } from '../../state/connectionStore';
import { spacing } from '../../theme/tokens';
import { OfflineNotice } from '../connectivity/OfflineNotice';
import { AppText } from '../shared/AppText';
import { Banner } from '../shared/Banner';
import { Button } from '../shared/Button';
import { ChoiceField } from '../shared/ChoiceField';
import { DateField } from '../shared/DateField';
import { type StepHeader, StepScreen } from '../shared/StepScreen';

const TREATMENT_TYPES: TreatmentType[] = [
  'outpatient',
  'inpatient',
  'surgery',
  'fracture_or_burn',
  'cancer',
  'disability',
];

interface TreatmentStepProps {
  header: StepHeader;
  accident: AccidentInput;
  onChange: (accident: AccidentInput) => void;
  onNext: () => void;
  children: ReactNode;
}

export function TreatmentStep({ header, accident, onChange, onNext, children }: TreatmentStepProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const { data: options, error } = usePolicyOptions(isAccidentComplete(accident) ? accident : null);
  const dateErrorMessage = error && hasErrorCode(error, 'ACCIDENT_DATE_IN_FUTURE') ? getErrorMessage(error) : undefined;

  return (
    <StepScreen
      header={header}
      question={t('claims.treatment.question')}
      description={t('claims.treatment.description')}
      footer={
        <Button
          label={t('common.next')}
          isDisabled={!isAccidentComplete(accident) || dateErrorMessage !== undefined || isOffline}
          onPress={onNext}
        />
      }
    >
      <OfflineNotice />
      <View style={styles.fields}>
        <DateField
          label={t('claims.fields.accidentDate')}
          date={accident.accidentDate}
          maxDate={getToday()}
          errorMessage={dateErrorMessage}
          onChange={(accidentDate) => onChange({ ...accident, accidentDate })}
        />
        <View style={styles.treatment}>
          <ChoiceField
            label={t('claims.fields.treatment')}
            options={TREATMENT_TYPES.map((value) => ({ value, label: t(`claims.treatments.${value}`) }))}
            selectedValue={accident.treatmentType}
            onSelect={(treatmentType) => onChange({ ...accident, treatmentType })}
          />
          <AppText variant="caption" color="caption" style={styles.hint}>
            {t('claims.treatment.hint')}
          </AppText>
        </View>
        {options?.isPastClaimPeriod && <Banner icon="time" tone="warning" message={t('claims.pastClaimPeriod')} />}
      </View>
      {children}
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xl, marginBottom: spacing.sm },
  treatment: { gap: spacing.sm },
  hint: { marginHorizontal: spacing.xs },
});
