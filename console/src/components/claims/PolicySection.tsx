import { Group, Text, Title } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Claim } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { FactList } from '../shared/FactList';
import { StatusBadge } from '../shared/StatusBadge';

export function PolicySection({ claim }: { claim: Claim }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatKrw, selectTranslation } = useFormatters();
  const { contractNo, status, terms } = claim.policy;
  const startDate = formatDate(terms.startDate);
  const endDate = terms.coverageEndDate ?? terms.maturityDate;

  return (
    <div>
      <Group justify="space-between" wrap="nowrap">
        <Title order={3}>{selectTranslation(claim.productName, claim.productNameEn)}</Title>
        <StatusBadge tone={status === 'active' ? 'success' : 'warning'}>
          {t(`claims.policy.statuses.${status}`)}
        </StatusBadge>
      </Group>
      <Text size="xs" c="dimmed">
        {contractNo}
      </Text>
      <Text size="xs" c="dimmed">
        {endDate
          ? t('claims.policy.period', { startDate, endDate: formatDate(endDate) })
          : t('claims.policy.openPeriod', { startDate })}
      </Text>
      <FactList
        facts={claim.benefits.map(({ name, nameEn, remainingKrw, coverageKrw }) => ({
          label: selectTranslation(name, nameEn),
          value: (
            <>
              {t('claims.policy.remaining', { amount: formatKrw(remainingKrw) })}
              <Text fz={12} c="dimmed">
                {t('claims.policy.coverage', { amount: formatKrw(coverageKrw) })}
              </Text>
            </>
          ),
        }))}
      />
    </div>
  );
}
