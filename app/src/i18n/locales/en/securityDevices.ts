export const securityDevices = {
  kinds: { digital_otp: 'Digital OTP', security_card: 'Security card' },
  statuses: { active: 'Active', suspended: 'Suspended' },
  register: 'Register',
  replace: 'Replace',
  explanations: {
    digital_otp:
      'Approve transactions of ₩1,000,000 or more with a code that changes every 30 seconds. It works for your PC too.',
    security_card: 'Approve transactions of ₩1,000,000 or more with digits from the card that Ondam issued to you.',
  },
  useInstead: { digital_otp: 'Use my digital OTP instead', security_card: 'Use my security card instead' },
  hold: {
    title: 'You can’t register just yet',
    message:
      'You can’t register an OTP or security card right after a password reset. Amounts under ₩1,000,000 don’t need one.',
    hoursLeft: '{{hours}} hr left',
    hoursAndMinutesLeft: '{{hours}} hr {{minutes}} min left',
    minutesLeft: '{{minutes}} min left',
  },
  registration: {
    question: 'First, let’s check it’s you',
    description: 'Enter your simple password, and we’ll deposit ₩1 with a code.',
    pinPurpose: { digital_otp: 'To register a digital OTP', security_card: 'To register a security card' },
    done: { digital_otp: 'Digital OTP registered', security_card: 'Security card registered' },
    doneMessage: 'You can now make transactions of ₩1,000,000 or more.',
  },
  otp: {
    codeLabel: 'OTP code',
    question: 'Enter your OTP code',
    description: 'Find the 6 digits in the Ondam app under Security, or in your authenticator app.',
    installedQuestion: 'Approve with your OTP',
    installedDescription: 'This phone holds your OTP, so there’s nothing to type.',
    useCode: 'Use this code',
    unavailable: 'No access to it? Register a new OTP',
    onThisPhone: 'On this phone',
    elsewhere: 'On another phone or in an authenticator app',
  },
  authenticator: {
    question: 'Add Ondam to your authenticator app',
    description: 'Scan the QR code below, then enter the 6 digits that the app shows.',
    qrCode: 'QR code for your authenticator app',
    setupKey: 'Can’t scan it? Enter this key instead.',
  },
  card: {
    question: 'First 2 digits of no.\u00a0{{firstPosition}},\nthen last 2 of no.\u00a0{{secondPosition}}',
    warning: 'Ondam never asks for the whole card.',
    answerLabel: '4 digits, in that order',
    unavailable: 'No card at hand? Register an OTP',
    serialQuestion: 'What’s your card’s serial number?',
    serialDescription: 'It’s printed above the table of codes.',
    serialLabel: 'Serial number',
  },
  waitForNextCode: 'The current code was just used. Wait a moment for the next one.',
};
