import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PersonalDetails, VerificationResult } from '../../api/types';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { BackGuard } from '../shared/BackGuard';
import type { StepHeader } from '../shared/StepScreen';
import { EnrollmentSteps } from './EnrollmentSteps';
import { VerificationSteps } from './VerificationSteps';

const STEP_COUNT = 5;

/** What the person asked for. Whether they are a member is known only after the SMS code. */
export type IdentityPurpose = 'join' | 'signIn' | 'resetPin';

interface IdentityFlowProps {
  purpose: IdentityPurpose;
  initialNotice?: string;
}

export function IdentityFlow({ purpose, initialNotice }: IdentityFlowProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [details, setDetails] = useState<PersonalDetails>({ name: '', birthDate: '', phone: '' });
  const [verification, setVerification] = useState<VerificationResult | null>(null);
  const [notice, setNotice] = useState(initialNotice);

  function getHeader(stepNumber: number): StepHeader {
    return { title: t(`auth.${purpose}`), progress: { stepNumber, stepCount: STEP_COUNT } };
  }

  function restartVerification(error: unknown): void {
    setNotice(getErrorMessage(error));
    setVerification(null);
  }

  if (!verification) {
    return (
      <VerificationSteps
        getHeader={getHeader}
        introduction={t(`auth.intro.${purpose}`)}
        notice={notice}
        details={details}
        onChangeDetails={setDetails}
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
