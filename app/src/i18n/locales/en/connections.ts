export const connections = {
  title: 'Linked institution',
  link: 'Link institution',
  showAll: 'Show all {{total}} institutions',
  showFewer: 'Show fewer',
  retry: 'Retry',
  retryNamed: 'Retry {{name}}',
  renew: 'Renew',
  renewNamed: 'Renew {{name}}',
  summaries: {
    expired: 'Consent ended {{date}}',
    syncing: 'Updating…',
    failed: 'Couldn’t update',
    ending: 'Consent ends {{date}}',
  },
  updated: {
    now: 'Updated just now',
    minutes: 'Updated {{minutes}} min ago',
    hours: 'Updated {{hours}} hr ago',
    date: 'Updated {{date}}',
  },
};
