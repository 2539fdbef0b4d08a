import type { Claim } from '../../api/types';
import { isAccidentComplete } from '../../lib/claims';
import type { StepHeader } from '../shared/StepScreen';

const CLAIM_STEPS = ['treatment', 'policy', 'description', 'documents', 'review'] as const;

export type ClaimStep = (typeof CLAIM_STEPS)[number];

export function getStepProgress(step: ClaimStep): StepHeader['progress'] {
  return { stepNumber: CLAIM_STEPS.indexOf(step) + 1, stepCount: CLAIM_STEPS.length };
}

/** The step at which a stored draft continues. */
export function getInitialStep({ accidentDate, treatmentType, description }: Claim): ClaimStep {
  if (!isAccidentComplete({ accidentDate, treatmentType })) {
    return 'treatment';
  }
  return description === '' ? 'description' : 'documents';
}

export function getPreviousStep(step: ClaimStep): ClaimStep | undefined {
  return CLAIM_STEPS[CLAIM_STEPS.indexOf(step) - 1];
}
