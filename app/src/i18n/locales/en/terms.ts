export const terms = {
  service: {
    title: 'Terms of service',
    articles: [
      {
        heading: 'What Ondam provides',
        body: 'Ondam lets you view the insurance, pension, loan, fund and trust contracts in your name and make transactions on them, in the app and on the web. Each contract remains governed by its own terms.',
      },
      {
        heading: 'Who can join',
        body: 'Anyone aged 14 or older with a Korean mobile number in their own name can join for free. Each person has one account, which stays theirs when their number changes.',
      },
      {
        heading: 'Keeping your account safe',
        body: 'Keep your simple password and verification codes to yourself. Ondam never asks for them by phone or message. If you lose a device, reset your simple password to sign it out.',
      },
      {
        heading: 'Interruptions and changes',
        body: 'The service may pause for maintenance or during an outage at a bank or carrier. We announce changes to these terms before they take effect.',
      },
    ],
  },
  privacy: {
    title: 'Use of personal data',
    articles: [
      {
        heading: 'What we collect',
        body: 'Your name, date of birth, mobile number and connecting information (CI); your device’s identifier and model; sign-in records; and the accounts and transactions you use in Ondam.',
      },
      {
        heading: 'Why we use it',
        body: 'To confirm who you are, find the contracts in your name, carry out your transactions and detect misuse of your account.',
      },
      {
        heading: 'How long we keep it',
        body: 'For as long as you are a member. The law requires us to keep electronic transaction and access records for 5 years, and sales records for 10 years.',
      },
      {
        heading: 'Your choice',
        body: 'You may refuse. We need this data to provide membership, so you can’t join without agreeing.',
      },
    ],
  },
  electronicFinance: {
    title: 'Electronic finance terms',
    articles: [
      {
        heading: 'Approving a transaction',
        body: 'We show the amount, account and fee before you approve a transaction with your simple password or biometrics. From ₩1,000,000 you also need a digital OTP or a security card.',
      },
      {
        heading: 'When a result is delayed',
        body: 'If we can’t confirm a transaction at once, it shows as processing until we can. A request that is sent again is carried out only once.',
      },
      {
        heading: 'Locked passwords',
        body: 'Five wrong entries in a row lock your simple password. Verify your identity to set a new one.',
      },
      {
        heading: 'Records and errors',
        body: 'Each contract shows its recent transactions. If you find an error, you have the right to ask us to investigate and correct it.',
      },
    ],
  },
};
