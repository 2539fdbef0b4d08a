import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackGuard } from '../shared/BackGuard';
import { EnrollmentSteps } from './EnrollmentSteps';
import { VerifiedIdentityFlow } from './VerifiedIdentityFlow';

/** What the person asked for. Whether they are a member is known only after the SMS code. */
export type IdentityPurpose = 'join' | 'signIn' | 'resetPin';

interface IdentityFlowProps {
  purpose: IdentityPurpose;
  initialNotice?: string;
  /** Handles back on the first step. Without it, back leaves the screen. */
  onStepBack?: () => void;
}

export function IdentityFlow({ purpose, ...flowProps }: IdentityFlowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <VerifiedIdentityFlow {...flowProps} title={t(`auth.${purpose}`)} introduction={t(`auth.intro.${purpose}`)}>
      {(stepProps) => (
        <>
          <EnrollmentSteps {...stepProps} purpose={purpose} />
          <BackGuard hasUnsavedInput />
        </>
      )}
    </VerifiedIdentityFlow>
  );
}
