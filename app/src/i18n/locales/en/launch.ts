export const launch = {
  modified: {
    title: 'This app cannot run on a modified device.',
    message: 'To protect your money, use the official app on a phone that isn’t rooted or jailbroken.',
    action: 'Get the official app',
  },
  update_required: {
    title: 'Update Ondam to continue',
    message: 'This version is no longer supported. Your contracts and settings stay as they are.',
    action: 'Update',
  },
};
