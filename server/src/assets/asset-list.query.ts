import type { PreparedQuery } from '../database/prepared-query.js';
import type { UnvaluedAsset } from './valuation.js';

export interface AssetListRow {
  userId: string;
  assets: UnvaluedAsset[];
}

export type AssetScope = 'all' | 'linked';

/** One row per member in `$1`; `$2` is an `AssetScope`. Amounts are cast to text, because JSON numbers are doubles. */
export const ASSET_LIST_QUERY: PreparedQuery = {
  name: 'asset_list',
  text: `
    SELECT member.id AS "userId", (
      SELECT coalesce(json_agg(asset), '[]')
      FROM (
        SELECT id, category, name, currency, policy,
               connection_id AS "connectionId",
               name_en AS "nameEn",
               amount::text,
               due_date AS "dueDate",
               to_char(updated_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "updatedAt"
        FROM assets
        WHERE user_id = member.id AND (connection_id IS NOT NULL OR $2 = 'all')
      ) asset
    ) AS assets
    FROM unnest($1::uuid[]) member (id)`,
};
