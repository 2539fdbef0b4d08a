import type { Claim } from '../claims/claim.entity.js';
import type { ConnectionListDto } from '../connections/dto/connection.dto.js';
import type { PaymentForecast } from '../schedule/schedule.service.js';
import type { Transaction } from '../transactions/transaction.entity.js';
import type { ActionItem } from './dto/action-item.dto.js';

const MAX_ITEM_COUNT = 3;

const KINDS_BY_URGENCY: ActionItem['kind'][] = [
  'claim_documents',
  'claim_payout',
  'overdue_premium',
  'pending_transaction',
  'shortfall',
  'consent_ending',
  'consent_ended',
  'connection_failed',
  'claim_draft',
  'irp_draft',
];

type Connection = ConnectionListDto['items'][number];

/** Items of one kind keep their order. */
export function selectMostUrgent(items: ActionItem[]): ActionItem[] {
  return KINDS_BY_URGENCY.flatMap((kind) => items.filter((item) => item.kind === kind)).slice(0, MAX_ITEM_COUNT);
}

export function createClaimItem({ id, state, contract }: Claim): ActionItem {
  const subject = { id, name: contract.productName, nameEn: contract.productNameEn };
  if (state === 'draft') {
    return { ...subject, kind: 'claim_draft' };
  }
  return { ...subject, kind: state === 'more_info' ? 'claim_documents' : 'claim_payout' };
}

/** A policy gets one item, for its oldest premium, and none while a payment to it is pending. */
export function listPaymentItems(
  { payments, shortfall }: PaymentForecast,
  pendingTransactions: Transaction[],
): ActionItem[] {
  const items: ActionItem[] = pendingTransactions.map(({ id, amountKrw }) => ({
    kind: 'pending_transaction',
    id,
    amountKrw,
  }));
  const listedContractIds = new Set(pendingTransactions.map(({ contractId }) => contractId));
  for (const { isOverdue, contractType, contractId, title, titleEn, date, amountKrw } of payments) {
    if (isOverdue && contractType === 'insurance' && contractId && amountKrw && !listedContractIds.has(contractId)) {
      listedContractIds.add(contractId);
      items.push({ kind: 'overdue_premium', id: contractId, name: title, nameEn: titleEn ?? title, date, amountKrw });
    }
  }
  return shortfall ? [...items, { ...shortfall, kind: 'shortfall' }] : items;
}

/** One consent covers many institutions, so each kind is one item for all of them. */
export function listConnectionItems(connections: Connection[]): ActionItem[] {
  const sortedConnections = connections.toSorted((left, right) => left.consentUntil.localeCompare(right.consentUntil));
  const groups = [
    ['consent_ending', sortedConnections.filter(({ isRenewable, state }) => isRenewable && state !== 'expired')],
    ['consent_ended', sortedConnections.filter(({ state }) => state === 'expired')],
    ['connection_failed', sortedConnections.filter(({ state, isSyncing }) => state === 'error' && !isSyncing)],
  ] as const;

  return groups.flatMap(([kind, group]) => {
    const [first] = group;
    if (!first) {
      return [];
    }
    return {
      kind,
      id: first.id,
      name: first.institutionName,
      nameEn: first.institutionNameEn,
      date: first.consentUntil,
      institutionCodes: group.map(({ institutionCode }) => institutionCode),
    };
  });
}
