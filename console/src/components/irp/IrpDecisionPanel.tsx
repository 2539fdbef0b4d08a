import { Text } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIrpDecision } from '../../api/irp';
import type { IrpApplication } from '../../api/types';
import { useDecisionSender } from '../../hooks/useDecisionSender';
import { useDecisionType } from '../../hooks/useDecisionType';
import { useFormatters } from '../../hooks/useFormatters';
import { MessageForm } from '../review/MessageForm';
import { UnsentDraft } from '../review/UnsentDraft';
import { ConfirmDialog } from '../shared/ConfirmDialog';
import { ErrorAlert } from '../shared/ErrorAlert';
import { FactList } from '../shared/FactList';
import { ShortcutButton } from '../shared/ShortcutButton';

interface IrpDecisionPanelProps {
  application: IrpApplication;
  onDecided: () => void;
}

export function IrpDecisionPanel({ application, onDecided }: IrpDecisionPanelProps): ReactElement {
  const { t } = useTranslation();
  const { formatKrw } = useFormatters();
  const { id, state, applicationNo } = application;
  const { type, isRestored, selectType } = useDecisionType(id);
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutateAsync, isPending, error } = useIrpDecision(application);
  const sendDecision = useDecisionSender({ id, referenceNo: applicationNo, sendRequest: mutateAsync, onDecided });

  function confirmApproval(): void {
    setIsConfirming(false);
    sendDecision({ type: 'approved' });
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
          subject={`${application.member.name} · ${applicationNo}`}
          isRestored={isRestored}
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
          onClick={() => selectType('rejected')}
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
          onConfirm={confirmApproval}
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
