import { sumKrw } from '../common/money.js';
import type { KindCoverage } from './dto/coverage.dto.js';
import type { Policy } from './policy.js';

export function summarizeKind(kind: KindCoverage['kind'], allPolicies: Policy[]): KindCoverage {
  const policies = allPolicies.flatMap((policy) => {
    const amountsKrw = policy.benefits.filter((benefit) => benefit.kind === kind).map(({ coverageKrw }) => coverageKrw);
    return amountsKrw.length > 0 ? { ...policy, coverageKrw: sumReportedKrw(amountsKrw) } : [];
  });
  return {
    kind,
    totalKrw: sumReportedKrw(policies.map(({ coverageKrw }) => coverageKrw)),
    // The other kinds pay a fixed amount from each policy, so several policies are no overlap.
    isOverlapping: kind === 'medical_expense' && policies.length > 1,
    policies,
  };
}

/** Null if no amount is reported. */
export function sumReportedKrw(amountsKrw: (string | null)[]): string | null {
  const reportedAmountsKrw = amountsKrw.filter((amountKrw) => amountKrw !== null);
  return reportedAmountsKrw.length > 0 ? sumKrw(reportedAmountsKrw).toFixed() : null;
}
