export const auth = {
  title: 'Staff sign-in',
  description: 'Use your work email and your authenticator app.',
  recovery: 'Lost your password or phone? Ask an admin for a reset.',
  signIn: 'Sign in',
  signOut: 'Sign out',
  email: { label: 'Email', invalid: 'Enter a valid email address.' },
  password: { label: 'Password', required: 'Enter your password.', toggle: 'Show password' },
  code: {
    label: 'Authenticator code',
    placeholder: '6 digits',
    invalid: 'Enter the 6 digits from your authenticator app.',
  },
  expired: {
    title: 'Your session has ended',
    message: 'Sign in again to continue. What you typed is still here.',
    switchAccount: 'Use another account',
  },
};

export const setup = {
  title: 'Set up your account',
  password: {
    label: 'New password',
    placeholder: '{{minLength}} characters or more',
    tooShort: 'Use at least {{minLength}} characters.',
  },
  confirmation: { label: 'Repeat the password', mismatch: 'The passwords don’t match.' },
  qrCode: 'QR code for your authenticator app',
  scan: 'Scan this with your authenticator app, or enter this key in it.',
  submit: 'Finish and sign in',
  invalidLink: 'This link no longer works',
  goToSignIn: 'Go to sign-in',
};
