import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AssetOverview } from '../../api/types';
import { groupDigits } from '../../lib/money';
import { AppText } from '../shared/AppText';
import { DisplayAmount } from '../shared/DisplayAmount';

export function NetWorthAmount({ overview }: { overview: AssetOverview }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <DisplayAmount groupedDigits={groupDigits(overview.netWorthKrw)} />
      {!overview.areContractsIncluded && (
        <AppText variant="caption" color="warning">
          {t('assets.contractsMissing.caption')}
        </AppText>
      )}
    </>
  );
}
