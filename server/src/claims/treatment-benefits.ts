import type { Benefit } from '../gateways/core-system/core-contract.schema.js';
import type { TreatmentType } from './treatment-types.js';

type BenefitKind = Benefit['kind'];

/**
 * The kinds of benefit that pay for each treatment, in order of preference. A conditional kind depends on what only a
 * reviewer can tell: an accident benefit pays for an injury but not an illness, and the terms of `other` are unknown.
 */
const BENEFIT_KINDS: Record<TreatmentType, { covering: BenefitKind[]; conditional: BenefitKind[] }> = {
  outpatient: { covering: ['medical_expense'], conditional: ['accident', 'other'] },
  inpatient: { covering: ['medical_expense'], conditional: ['accident', 'other'] },
  surgery: { covering: ['medical_expense'], conditional: ['accident', 'cancer', 'other'] },
  fracture_or_burn: { covering: ['medical_expense', 'accident'], conditional: ['other'] },
  cancer: { covering: ['cancer', 'medical_expense'], conditional: ['other'] },
  disability: { covering: ['accident'], conditional: ['other'] },
};

export function coversTreatment(benefits: Pick<Benefit, 'kind'>[], treatmentType: TreatmentType): boolean {
  return benefits.some(({ kind }) => BENEFIT_KINDS[treatmentType].covering.includes(kind));
}

/** The benefits that pay or may pay for the treatment, in order of preference. */
export function listTreatmentBenefits(benefits: Benefit[], treatmentType: TreatmentType): Benefit[] {
  const { covering, conditional } = BENEFIT_KINDS[treatmentType];
  return [...covering, ...conditional].flatMap((kind) => benefits.filter((benefit) => benefit.kind === kind));
}
