import type { Claim, TreatmentType } from '../api/types';

type Benefit = Claim['benefits'][number];

/** In order of preference. */
const BENEFIT_KINDS: Record<TreatmentType, Benefit['kind'][]> = {
  outpatient: ['medical_expense', 'accident'],
  inpatient: ['medical_expense', 'accident'],
  surgery: ['medical_expense', 'accident'],
  fracture_or_burn: ['medical_expense', 'accident'],
  cancer: ['cancer', 'medical_expense'],
  disability: ['accident', 'medical_expense'],
};

/** Preselects by treatment, because a policy's first benefit can be its death benefit. */
export function suggestBenefit({ benefits, treatmentType }: Claim): Benefit | undefined {
  const preferredKinds = treatmentType ? BENEFIT_KINDS[treatmentType] : [];
  const [preferredBenefit] = preferredKinds.flatMap((kind) => benefits.filter((benefit) => benefit.kind === kind));
  return preferredBenefit;
}
