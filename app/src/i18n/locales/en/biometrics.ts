export const biometrics = {
  offer: { fingerprint: 'Use your fingerprint next time?', face: 'Use your face next time?' },
  offerMessage: 'Sign in and pay without typing. Your biometrics never leave this phone.',
  turnOn: 'Turn on',
  notNow: 'Not now',
  purpose: 'To turn on biometrics',
  enabled: { fingerprint: 'Fingerprint is on', face: 'Face recognition is on' },
  enabledMessage: 'Your simple password still works too.',
  unavailable: {
    unsupported: 'Not available on this device',
    notEnrolled: 'Set it up in your phone’s settings first',
    notEnabled: 'Turn it on in Settings after signing in',
  },
};
