export const signIn = {
  question: 'How will you sign in?',
  description: 'We’ll remember your choice for next time.',
  otherMethods: 'Other ways to sign in',
  failed: 'We couldn’t sign you in',
  methods: {
    pin: 'Simple password',
    biometric: 'Biometrics',
    fingerprint: 'Fingerprint',
    face: 'Face recognition',
    third_party_cert: 'Third-party certificate',
    financial_cert: 'Financial certificate',
    joint_cert: 'Joint certificate',
  },
  hints: {
    pin: 'Your 6 digits',
    biometric: 'Nothing to type',
    third_party_cert: 'Approve in an app you already use',
    financial_cert: 'Approve with your cloud certificate',
    joint_cert: 'A certificate file and its password',
  },
};
