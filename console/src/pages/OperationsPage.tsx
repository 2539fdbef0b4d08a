import { Button, Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmarkDoneOutline, IoRefreshOutline } from 'react-icons/io5';
import { useOperations } from '../api/operations';
import { ExchangeRatesStatus } from '../components/operations/ExchangeRatesStatus';
import { StuckWorkSection } from '../components/operations/StuckWorkSection';
import { SummaryTiles } from '../components/operations/SummaryTiles';
import { EmptyState } from '../components/shared/EmptyState';
import { ErrorAlert } from '../components/shared/ErrorAlert';
import { ErrorState } from '../components/shared/ErrorState';
import { SkeletonList } from '../components/shared/SkeletonList';
import { TablePage } from '../components/shared/TablePage';
import { useFormatters } from '../hooks/useFormatters';

export function OperationsPage(): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { data: operations, error, isFetching, refetch } = useOperations();

  function renderOperations(): ReactElement {
    if (!operations) {
      return error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList rowCount={4} rowHeight={76} />;
    }
    const stuckGroups = operations.groups.filter(({ totalCount }) => totalCount > 0);
    return (
      <>
        <ErrorAlert error={error} />
        <SummaryTiles groups={operations.groups} />
        <ExchangeRatesStatus rates={operations.exchangeRates} />
        {stuckGroups.map((group) => (
          <StuckWorkSection key={group.kind} group={group} />
        ))}
        {stuckGroups.length === 0 && (
          <EmptyState
            icon={IoCheckmarkDoneOutline}
            tone="success"
            title={t('operations.empty.title')}
            message={t('operations.empty.message')}
          />
        )}
      </>
    );
  }

  return (
    <TablePage
      title={t('operations.title')}
      description={t('operations.description')}
      action={
        operations && (
          <Group gap="sm">
            <Text size="sm" c="dimmed">
              {t('operations.checkedAt', { time: formatDateTime(operations.checkedAt) })}
            </Text>
            <Button
              variant="light"
              leftSection={<IoRefreshOutline size={18} aria-hidden />}
              loading={isFetching}
              onClick={() => void refetch()}
            >
              {t('operations.refresh')}
            </Button>
          </Group>
        )
      }
    >
      {renderOperations()}
    </TablePage>
  );
}
