export const paymentAccounts = {
  title: 'Payment accounts',
  add: 'Add account',
  choose: 'Which account?',
  empty: { title: 'No payment account yet', message: 'Add a bank account in your name to pay from and be paid to.' },
  guide: {
    title: 'How your accounts are used',
    paying: { title: 'When you pay', detail: 'Premiums, loan repayments, contributions and fund purchases' },
    receiving: { title: 'When you’re paid', detail: 'Claim payouts and fund redemptions' },
    verification: { title: 'Only accounts in your name', detail: 'We deposit ₩1 to check each new account' },
  },
  bank: { question: 'Which bank is it with?', description: 'The account must be in your name.' },
  number: {
    question: 'What’s your {{bankName}} account number?',
    description: 'We’ll deposit ₩1 to check that it’s yours.',
    label: 'Account number',
    placeholder: '10 to 14 digits',
    submit: 'Send me ₩1',
  },
  code: {
    question: 'We deposited ₩1',
    description: 'Find it in your {{bankName}} history and enter the 4 digits after “온담” in the sender’s name.',
    label: '4-digit code',
  },
  added: 'Account added',
};
