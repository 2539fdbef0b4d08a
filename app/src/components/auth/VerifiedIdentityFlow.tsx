import { type ReactNode, useState } from 'react';
import type { VerificationResult } from '../../api/types';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { StepHeader } from '../shared/StepScreen';
import { EMPTY_DETAILS_DRAFT } from './PersonalDetailSteps';
import { VerificationSteps } from './VerificationSteps';

const STEP_COUNT = 5;

interface FinalStepProps {
  header: StepHeader;
  verification: VerificationResult;
  /** Restarts the verification and shows `error` on its first step. */
  onVerificationRejected: (error: unknown) => void;
}

interface VerifiedIdentityFlowProps {
  title: string;
  introduction: string;
  initialNotice?: string;
  /** Handles back on the first step. Without it, back leaves the screen. */
  onStepBack?: () => void;
  children: (props: FinalStepProps) => ReactNode;
}

/** Verifies the person by SMS, then renders the step that uses the verification. */
export function VerifiedIdentityFlow({
  title,
  introduction,
  initialNotice,
  onStepBack,
  children,
}: VerifiedIdentityFlowProps): ReactNode {
  const getErrorMessage = useErrorMessage();
  const [draft, setDraft] = useState(EMPTY_DETAILS_DRAFT);
  const [verification, setVerification] = useState<VerificationResult | null>(null);
  const [notice, setNotice] = useState(initialNotice);

  function getHeader(stepNumber: number): StepHeader {
    return { title, progress: { stepNumber, stepCount: STEP_COUNT } };
  }

  function restartVerification(error: unknown): void {
    setNotice(getErrorMessage(error));
    setDraft({ ...draft, field: 'name' });
    setVerification(null);
  }

  if (verification) {
    return children({ header: getHeader(STEP_COUNT), verification, onVerificationRejected: restartVerification });
  }
  return (
    <VerificationSteps
      getHeader={getHeader}
      introduction={introduction}
      notice={notice}
      draft={draft}
      onChangeDraft={setDraft}
      onStepBack={onStepBack}
      onVerified={setVerification}
    />
  );
}
