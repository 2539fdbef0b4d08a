import type { Claim } from '../api/types';
import { useDecisionDraft } from '../state/decisionDraftStore';

/** The benefit that an approval would pay from: the reviewer's choice, or else the suggested one. */
export function useSelectedBenefit(claim: Claim): Claim['benefits'][number] | undefined {
  const [draft] = useDecisionDraft(claim.id);
  const benefitName = draft.benefitName || claim.suggestedBenefitName;
  return claim.benefits.find(({ name }) => name === benefitName);
}
