import { InitialSchema1799428974792 } from './1799428974792-initial-schema.js';
import { SignInMethods1799432400000 } from './1799432400000-sign-in-methods.js';
import { UserPhoneIndex1799433600000 } from './1799433600000-user-phone-index.js';
import { ClaimsIrpAndStaff1799434800000 } from './1799434800000-claims-irp-and-staff.js';
import { AssetsScheduleAndDeletion1799611200000 } from './1799611200000-assets-schedule-and-deletion.js';
import { Culture1799614800000 } from './1799614800000-culture.js';
import { ClaimFilings1799700000000 } from './1799700000000-claim-filings.js';
import { NetWorthHistoryAndTaxProfiles1799703600000 } from './1799703600000-net-worth-history-and-tax-profiles.js';
import { AccountFreeze1799707200000 } from './1799707200000-account-freeze.js';
import { Operations1799710800000 } from './1799710800000-operations.js';
import { WorkerHeartbeats1799714400000 } from './1799714400000-worker-heartbeats.js';
import { ClaimReviewerIndex1799718000000 } from './1799718000000-claim-reviewer-index.js';
import { DeletionCheckTime1799719800000 } from './1799719800000-deletion-check-time.js';
import { ClaimSearchIndexes1799721600000 } from './1799721600000-claim-search-indexes.js';
import { ReadIndexes1799725200000 } from './1799725200000-read-indexes.js';
import { RecentDebitIndex1799728800000 } from './1799728800000-recent-debit-index.js';

/** Listed explicitly, because TypeORM cannot load a glob of TypeScript files under Vitest. */
export const MIGRATIONS = [
  InitialSchema1799428974792,
  SignInMethods1799432400000,
  UserPhoneIndex1799433600000,
  ClaimsIrpAndStaff1799434800000,
  AssetsScheduleAndDeletion1799611200000,
  Culture1799614800000,
  ClaimFilings1799700000000,
  NetWorthHistoryAndTaxProfiles1799703600000,
  AccountFreeze1799707200000,
  Operations1799710800000,
  WorkerHeartbeats1799714400000,
  ClaimReviewerIndex1799718000000,
  DeletionCheckTime1799719800000,
  ClaimSearchIndexes1799721600000,
  ReadIndexes1799725200000,
  RecentDebitIndex1799728800000,
];
