export const deletion = {
  title: 'Request data deletion',
  dataOnly: 'Data only',
  closeAccount: 'Close my account',
  data: {
    question: 'Delete your data?',
    description: 'This can’t be undone. Your account and contracts stay.',
    submit: 'Delete my data',
    pinPurpose: 'To delete your data',
  },
  closure: {
    question: 'Close your account?',
    description: 'Your contracts and their payments continue. You can join again at any time.',
    submit: 'Delete and close',
    pinPurpose: 'To close your account',
  },
  lastDeleted: 'Your data was deleted on {{time}}.',
  removedTitle: 'What we delete',
  removed: {
    account: { title: 'Sign-in methods and devices', detail: 'Certificates, OTP and security card too' },
    assets: { title: 'Assets, their history and linked institutions', detail: 'Every consent is withdrawn at once' },
    plans: { title: 'Schedule and retirement plan', detail: 'Everything you entered' },
    photos: { title: 'Photos and bookmarks', detail: 'Your profile photo and saved items' },
    drafts: { title: 'Drafts and their files', detail: 'Unsent claims and IRP applications' },
  },
  keptUnderLaw: 'Kept under law',
  retained: {
    contracts: { title: 'Contracts and sales records', detail: 'For 10 years' },
    transactions: { title: 'Transactions and access logs', detail: 'For 5 years' },
    claims: { title: 'Submitted claims and applications', detail: 'With their documents' },
  },
  retainedContract:
    'You asked us to delete your data. The law requires us to keep this contract’s records for 10 years.',
  blockersTitle: 'Needs to finish first',
  blockers: {
    pending_transaction: 'A payment in progress',
    open_claim: 'An open claim',
    open_irp_application: 'An open IRP application',
  },
  phases: {
    deleting: {
      badge: 'Received',
      title: 'We’re deleting your data',
      message: 'It takes a few minutes at most. You can leave this screen.',
    },
    closing: {
      badge: 'Received',
      title: 'We’re closing your account',
      message: 'It takes a few minutes at most. You’ll then be signed out on every device.',
    },
    waiting: {
      badge: 'Waiting',
      title: 'Your account is waiting to close',
      message:
        'It closes automatically once the listed items are finished. You can keep it until then, but deleted data won’t return.',
    },
    done: {
      badge: 'Completed',
      title: 'Your data is deleted',
      message: 'It’s gone from Ondam and from this device.',
    },
  },
  timeline: { received: 'Request received', deleted: 'Data deleted', closed: 'Account closed' },
  cancelClosure: 'Keep my account',
  closureCanceled: 'Your account stays open.',
  closed: {
    title: 'Your account is closed',
    message: 'Thank you for being with Ondam. Your data and sign-in methods are deleted. You’re welcome to join again.',
  },
};
