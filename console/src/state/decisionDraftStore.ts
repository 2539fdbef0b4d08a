import { create } from 'zustand';

export type MessageDecisionType = 'more_info' | 'rejected';
export type DecisionType = 'approved' | MessageDecisionType;

interface DecisionDraft {
  type: DecisionType;
  benefitName: string | null;
  amountText: string;
  messages: Record<MessageDecisionType, string>;
}

const EMPTY_DRAFT: DecisionDraft = {
  type: 'approved',
  benefitName: null,
  amountText: '',
  messages: { more_info: '', rejected: '' },
};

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

export function clearAllDecisionDrafts(): void {
  useDraftStore.setState({}, true);
}

export function hasUnsentMessage(): boolean {
  return Object.values(useDraftStore.getState()).some(({ messages }) => Object.values(messages).some(Boolean));
}
