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
  unsaved: { title: 'Leave without saving?', message: 'The changes you haven’t saved will be lost.', confirm: 'Leave' },
  noMatches: { title: 'No matches', message: 'Check the spelling or widen the filters.' },
};

export const navigation = {
  goHome: 'Go to the first page',
  notFound: { title: 'Page not found', message: 'Check the address, or choose a page from the menu.' },
  forbidden: {
    title: 'Your role can’t open this page',
    message: 'If you need it for your work, ask an admin for the role.',
  },
};

export const settings = {
  menu: 'Account menu: {{name}}',
  language: 'Language',
  appearance: 'Appearance',
  colorSchemes: { auto: 'System', light: 'Light', dark: 'Dark' },
};
