export const schedule = {
  title: 'Schedule',
  add: 'Add schedule',
  overdue: 'Overdue',
  loadFailed: 'We couldn’t load your schedule',
  emptyMessage: 'Add rent, a card bill or a family event.',
  contractKinds: {
    insurance: 'Premium',
    loan: 'Repayment',
    pension: 'Contribution',
    fund: 'Contribution',
    trust: 'Contribution',
    maturity: 'Maturity',
  },
  ownKinds: { none: 'One time', monthly: 'Every month', yearly: 'Every year' },
  upcoming: {
    title: 'Coming up',
    link: 'Schedule',
    empty: 'Nothing is coming up',
    reload: 'Tap to try again',
    due: { past: 'Date passed', today: 'Today', tomorrow: 'Tomorrow', inDays: 'In {{dayCount}} days' },
  },
};
