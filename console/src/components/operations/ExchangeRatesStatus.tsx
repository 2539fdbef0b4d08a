import { Group, Paper, Text, Title } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Operations } from '../../api/types';
import { useFormatters } from '../../hooks/useFormatters';
import { getColor } from '../../theme/cssVariables';
import { StatusBadge } from '../shared/StatusBadge';
import { RetryButton } from './RetryButton';

export function ExchangeRatesStatus({ rates }: { rates: Operations['exchangeRates'] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { rateDate, currencyCount, staleCurrencies } = rates;
  const isCurrent = rateDate !== null && staleCurrencies.length === 0;

  function describeRates(): string {
    if (rateDate === null) {
      return t('operations.rates.missing');
    }
    const date = formatDate(rateDate);
    if (staleCurrencies.length === currencyCount) {
      return t('operations.rates.allStale', { date });
    }
    return isCurrent
      ? t('operations.rates.asOf', { date })
      : t('operations.rates.someStale', { date, currencies: staleCurrencies.join(', ') });
  }

  return (
    <Paper component="section" px="md" py="sm" bg={getColor('background')}>
      <Group gap="sm">
        <Title order={2} size="h3" flex="none">
          {t('operations.kinds.exchange_rates.title')}
        </Title>
        <StatusBadge tone={isCurrent ? 'success' : 'warning'}>
          {t(isCurrent ? 'operations.rates.current' : 'operations.rates.stale')}
        </StatusBadge>
        <Text size="sm" c="dimmed" flex="1 1 12rem">
          {describeRates()}
        </Text>
        <RetryButton target={{ kind: 'exchange_rates' }} />
      </Group>
    </Paper>
  );
}
