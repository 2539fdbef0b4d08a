import type { PreparedQuery } from '../database/prepared-query.js';
import type { HistoryPoint } from './dto/net-worth.dto.js';

export interface SnapshotListRow {
  userId: string;
  points: HistoryPoint[];
}

/** One row per member in `$1`, with the snapshots from the date `$2`, oldest first. A null date selects all. */
export const SNAPSHOT_LIST_QUERY: PreparedQuery = {
  name: 'snapshot_list',
  text: `
    SELECT member.id AS "userId", (
      SELECT coalesce(json_agg(point ORDER BY date), '[]')
      FROM (
        SELECT date, net_worth_krw::text AS "netWorthKrw"
        FROM net_worth_snapshots
        WHERE user_id = member.id AND date >= coalesce($2::date, '-infinity')
      ) point
    ) AS points
    FROM unnest($1::uuid[]) member (id)`,
};
