export const home = {
  greeting: 'Hello, {{name}}',
  greetingWithoutName: 'Hello',
  totals: { savings: 'Pension and investments', premiums: 'Next premiums', loans: 'Loans left to repay' },
  groupCount: '{{group}}, {{contractCount}}',
  comingUp: 'Coming up',
  nothingDue: 'No payments are due.',
  due: { overdue: 'Overdue', today: 'Today', tomorrow: 'Tomorrow', inDays: 'In {{dayCount}} days' },
  emptyMessage: 'When you take out an Ondam policy, pension, loan or fund, it appears here by itself.',
  guest: {
    title: 'Insurance, pension and loans in one place',
    message: 'Join with your mobile number.',
    featuresTitle: 'With Ondam',
    contracts: { title: 'See every contract', message: 'Coverage, balances and due dates' },
    payments: { title: 'Pay in a few taps', message: 'Premiums, loans, pensions and funds' },
    security: { title: 'One simple password', message: 'Six digits, only on your own devices' },
  },
};
