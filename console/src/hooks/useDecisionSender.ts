import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showFailure, showSuccess } from '../components/shared/toasts';
import { clearDecisionDraft, type DecisionType } from '../state/decisionDraftStore';

interface DecisionSenderOptions<Decision> {
  id: string;
  referenceNo: string | null;
  sendRequest: (decision: Decision) => Promise<unknown>;
  /** Called only while the item is still open. */
  onDecided: () => void;
}

/** Reports the outcome of a decision, also when the reviewer has opened another item meanwhile. */
export function useDecisionSender<Decision extends { type: DecisionType }>({
  id,
  referenceNo,
  sendRequest,
  onDecided,
}: DecisionSenderOptions<Decision>): (decision: Decision) => void {
  const { t } = useTranslation();
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function handleSuccess({ type }: { type: DecisionType }): void {
    showSuccess(t(`review.decided.${type}`, { referenceNo }));
    clearDecisionDraft(id);
    if (isMountedRef.current) {
      onDecided();
    }
  }

  function handleError(): void {
    // An open item shows the error in its own panel.
    if (!isMountedRef.current) {
      showFailure(t('review.failed', { referenceNo }), t('common.close'));
    }
  }

  return (decision) => void sendRequest(decision).then(() => handleSuccess(decision), handleError);
}
