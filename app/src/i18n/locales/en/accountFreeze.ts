export const accountFreeze = {
  title: 'Account freeze',
  summary: 'Use it if you suspect a scam',
  suspiciousCall: 'On a suspicious call?',
  offer: {
    badge: 'Scam protection',
    title: 'Hang up first',
    message:
      'Ondam, the police and prosecutors never call to ask for money or a code. If you’re unsure, freeze your account. You can lift it later.',
    action: 'Freeze account',
  },
  confirm: {
    title: 'Freeze your account now?',
    message: 'To lift it, you’ll verify your identity by text and enter your simple password.',
    action: 'Freeze',
  },
  frozen: {
    badge: 'Frozen',
    since: 'Since {{time}}',
    title: 'Your account is frozen',
    summary: 'Transactions and security changes are blocked',
    message: 'Anyone who tells you to lift the freeze is a scammer. Hang up, and report the call.',
  },
  hotlines: {
    title: 'Report it or get advice',
    police: 'Police {{phone}}',
    supervisor: 'Financial Supervisory Service {{phone}}',
    cannotCall: 'This device can’t make calls. Please dial {{phone}} on a phone.',
  },
  effects: {
    title: 'What a freeze does',
    transactions: { title: 'Blocks transactions', detail: 'Premiums, repayments and fund orders' },
    securityChanges: {
      title: 'Blocks security changes',
      detail: 'Password, certificates, OTP, new accounts and links',
    },
    devices: { title: 'Signs out other devices', detail: 'Viewing and claims still work here' },
    exceptions:
      'A transaction already in progress still completes. Accounts at other companies aren’t frozen, so call them too.',
  },
  hold: {
    title: 'You can lift the freeze from {{time}}',
    message: 'Your simple password was reset recently. The wait protects you in case it wasn’t you.',
  },
  blocked: {
    title: 'Not available while frozen',
    message: 'Your account is frozen, so transactions and security changes are blocked.',
    action: 'View the freeze',
  },
  lift: {
    title: 'Lift the freeze',
    action: 'Lift the freeze',
    introduction: 'We’ll check that it’s you. Stop here if a caller asked you to do this.',
    pinPurpose: 'To lift the freeze on your account',
    done: 'The freeze is lifted',
  },
};
