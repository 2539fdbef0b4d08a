import type { AssetOverview, Connection, Institution } from '../api/types';

export type ValuedConnection = AssetOverview['connections'][number];

export type ConnectionStatus = 'expired' | 'syncing' | 'failed' | 'ending' | 'current';

export function getConnectionStatus({ state, isSyncing, isRenewable }: Connection): ConnectionStatus {
  if (state === 'expired') {
    return 'expired';
  }
  if (isSyncing) {
    return 'syncing';
  }
  if (state === 'error') {
    return 'failed';
  }
  return isRenewable ? 'ending' : 'current';
}

/** Those that need the member come first. A running sync changes no position. */
export function sortByUrgency(connections: ValuedConnection[]): ValuedConnection[] {
  const needsAction = ({ state, isRenewable }: Connection): boolean => state === 'error' || isRenewable;
  return [...connections.filter(needsAction), ...connections.filter((connection) => !needsAction(connection))];
}

const INDUSTRIES = ['bank', 'card', 'invest', 'insu'] as const;

/** The industries that have an institution, in the order of the tabs. */
export function listIndustries(institutions: Institution[]): Institution['industry'][] {
  return INDUSTRIES.filter((industry) => institutions.some((institution) => institution.industry === industry));
}

export function searchInstitutions(institutions: Institution[], searchText: string): Institution[] {
  const term = normalizeName(searchText);
  return institutions.filter(({ name, nameEn }) => [name, nameEn].some((text) => normalizeName(text).includes(term)));
}

/** NFKD splits Hangul into letters, so a syllable that is still being typed matches too. */
function normalizeName(name: string): string {
  return name.normalize('NFKD').toLowerCase().replace(/\s/g, '');
}
