import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDecisionDraft } from '../../state/decisionDraftStore';
import { Quote } from '../shared/Quote';
import { DetailSection } from './DetailSection';

/** Shows what the reviewer typed for an item that cannot be decided in its current state. */
export function UnsentDraft({ id }: { id: string }): ReactElement | null {
  const { t } = useTranslation();
  const [{ amountText, messages }] = useDecisionDraft(id);
  const texts = [amountText, ...Object.values(messages)].filter(Boolean);
  if (texts.length === 0) {
    return null;
  }
  return (
    <DetailSection title={t('review.unsentDraft')}>
      {texts.map((text, index) => (
        <Quote key={index} text={text} />
      ))}
    </DetailSection>
  );
}
