import { Text } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIrpDecision } from '../../api/irp';
import type { IrpApplication, IrpDecision } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { useDecisionDraft } from '../../state/decisionDraftStore';
import { MessageForm } from '../review/MessageForm';
import { UnsentDraft } from '../review/UnsentDraft';
import { ConfirmDialog } from '../shared/ConfirmDialog';
import { ErrorAlert } from '../shared/ErrorAlert';
import { FactList } from '../shared/FactList';
import { ShortcutButton } from '../shared/ShortcutButton';

interface IrpDecisionPanelProps {
  application: IrpApplication;
  onDecided: (confirmation: string) => void;
}

export function IrpDecisionPanel({ application, onDecided }: IrpDecisionPanelProps): ReactElement {
  const { t } = useTranslation();
  const { formatKrw } = useFormatters();
  const { id, state, applicationNo } = application;
  const [{ type }, updateDraft] = useDecisionDraft(id);
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending, error } = useIrpDecision(application);

  function sendDecision(decision: IrpDecision): void {
    setIsConfirming(false);
    mutate(decision, {
      onSuccess: () => onDecided(t(`review.decided.${decision.type}`, { referenceNo: applicationNo })),
    });
  }

  function renderControls(): ReactElement {
    if (state !== 'submitted') {
      return (
        <>
          {!isPending && <UnsentDraft id={id} />}
          <Text size="sm" c="dimmed">
            {t(application.contractId ? 'irp.contractOpened' : `irp.outcomes.${state}`)}
          </Text>
        </>
      );
    }
    if (type === 'rejected') {
      return (
        <MessageForm
          id={id}
          type={type}
          isPending={isPending}
          onSubmit={(message) => sendDecision({ type, message })}
        />
      );
    }
    return (
      <>
        <Text size="sm" c="dimmed">
          {t('irp.instruction')}
        </Text>
        <ShortcutButton shortcut="approve" loading={isPending} onClick={() => setIsConfirming(true)}>
          {t('review.approve')}
        </ShortcutButton>
        <ShortcutButton
          shortcut="reject"
          variant="light"
          color="error"
          disabled={isPending}
          onClick={() => updateDraft({ type: 'rejected' })}
        >
          {t('review.reject')}
        </ShortcutButton>
      </>
    );
  }

  return (
    <>
      <ErrorAlert error={error} />
      {renderControls()}
      {isConfirming && (
        <ConfirmDialog
          title={t('irp.approval.title')}
          confirmLabel={t('irp.approval.confirm')}
          onConfirm={() => sendDecision({ type: 'approved' })}
          onClose={() => setIsConfirming(false)}
        >
          <FactList
            facts={[
              { label: t('review.member'), value: application.member.name },
              { label: t('irp.monthlyAmount'), value: formatKrw(application.monthlyKrw) },
            ]}
          />
          <Text size="sm" c="dimmed">
            {t('irp.approval.message')}
          </Text>
        </ConfirmDialog>
      )}
    </>
  );
}
