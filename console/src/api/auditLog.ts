import { apiClient, readData } from './apiClient';
import { type PagedList, usePagedList } from './pagedList';
import type { AuditEntry, AuditFilters } from './types';

export function useAuditLog(filters: AuditFilters): PagedList<AuditEntry> {
  return usePagedList(['auditLog', filters], (cursor) =>
    readData(apiClient.GET('/staff/audit-log', { params: { query: { ...filters, cursor } } })),
  );
}
