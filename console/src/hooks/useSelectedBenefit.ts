import type { Claim } from '../api/types';
import { suggestBenefit } from '../lib/suggestBenefit';
import { useDecisionDraft } from '../state/decisionDraftStore';

/** The benefit that an approval would pay from: the reviewer's choice, or else the suggested one. */
export function useSelectedBenefit(claim: Claim): Claim['benefits'][number] | undefined {
  const [draft] = useDecisionDraft(claim.id);
  return claim.benefits.find(({ name }) => name === draft.benefitName) ?? suggestBenefit(claim);
}
