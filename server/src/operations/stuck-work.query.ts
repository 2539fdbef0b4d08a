import { SEND_SMS_JOB } from '../notifications/notifications.service.js';

export const STUCK_WORK_KINDS = ['transaction', 'payout', 'refused_payout', 'message', 'deletion'] as const;
export type StuckWorkKind = (typeof STUCK_WORK_KINDS)[number];

/** Work normally ends in seconds, and is tried again each minute. */
export const STUCK_AFTER_SECONDS = 300;

export interface StuckWorkRow {
  kind: StuckWorkKind;
  /** Of the transaction, the notification or the deletion request; of the claim for a refused payout. */
  id: string;
  userId: string;
  claimNo: string | null;
  attemptCount: number | null;
  since: Date;
}

/** Selects every {@link StuckWorkRow}. `$1` is the instant before which unfinished work counts as stuck. */
export const STUCK_WORK_SQL = `
  SELECT 'transaction' AS kind, id, user_id AS "userId", NULL AS "claimNo", NULL::integer AS "attemptCount", at AS since
  FROM transactions
  WHERE state = 'pending' AND kind <> 'payout' AND at < $1

  UNION ALL
  SELECT 'payout', payout.id, payout.user_id, claim.claim_no, NULL, payout.at
  FROM transactions payout JOIN claims claim ON claim.id = payout.claim_id
  WHERE payout.state = 'pending' AND payout.kind = 'payout' AND payout.at < $1

  UNION ALL
  SELECT 'refused_payout', id, user_id, claim_no, NULL,
    (SELECT max(at) FROM transactions WHERE contract_id = claim.contract_id AND claim_id = claim.id)
  FROM claims claim
  WHERE is_payout_refused

  UNION ALL
  -- The key of a message's job is <job name>:<user id>:<notification id>.
  SELECT 'message', split_part(key, ':', 3)::uuid, split_part(key, ':', 2)::uuid, NULL, attempts, created_at
  FROM graphile_worker.jobs
  WHERE task_identifier = '${SEND_SMS_JOB.name}' AND key IS NOT NULL AND attempts > 0 AND last_error IS NOT NULL

  UNION ALL
  -- A waiting closure is not overdue while its checks succeed.
  SELECT 'deletion', id, user_id, NULL, NULL, coalesce(checked_at, requested_at)
  FROM deletion_requests
  WHERE state = 'received' AND coalesce(checked_at, requested_at) < $1`;
