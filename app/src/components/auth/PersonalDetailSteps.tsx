import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type TextInputProps } from 'react-native';
import { useIdentityVerificationApi } from '../../api/identityVerification';
import type { PersonalDetails } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { Banner } from '../shared/Banner';
import { Card } from '../shared/Card';
import { DetailRow } from '../shared/DetailRow';
import type { StepHeader } from '../shared/StepScreen';
import { TextStep } from '../shared/TextStep';

type DetailField = keyof PersonalDetails;

export const DETAIL_FIELDS: DetailField[] = ['name', 'birthDate', 'phone'];

const INPUT_HINTS: Record<DetailField, TextInputProps> = {
  name: { autoComplete: 'name', autoCapitalize: 'words', enterKeyHint: 'next' },
  birthDate: { autoComplete: Platform.select({ web: 'off', default: 'birthdate-full' }), inputMode: 'numeric' },
  phone: { autoComplete: 'tel', inputMode: 'tel' },
};

/** The answers so far and the question on screen. The flow keeps it, so that a later step can return here. */
export interface DetailsDraft {
  details: PersonalDetails;
  field: DetailField;
}

export const EMPTY_DETAILS_DRAFT: DetailsDraft = { details: { name: '', birthDate: '', phone: '' }, field: 'name' };

interface PersonalDetailStepsProps {
  getHeader: (stepNumber: number) => StepHeader;
  descriptions: { name: string; phone: string };
  submitLabel: string;
  /** Shown on the first step. */
  notice?: string;
  draft: DetailsDraft;
  onChangeDraft: (draft: DetailsDraft) => void;
  onSubmit: (details: PersonalDetails) => Promise<void>;
  /** Handles back on the first step. Without it, back leaves the screen. */
  onStepBack?: () => void;
}

/** Name, birth date and phone number, one at a time. */
export function PersonalDetailSteps({
  getHeader,
  descriptions,
  submitLabel,
  notice,
  draft: { details, field },
  onChangeDraft,
  onSubmit,
  onStepBack,
}: PersonalDetailStepsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { validateDetail } = useIdentityVerificationApi();
  const fieldIndex = DETAIL_FIELDS.indexOf(field);
  const previousField = DETAIL_FIELDS[fieldIndex - 1];

  function saveAnswer(text: string, nextField: DetailField): void {
    onChangeDraft({ details: { ...details, [field]: text }, field: nextField });
  }

  async function submitAnswer(text: string): Promise<void> {
    if (field === 'phone') {
      saveAnswer(text, 'phone');
      await onSubmit({ ...details, phone: text });
    } else {
      const { value } = await validateDetail({ field, value: text });
      saveAnswer(value, field === 'name' ? 'birthDate' : 'phone');
    }
  }

  return (
    <TextStep
      key={field}
      header={getHeader(fieldIndex + 1)}
      question={t(`auth.${field}.question`)}
      description={field === 'birthDate' ? t('auth.birthDate.description') : descriptions[field]}
      fieldProps={{
        label: t(`auth.${field}.label`),
        placeholder: t(`auth.${field}.placeholder`),
        ...INPUT_HINTS[field],
      }}
      initialText={details[field]}
      submitLabel={field === 'phone' ? submitLabel : t('common.next')}
      onSubmit={submitAnswer}
      onStepBack={previousField ? (text) => saveAnswer(text, previousField) : onStepBack}
    >
      {field === 'name' && notice !== undefined && <Banner tone="warning" icon="lock-closed" message={notice} />}
      {field !== 'name' && (
        <Card>
          <DetailRow label={t('auth.name.label')} value={details.name} />
          {field === 'phone' && (
            <DetailRow label={t('auth.birthDate.label')} value={formatDate(details.birthDate, 'full')} />
          )}
        </Card>
      )}
    </TextStep>
  );
}
