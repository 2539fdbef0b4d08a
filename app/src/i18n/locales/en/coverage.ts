export const coverage = {
  title: 'My coverage',
  summary: 'What your policies cover, in one view',
  monthlyPremium: 'Monthly premiums',
  policyCounts: '{{ownCount}} with Ondam · {{linkedCount}}\u00a0linked',
  excludesUnreported: 'Leaves out premiums that an insurer didn’t report',
  byKind: 'Coverage by type',
  byPolicy: 'Premiums by policy',
  ownInsurer: 'Ondam',
  unreported: 'Amount not reported',
  noCoverage: 'No coverage',
  syncing: 'We’re fetching policies from your linked insurers.',
  footnote:
    'Only policies in force are counted. A linked policy shows its main coverage, without riders. What is paid depends on each policy’s terms.',
  statuses: { covered: 'Covered', overlapping: 'Overlap', none: 'None' },
  kinds: {
    death: { name: 'Death', shortName: 'Death', description: 'Paid to your family' },
    medical_expense: { name: 'Medical expense', shortName: 'Medical', description: 'Limit for hospital bills' },
    cancer: { name: 'Cancer', shortName: 'Cancer', description: 'Paid on diagnosis' },
    accident: { name: 'Accident', shortName: 'Accident', description: 'Paid for an injury' },
  },
  overlap: {
    title: '{{policyCount}} policies overlap',
    message: 'Medical-expense policies split one bill between them, so two don’t pay twice.',
  },
  outdated: { title: 'Check your link to {{insurerName}}', message: 'Its policies may be missing or out of date.' },
  link: { title: 'Link your other insurers', message: 'Their policies aren’t counted yet' },
  empty: { title: 'No policies in force', message: 'Link your insurers to see all of your coverage in one view.' },
};
