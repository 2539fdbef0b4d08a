import { Button, Group, Text, Textarea } from '@mantine/core';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShortcut } from '../../hooks/useShortcut';
import { type MessageDecisionType, useDecisionDraft } from '../../state/decisionDraftStore';
import { ConfirmDialog } from '../shared/ConfirmDialog';
import { Quote } from '../shared/Quote';
import { DecisionForm } from './DecisionForm';

const MAX_MESSAGE_LENGTH = 1000;

interface MessageFormProps {
  id: string;
  type: MessageDecisionType;
  /** Names the item in the confirmation of a rejection. */
  subject: string;
  isRestored: boolean;
  isPending: boolean;
  onSubmit: (message: string) => void;
}

export function MessageForm({ id, type, subject, isRestored, isPending, onSubmit }: MessageFormProps): ReactElement {
  const { t } = useTranslation();
  const [draft, updateDraft] = useDecisionDraft(id);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const messageRef = useRef<HTMLTextAreaElement>(null);
  const message = draft.messages[type].normalize('NFC').trim();
  const characterCount = [...message].length;

  const returnToApproval = (): void => updateDraft({ type: 'approved' });
  useShortcut('approve', returnToApproval);
  useShortcut(type === 'rejected' ? 'reject' : 'requestInformation', () => messageRef.current?.focus());

  function findError(): string | null {
    if (characterCount === 0) {
      return t(`review.message.${type}.required`);
    }
    return characterCount > MAX_MESSAGE_LENGTH ? t('review.message.tooLong', { maxLength: MAX_MESSAGE_LENGTH }) : null;
  }

  function submitMessage(): void {
    setHasSubmitted(true);
    if (findError()) {
      messageRef.current?.focus();
    } else if (type === 'rejected') {
      setIsConfirming(true);
    } else {
      onSubmit(message);
    }
  }

  function confirmRejection(): void {
    setIsConfirming(false);
    onSubmit(message);
  }

  return (
    <>
      <DecisionForm isPending={isPending} onSubmit={submitMessage}>
        <Textarea
          ref={messageRef}
          // A restored draft takes no focus, so it does not capture J and K on the way through the queue.
          autoFocus={!isRestored}
          rows={4}
          label={t(`review.message.${type}.label`)}
          placeholder={t(`review.message.${type}.placeholder`)}
          value={draft.messages[type]}
          error={hasSubmitted && findError()}
          onChange={(event) => updateDraft({ messages: { ...draft.messages, [type]: event.currentTarget.value } })}
        />
        <Group justify="space-between" c="dimmed">
          <Text fz={12} visibleFrom="sm">
            {t('review.message.submitHint')}
          </Text>
          <Text fz={12}>{t('review.message.length', { characterCount, maxLength: MAX_MESSAGE_LENGTH })}</Text>
        </Group>
        <Group gap={8}>
          <Button variant="light" color="neutral" onClick={returnToApproval}>
            {t('common.back')}
          </Button>
          <Button
            type="submit"
            flex={1}
            color={type === 'rejected' ? 'error' : 'primary'}
            loading={isPending}
            aria-keyshortcuts="Control+Enter"
          >
            {t(`review.message.${type}.submit`)}
          </Button>
        </Group>
      </DecisionForm>
      {isConfirming && (
        <ConfirmDialog
          title={t('review.rejection.title')}
          confirmLabel={t('review.rejection.confirm')}
          tone="error"
          onConfirm={confirmRejection}
          onClose={() => setIsConfirming(false)}
        >
          <Text fw={600}>{subject}</Text>
          <Quote text={message} />
          <Text size="sm" c="dimmed">
            {t('review.message.rejected.placeholder')}
          </Text>
        </ConfirmDialog>
      )}
    </>
  );
}
