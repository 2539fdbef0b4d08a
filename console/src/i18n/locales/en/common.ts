export const common = {
  brand: 'Ondam',
  consoleName: 'Ondam staff console',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  save: 'Save',
  retry: 'Try again',
  loading: 'Loading',
  loadFailed: 'We couldn’t load this',
  loadMore: 'Show more',
  status: 'Status',
  clearFilters: 'Clear filters',
  noMatches: { title: 'No matches', message: 'Check the spelling or widen the filters.' },
};

export const navigation = {
  goHome: 'Go to the first page',
  notFound: { title: 'Page not found', message: 'Check the address, or choose a page from the menu.' },
  forbidden: {
    title: 'Your role can’t open this page',
    message: 'If you need it for your work, ask an admin for the role.',
  },
  noAccess: {
    title: 'There are no pages for your role',
    message: 'You’re signed in. To review claims or manage staff, ask an admin for that role.',
    action: 'Check my roles again',
  },
};

export const settings = {
  menu: 'Account menu: {{name}}',
  language: 'Language',
  appearance: 'Appearance',
  colorSchemes: { auto: 'System', light: 'Light', dark: 'Dark' },
};
