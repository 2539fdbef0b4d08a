import Big from 'big.js';
import { addToDate } from '../common/dates.js';
import type { HistoryPoint, HistoryRange, NetWorthHistory } from './dto/net-worth.dto.js';

const MAX_POINT_COUNT = 60;
const MONTH_COUNTS: Record<HistoryRange, number | null> = { month: 1, quarter: 3, year: 12, all: null };

/** Null for the range without a start. */
export function getRangeStartDate(range: HistoryRange, today: string): string | null {
  const monthCount = MONTH_COUNTS[range];
  return monthCount === null ? null : addToDate(today, { months: -monthCount });
}

/** `snapshots` are those of the range before the date of `livePoint`, oldest first. */
export function buildHistory(range: HistoryRange, snapshots: HistoryPoint[], livePoint: HistoryPoint): NetWorthHistory {
  const [firstSnapshot] = snapshots;
  if (!firstSnapshot) {
    return { points: [], change: null };
  }
  return {
    points: samplePoints([...snapshots, livePoint]),
    change: {
      amountKrw: new Big(livePoint.netWorthKrw).minus(firstSnapshot.netWorthKrw).toFixed(),
      startDate: firstSnapshot.date,
      coversRange: firstSnapshot.date === getRangeStartDate(range, livePoint.date),
    },
  };
}

/** Keeps evenly spaced points, including the first and the last. */
function samplePoints(points: HistoryPoint[]): HistoryPoint[] {
  const stride = Math.ceil((points.length - 1) / (MAX_POINT_COUNT - 1));
  return points.filter((_, index) => index % stride === 0 || index === points.length - 1);
}
