import type { StepHeader } from '../shared/StepScreen';

const CLAIM_STEPS = ['policy', 'accident', 'documents', 'review'] as const;

export type ClaimStep = (typeof CLAIM_STEPS)[number];

export function getStepProgress(step: ClaimStep): StepHeader['progress'] {
  return { stepNumber: CLAIM_STEPS.indexOf(step) + 1, stepCount: CLAIM_STEPS.length };
}

export function getPreviousStep(step: ClaimStep): ClaimStep | undefined {
  return CLAIM_STEPS[CLAIM_STEPS.indexOf(step) - 1];
}
