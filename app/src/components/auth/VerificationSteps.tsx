import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIdentityVerificationApi } from '../../api/identityVerification';
import type { PersonalDetails, SmsVerification, VerificationResult } from '../../api/types';
import { hyphenatePhone } from '../../lib/phone';
import { CodeStep } from '../shared/CodeStep';
import type { StepHeader } from '../shared/StepScreen';
import { DETAIL_FIELDS, type DetailsDraft, PersonalDetailSteps } from './PersonalDetailSteps';

interface VerificationStepsProps {
  getHeader: (stepNumber: number) => StepHeader;
  introduction: string;
  /** Why the member has to verify, shown on the first step. */
  notice?: string;
  draft: DetailsDraft;
  onChangeDraft: (draft: DetailsDraft) => void;
  onVerified: (result: VerificationResult) => void;
  onStepBack?: () => void;
}

/** The personal details, then the SMS code. */
export function VerificationSteps({ introduction, onVerified, ...detailStepProps }: VerificationStepsProps): ReactNode {
  const { t } = useTranslation();
  const api = useIdentityVerificationApi();
  const [verification, setVerification] = useState<SmsVerification | null>(null);
  const { getHeader, draft } = detailStepProps;

  async function sendCode(details: PersonalDetails): Promise<void> {
    setVerification(await api.sendCode(details));
  }

  if (!verification) {
    return (
      <PersonalDetailSteps
        {...detailStepProps}
        descriptions={{ name: introduction, phone: t('auth.phone.description') }}
        submitLabel={t('auth.sendCode')}
        onSubmit={sendCode}
      />
    );
  }
  return (
    <CodeStep
      key={verification.verificationId}
      header={getHeader(DETAIL_FIELDS.length + 1)}
      question={t('auth.code.question')}
      description={t('auth.code.description', { phone: hyphenatePhone(draft.details.phone) })}
      fieldProps={{ label: t('auth.code.label'), autoComplete: 'one-time-code' }}
      verification={verification}
      onVerify={async (submission) => onVerified(await api.verifyCode(submission))}
      onResend={() => sendCode(draft.details)}
      onStepBack={() => setVerification(null)}
    />
  );
}
