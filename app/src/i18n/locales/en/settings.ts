export const settings = {
  title: 'Settings',
  sections: { account: 'Account', display: 'Display', terms: 'Terms' },
  language: { title: 'Language', system: 'Same as device', ko: '한국어', en: 'English' },
  appearance: { title: 'Appearance', system: 'Same as device', light: 'Light', dark: 'Dark' },
  hideAmounts: { title: 'Hide amounts', description: 'Still shown while you edit or pay' },
  version: 'Ondam {{version}}',
  signOut: {
    action: 'Sign out',
    title: 'Sign out of Ondam?',
    message: 'Contracts saved on this device will be erased. Your simple password signs you back in.',
  },
};
