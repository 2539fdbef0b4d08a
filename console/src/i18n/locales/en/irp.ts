export const irp = {
  title: 'IRP applications',
  search: 'Name, number or employer',
  unselected: { title: 'Choose an application', message: 'Its ID photo and details appear here.' },
  idPhoto: 'ID photo',
  birthDate: 'Date of birth',
  employer: 'Employer',
  selfEmployed: 'Self-employed',
  monthlyAmount: 'Monthly contribution',
  linkedAccount: 'Linked account',
  instruction: 'Check that the name and date of birth match the ID.',
  contractOpened: 'Approved. The pension contract is open.',
  approval: {
    title: 'Approve this application?',
    message: 'A pension contract opens at once. This can’t be undone.',
    confirm: 'Approve and open',
  },
  outcomes: {
    draft: 'The member hasn’t submitted this application.',
    approved: 'Approved. The pension contract is being opened.',
    rejected: 'This application was rejected. The reason is in the timeline.',
  },
};
