import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type TextInputProps } from 'react-native';
import { useIdentityVerificationApi } from '../../api/identityVerification';
import type { PersonalDetails, SmsVerification, VerificationResult } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { hyphenatePhone } from '../../lib/phone';
import { Banner } from '../shared/Banner';
import { Card } from '../shared/Card';
import { CodeStep } from '../shared/CodeStep';
import { DetailRow } from '../shared/DetailRow';
import type { StepHeader } from '../shared/StepScreen';
import { TextStep } from '../shared/TextStep';

type DetailField = keyof PersonalDetails;

const DETAIL_FIELDS: DetailField[] = ['name', 'birthDate', 'phone'];

const INPUT_HINTS: Record<DetailField, TextInputProps> = {
  name: { autoComplete: 'name', autoCapitalize: 'words', enterKeyHint: 'next' },
  birthDate: { autoComplete: Platform.select({ web: 'off', default: 'birthdate-full' }), inputMode: 'numeric' },
  phone: { autoComplete: 'tel', inputMode: 'tel' },
};

interface VerificationStepsProps {
  getHeader: (stepNumber: number) => StepHeader;
  introduction: string;
  /** Why the member has to verify, shown on the first step. */
  notice?: string;
  details: PersonalDetails;
  onChangeDetails: (details: PersonalDetails) => void;
  onVerified: (result: VerificationResult) => void;
}

/** Name, birth date, phone number and SMS code, one at a time. */
export function VerificationSteps({
  getHeader,
  introduction,
  notice,
  details,
  onChangeDetails,
  onVerified,
}: VerificationStepsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const api = useIdentityVerificationApi();
  const [field, setField] = useState<DetailField>('name');
  const [verification, setVerification] = useState<SmsVerification | null>(null);

  function saveAnswer(text: string, nextField: DetailField): void {
    onChangeDetails({ ...details, [field]: text });
    setField(nextField);
  }

  async function sendCode(phone: string): Promise<void> {
    onChangeDetails({ ...details, phone });
    setVerification(await api.sendCode({ ...details, phone }));
  }

  async function submitAnswer(text: string): Promise<void> {
    if (field === 'phone') {
      await sendCode(text);
    } else {
      const { value } = await api.validateDetail({ field, value: text });
      saveAnswer(value, field === 'name' ? 'birthDate' : 'phone');
    }
  }

  if (verification) {
    return (
      <CodeStep
        key={verification.verificationId}
        header={getHeader(DETAIL_FIELDS.length + 1)}
        question={t('auth.code.question')}
        description={t('auth.code.description', { phone: hyphenatePhone(details.phone) })}
        fieldProps={{ label: t('auth.code.label'), autoComplete: 'one-time-code' }}
        verification={verification}
        onVerify={async (submission) => onVerified(await api.verifyCode(submission))}
        onResend={() => sendCode(details.phone)}
        onStepBack={() => setVerification(null)}
      />
    );
  }

  const fieldIndex = DETAIL_FIELDS.indexOf(field);
  const previousField = DETAIL_FIELDS[fieldIndex - 1];
  return (
    <TextStep
      key={field}
      header={getHeader(fieldIndex + 1)}
      question={t(`auth.${field}.question`)}
      description={field === 'name' ? introduction : t(`auth.${field}.description`)}
      fieldProps={{
        label: t(`auth.${field}.label`),
        placeholder: t(`auth.${field}.placeholder`),
        ...INPUT_HINTS[field],
      }}
      initialText={details[field]}
      submitLabel={field === 'phone' ? t('auth.sendCode') : t('common.next')}
      onSubmit={submitAnswer}
      onStepBack={previousField && ((text) => saveAnswer(text, previousField))}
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
