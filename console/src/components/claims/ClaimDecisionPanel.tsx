import { Alert, Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClaimAction } from '../../api/claims';
import type { Claim, ClaimDecision } from '../../api/types';
import { useDecisionSender } from '../../hooks/useDecisionSender';
import { useDecisionType } from '../../hooks/useDecisionType';
import { useFormatters } from '../../hooks/useFormatters';
import { useCurrentAccount } from '../../state/AccountContext';
import { MessageForm } from '../review/MessageForm';
import { UnsentDraft } from '../review/UnsentDraft';
import { ErrorAlert } from '../shared/ErrorAlert';
import { FactList } from '../shared/FactList';
import { ShortcutButton } from '../shared/ShortcutButton';
import { ApprovalForm } from './ApprovalForm';

interface ClaimDecisionPanelProps {
  claim: Claim;
  onDecided: () => void;
}

export function ClaimDecisionPanel({ claim, onDecided }: ClaimDecisionPanelProps): ReactElement {
  const { t } = useTranslation();
  const { formatAccount, formatKrw } = useFormatters();
  const account = useCurrentAccount();
  const { type, isRestored, selectType } = useDecisionType(claim.id);
  const { mutate: sendAction, mutateAsync, isPending, error } = useClaimAction(claim);
  const { id, state, claimNo, approvedAmountKrw, payoutAccount } = claim;
  const sendDecision = useDecisionSender<ClaimDecision>({
    id,
    referenceNo: claimNo,
    sendRequest: mutateAsync,
    onDecided,
  });

  function renderControls(): ReactElement {
    if (state === 'submitted') {
      return (
        <ShortcutButton shortcut="startReview" loading={isPending} onClick={() => sendAction({ type: 'in_review' })}>
          {t('review.startReview')}
        </ShortcutButton>
      );
    }
    if (state !== 'in_review') {
      return (
        <div>
          <Text size="sm" c="dimmed">
            {t(`claims.outcomes.${state}`)}
          </Text>
          {approvedAmountKrw && (
            <FactList
              facts={[
                { label: t('claims.approvedAmount'), value: formatKrw(approvedAmountKrw) },
                { label: t('claims.payoutAccount'), value: payoutAccount && formatAccount(payoutAccount) },
              ]}
            />
          )}
        </div>
      );
    }
    if (type !== 'approved') {
      return (
        <MessageForm
          id={id}
          type={type}
          subject={`${claim.member.name} · ${claimNo}`}
          isRestored={isRestored}
          isPending={isPending}
          onSubmit={(message) => sendDecision({ type, message })}
        />
      );
    }
    return (
      <>
        <ApprovalForm claim={claim} isPending={isPending} onSubmit={sendDecision} />
        <Group gap={8} grow preventGrowOverflow={false}>
          <ShortcutButton
            shortcut="requestInformation"
            variant="light"
            disabled={isPending}
            onClick={() => selectType('more_info')}
          >
            {t('review.requestInformation')}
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
        </Group>
      </>
    );
  }

  return (
    <>
      <ErrorAlert error={error} />
      {state === 'in_review' && claim.reviewerId !== account.id && (
        <Alert color="warning">{t('claims.warnings.otherReviewer', { name: claim.reviewerName })}</Alert>
      )}
      {state !== 'in_review' && !isPending && <UnsentDraft id={id} />}
      {renderControls()}
    </>
  );
}
