import { SECONDS_PER_DAY } from '../common/dates.js';
import { STAFF_SESSION_MAX_AGE_SECONDS } from '../staff/staff-sessions.service.js';

export interface PurgeRule {
  table: string;
  /** SQL in which `$1` is the instant `retentionSeconds` ago. */
  condition: string;
  retentionSeconds: number;
}

/** Covers a request that is in flight at the expiry, and an approval that its provider reports late. */
const GRACE_SECONDS = 900;

/** None of these tables holds a record that the law requires Ondam to keep. */
export const PURGE_RULES: PurgeRule[] = [
  { table: 'challenges', condition: 'expires_at < $1', retentionSeconds: 0 },
  { table: 'rate_limit_counters', condition: 'window_ends_at < $1', retentionSeconds: GRACE_SECONDS },
  // Cascades to account_verifications and certificate_transfers.
  { table: 'verification_codes', condition: 'expires_at < $1', retentionSeconds: GRACE_SECONDS },
  { table: 'phone_verifications', condition: 'expires_at < $1', retentionSeconds: GRACE_SECONDS },
  { table: 'approval_requests', condition: 'expires_at < $1', retentionSeconds: GRACE_SECONDS },
  {
    table: 'security_device_registrations',
    condition: 'authorized_until < $1 OR (authorized_until IS NULL AND id NOT IN (SELECT id FROM verification_codes))',
    retentionSeconds: GRACE_SECONDS,
  },
  // Cascades to refresh_tokens. A live session keeps its used tokens, because their reuse must revoke it.
  { table: 'sessions', condition: 'expires_at < $1', retentionSeconds: GRACE_SECONDS },
  { table: 'staff_sessions', condition: 'created_at < $1', retentionSeconds: STAFF_SESSION_MAX_AGE_SECONDS },
  // A phone learns from this row to erase its credentials, and may stay unused for months.
  { table: 'closed_account_tokens', condition: 'closed_at < $1', retentionSeconds: 365 * SECONDS_PER_DAY },
];
