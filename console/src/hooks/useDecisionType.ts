import { useState } from 'react';
import { type DecisionType, useDecisionDraft } from '../state/decisionDraftStore';

interface DecisionTypeState {
  type: DecisionType;
  /** The type comes from an earlier visit to the item, not from the reviewer's last action. */
  isRestored: boolean;
  selectType: (type: DecisionType) => void;
}

export function useDecisionType(id: string): DecisionTypeState {
  const [draft, updateDraft] = useDecisionDraft(id);
  const [isRestored, setIsRestored] = useState(true);
  return {
    type: draft.type,
    isRestored,
    selectType(type) {
      setIsRestored(false);
      updateDraft({ type });
    },
  };
}
