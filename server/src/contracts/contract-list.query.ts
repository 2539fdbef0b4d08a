import type { PreparedQuery } from '../database/prepared-query.js';
import type { ContractListDto } from './dto/contract.dto.js';

export interface ContractListRow {
  userId: string;
  syncedAt: Date;
  contracts: Omit<ContractListDto['items'][number], 'availableKinds'>[];
}

/** One row per member in `$1` who has synced. Amounts are cast to text, because JSON numbers are doubles. */
export const CONTRACT_LIST_QUERY: PreparedQuery = {
  name: 'contract_list',
  text: `
    SELECT user_id AS "userId", synced_at AS "syncedAt", (
      SELECT coalesce(json_agg(contract ORDER BY status, "contractNo"), '[]')
      FROM (
        SELECT id, type, status,
               contract_no AS "contractNo",
               product_name AS "productName",
               product_name_en AS "productNameEn",
               principal_krw::text AS "principalKrw",
               balance_krw::text AS "balanceKrw",
               coverage_krw::text AS "coverageKrw",
               next_due_date AS "nextDueDate",
               next_due_amount::text AS "nextDueAmount",
               is_retained AS "isRetained"
        FROM contracts
        WHERE user_id = contract_sync_states.user_id
      ) contract
    ) AS contracts
    FROM contract_sync_states
    WHERE user_id = ANY($1)`,
};
