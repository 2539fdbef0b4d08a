import type { ObjectLiteral, SelectQueryBuilder } from 'typeorm';
import { addBusinessDays } from '../common/business-days.js';
import { getToday } from '../common/dates.js';
import { DomainError } from '../common/errors/domain-error.js';
import type { QueueSummaryDto } from './dto/review.dto.js';

/** The statutory time to pay a claim after its documents arrive. IRP applications get the same. */
const REVIEW_BUSINESS_DAY_COUNT = 3;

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

/** `openItems` selects the rows that wait for a reviewer; its entity has a `dueDate`. */
export async function summarizeQueue(openItems: SelectQueryBuilder<ObjectLiteral>): Promise<QueueSummaryDto> {
  const dueDate = `${openItems.alias}.dueDate`;
  const today = getToday();
  const [openCount, dueTodayCount, overdueCount] = await Promise.all([
    openItems.clone().getCount(),
    openItems.clone().andWhere(`${dueDate} = :today`, { today }).getCount(),
    openItems.clone().andWhere(`${dueDate} < :today`, { today }).getCount(),
  ]);
  return { openCount, dueTodayCount, overdueCount };
}
