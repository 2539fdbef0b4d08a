import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { VerificationResult } from '../../api/types';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { BackGuard } from '../shared/BackGuard';
import type { StepHeader } from '../shared/StepScreen';
import { EnrollmentSteps } from './EnrollmentSteps';
import { EMPTY_DETAILS_DRAFT } from './PersonalDetailSteps';
import { VerificationSteps } from './VerificationSteps';

const STEP_COUNT = 5;

/** What the person asked for. Whether they are a member is known only after the SMS code. */
export type IdentityPurpose = 'join' | 'signIn' | 'resetPin';

interface IdentityFlowProps {
  purpose: IdentityPurpose;
  initialNotice?: string;
  /** Handles back on the first step. Without it, back leaves the screen. */
  onStepBack?: () => void;
}

export function IdentityFlow({ purpose, initialNotice, onStepBack }: IdentityFlowProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [draft, setDraft] = useState(EMPTY_DETAILS_DRAFT);
  const [verification, setVerification] = useState<VerificationResult | null>(null);
  const [notice, setNotice] = useState(initialNotice);

  function getHeader(stepNumber: number): StepHeader {
    return { title: t(`auth.${purpose}`), progress: { stepNumber, stepCount: STEP_COUNT } };
  }

  function restartVerification(error: unknown): void {
    setNotice(getErrorMessage(error));
    setDraft({ ...draft, field: 'name' });
    setVerification(null);
  }

  if (!verification) {
    return (
      <VerificationSteps
        getHeader={getHeader}
        introduction={t(`auth.intro.${purpose}`)}
        notice={notice}
        draft={draft}
        onChangeDraft={setDraft}
        onStepBack={onStepBack}
        onVerified={setVerification}
      />
    );
  }
  return (
    <>
      <EnrollmentSteps
        header={getHeader(STEP_COUNT)}
        purpose={purpose}
        verification={verification}
        onVerificationRejected={restartVerification}
      />
      <BackGuard hasUnsavedInput />
    </>
  );
}
