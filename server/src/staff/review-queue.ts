import type { ObjectLiteral, SelectQueryBuilder } from 'typeorm';
import { addBusinessDays } from '../common/business-days.js';
import { getToday } from '../common/dates.js';
import { DomainError } from '../common/errors/domain-error.js';
import type { QueueSummaryDto } from './dto/review.dto.js';

/** The statutory time to pay a claim after its documents arrive. IRP applications get the same. */
const REVIEW_BUSINESS_DAY_COUNT = 3;

/** Counting stops here, so a long queue costs no more than a short one. */
const MAX_QUEUE_COUNT = 1000;

export function calculateDueDate(): Promise<string> {
  return addBusinessDays(getToday(), REVIEW_BUSINESS_DAY_COUNT);
}

export function assertVersion(currentVersion: number, expectedVersion: number): void {
  if (currentVersion !== expectedVersion) {
    throw new DomainError(
      'VERSION_CONFLICT',
      `version ${expectedVersion} is not the current version ${currentVersion}`,
    );
  }
}

export async function countQueue(items: SelectQueryBuilder<ObjectLiteral>): Promise<number> {
  const countedItems = items.clone().select('1').limit(MAX_QUEUE_COUNT);
  const row = await items.connection
    .createQueryBuilder()
    .select('count(*)::int', 'itemCount')
    .from(`(${countedItems.getQuery()})`, 'item')
    .setParameters(countedItems.getParameters())
    .getRawOne<{ itemCount: number }>();
  return row?.itemCount ?? 0;
}

/** `openItems` selects the rows that wait for a reviewer; its entity has a `dueDate`. */
export async function summarizeQueue(openItems: SelectQueryBuilder<ObjectLiteral>): Promise<QueueSummaryDto> {
  const dueDate = `${openItems.alias}.dueDate`;
  const today = getToday();
  const [openCount, dueTodayCount, overdueCount] = await Promise.all([
    countQueue(openItems),
    countQueue(openItems.clone().andWhere(`${dueDate} = :today`, { today })),
    countQueue(openItems.clone().andWhere(`${dueDate} < :today`, { today })),
  ]);
  return { openCount, dueTodayCount, overdueCount };
}
