import { create } from 'zustand';

export type MessageDecisionType = 'more_info' | 'rejected';

interface DecisionDraft {
  type: 'approved' | MessageDecisionType;
  benefitName: string | null;
  amountText: string;
  message: string;
}

const EMPTY_DRAFT: DecisionDraft = { type: 'approved', benefitName: null, amountText: '', message: '' };

/** Keyed by claim or application id. Kept in memory only, because a message can hold medical detail. */
const useDraftStore = create<Record<string, DecisionDraft>>(() => ({}));

/** What a reviewer has typed. It outlives a conflict, an expired session and a visit to another claim. */
export function useDecisionDraft(id: string): [DecisionDraft, (changes: Partial<DecisionDraft>) => void] {
  const draft = useDraftStore((drafts) => drafts[id] ?? EMPTY_DRAFT);
  return [draft, (changes) => useDraftStore.setState({ [id]: { ...draft, ...changes } })];
}

export function clearDecisionDraft(id: string): void {
  useDraftStore.setState({ [id]: EMPTY_DRAFT });
}
