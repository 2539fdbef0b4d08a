import { Text } from '@mantine/core';
import { formatKoreanUnits } from '@ondam/app/src/lib/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Claim } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { useLanguage } from '../../hooks/useLanguage';
import { getColor } from '../../theme/cssVariables';
import { ConfirmDialog } from '../shared/ConfirmDialog';
import { FactList } from '../shared/FactList';
import { ClaimWarnings } from './ClaimWarnings';

interface ApprovalDialogProps {
  claim: Claim;
  benefitLabel: string;
  amountKrw: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function ApprovalDialog({
  claim,
  benefitLabel,
  amountKrw,
  onConfirm,
  onClose,
}: ApprovalDialogProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatAccount, formatKrw } = useFormatters();
  return (
    <ConfirmDialog
      title={t('claims.approval.title')}
      confirmLabel={t('claims.approval.confirm')}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <div>
        <Text fz={34} lh={1.2} fw={600} c={getColor('amount')}>
          {formatKrw(amountKrw)}
        </Text>
        {language === 'ko' && <Text c="dimmed">{formatKoreanUnits(amountKrw)}</Text>}
      </div>
      <FactList
        facts={[
          { label: t('review.member'), value: claim.member.name },
          { label: t('claims.benefit'), value: benefitLabel },
          { label: t('claims.payoutAccount'), value: claim.payoutAccount && formatAccount(claim.payoutAccount) },
        ]}
      />
      <ClaimWarnings claim={claim} />
      <Text size="sm" c="dimmed">
        {t('claims.approval.message')}
      </Text>
    </ConfirmDialog>
  );
}
