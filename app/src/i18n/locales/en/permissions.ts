export const permissions = {
  title: 'Permissions',
  continue: 'Continue',
  openSettings: 'Open Settings',
  deniedMessage: 'Allow it in your phone’s settings. Your simple password and biometrics still work.',
  notice:
    'We ask when one is first needed. Certificate sign-in needs the required ones, and taking photos needs the camera. Everything else works without them.',
  noneApply: 'This device doesn’t have these permissions, so there’s nothing to allow.',
  statuses: { granted: 'Allowed', denied: 'Denied', undetermined: 'Not asked', notApplicable: 'Not needed' },
  phone: {
    title: 'Phone number (required)',
    request: 'Allow access to your phone number',
    purpose: 'To spot forged apps and record which phone signed in. We never make calls.',
    denied: 'Phone number access is needed to sign in by certificate',
    missing: 'Needs phone number access',
  },
  storage: {
    title: 'Storage (required)',
    request: 'Allow access to storage',
    purpose: 'To read the certificate files that you choose.',
    denied: 'Storage access is needed to import certificates',
    missing: 'Needs storage access',
  },
  camera: {
    title: 'Camera (optional)',
    purpose: 'To photograph claim documents, your ID and your profile photo.',
    denied: 'Camera access is off',
    alternative: 'Choose from your photos instead, or save your draft and finish later.',
  },
  photos: { title: 'Photos (optional)', purpose: 'We receive only the photos that you choose.' },
};
