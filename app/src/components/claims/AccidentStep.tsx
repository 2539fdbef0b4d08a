import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Claim, TreatmentType } from '../../api/types';
import type { AccidentForm } from '../../hooks/useAccidentForm';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { countCharacters, MAX_DESCRIPTION_LENGTH } from '../../lib/claims';
import { getToday } from '../../lib/dates';
import { useIsOffline } from '../../state/connectionStore';
import { spacing } from '../../theme/tokens';
import { OfflineNotice } from '../connection/OfflineNotice';
import { Banner } from '../shared/Banner';
import { Button } from '../shared/Button';
import { ChoiceField } from '../shared/ChoiceField';
import { DateField } from '../shared/DateField';
import { type StepHeader, StepScreen } from '../shared/StepScreen';
import { TextField } from '../shared/TextField';

const TREATMENT_TYPES: TreatmentType[] = [
  'outpatient',
  'inpatient',
  'surgery',
  'fracture_or_burn',
  'cancer',
  'disability',
];
/** Far above the limit, so that pasted text is refused with a message instead of being cut off. */
const MAX_INPUT_LENGTH = 4 * MAX_DESCRIPTION_LENGTH;

interface AccidentStepProps {
  header: StepHeader;
  claim: Claim;
  form: AccidentForm;
  onNext: () => void;
  children: ReactNode;
}

export function AccidentStep({ header, claim, form, onNext, children }: AccidentStepProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const save = useMutation({ mutationFn: form.flushFields, onSuccess: onNext });
  const { accidentDate, treatmentType, description } = form;
  const characterCount = countCharacters(description.value ?? '');
  const describeError = (error: Error | null): string | undefined => (error ? getErrorMessage(error) : undefined);

  return (
    <StepScreen
      header={header}
      question={t('claims.accident.question')}
      description={t('claims.accident.description')}
      footer={
        <Button
          label={t('common.next')}
          isDisabled={!form.isComplete || isOffline}
          isBusy={save.isPending}
          onPress={save.mutate}
        />
      }
    >
      <OfflineNotice />
      <View style={styles.fields}>
        <DateField
          label={t('claims.fields.accidentDate')}
          date={accidentDate.value}
          maxDate={getToday()}
          errorMessage={describeError(accidentDate.error)}
          onChange={accidentDate.setValue}
        />
        {claim.isPastClaimPeriod && accidentDate.isSaved && (
          <Banner icon="time" tone="warning" message={t('claims.pastClaimPeriod')} />
        )}
        <ChoiceField
          label={t('claims.fields.treatment')}
          options={TREATMENT_TYPES.map((value) => ({ value, label: t(`claims.treatments.${value}`) }))}
          selectedValue={treatmentType.value}
          errorMessage={describeError(treatmentType.error)}
          onSelect={treatmentType.setValue}
        />
        <TextField
          multiline
          label={t('claims.fields.description')}
          hint={`${characterCount}/${MAX_DESCRIPTION_LENGTH}`}
          placeholder={t('claims.accident.placeholder')}
          maxLength={MAX_INPUT_LENGTH}
          value={description.value ?? ''}
          errorMessage={
            characterCount > MAX_DESCRIPTION_LENGTH ? t('claims.accident.tooLong') : describeError(description.error)
          }
          onChangeText={description.setValue}
        />
      </View>
      {children}
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xl },
});
