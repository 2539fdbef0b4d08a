import { SimpleGrid } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuditLog } from '../api/auditLog';
import type { AuditEntry } from '../api/types';
import { AuditTable } from '../components/audit-log/AuditTable';
import { ErrorAlert } from '../components/shared/ErrorAlert';
import { ErrorState } from '../components/shared/ErrorState';
import { FilterSelect } from '../components/shared/FilterSelect';
import { LoadMoreButton } from '../components/shared/LoadMoreButton';
import { NoMatches } from '../components/shared/NoMatches';
import { SearchField } from '../components/shared/SearchField';
import { SkeletonList } from '../components/shared/SkeletonList';
import { TablePage } from '../components/shared/TablePage';
import { useUrlFilters } from '../hooks/useUrlFilters';

const ACTIONS: AuditEntry['action'][] = [
  'claim_in_review',
  'claim_more_info',
  'claim_approved',
  'claim_rejected',
  'claim_document_viewed',
  'irp_approved',
  'irp_rejected',
  'irp_photo_viewed',
  'culture_published',
  'culture_unpublished',
  'transaction_retried',
  'payout_retried',
  'refused_payout_retried',
  'message_retried',
  'deletion_retried',
  'exchange_rates_retried',
  'staff_created',
  'staff_updated',
  'staff_reset',
];

export function AuditLogPage(): ReactElement {
  const { t } = useTranslation();
  const { search, getOption, updateFilters } = useUrlFilters();
  const query = useAuditLog({ action: getOption('action', ACTIONS), search });

  function renderEntries(): ReactElement {
    if (!query.data) {
      return query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <SkeletonList rowCount={10} rowHeight={38} />
      );
    }
    if (query.data.length === 0) {
      return <NoMatches onClearFilters={() => updateFilters({ search: null, action: null })} />;
    }
    return (
      <>
        <AuditTable entries={query.data} />
        <ErrorAlert error={query.error} />
        <LoadMoreButton query={query} />
      </>
    );
  }

  return (
    <TablePage title={t('auditLog.title')} description={t('auditLog.description')}>
      <SimpleGrid cols={{ base: 1, sm: 2 }} spacing={8} maw={680}>
        <SearchField
          label={t('auditLog.search')}
          search={search}
          onSearch={(text) => updateFilters({ search: text })}
        />
        <FilterSelect
          name="action"
          label={t('auditLog.action')}
          anyLabel={t('auditLog.anyAction')}
          options={ACTIONS}
          getOptionLabel={(action) => t(`auditLog.actions.${action}`)}
        />
      </SimpleGrid>
      {renderEntries()}
    </TablePage>
  );
}
