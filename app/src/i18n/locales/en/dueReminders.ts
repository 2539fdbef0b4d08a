export const dueReminders = {
  title: 'Due-date reminders',
  off: 'Get a reminder the day before',
  on: 'At {{time}} the day before',
  notScheduled: 'We couldn’t load your due dates. We’ll try again when you next open Ondam.',
  notification: {
    title: 'Payment reminder',
    body: 'Tomorrow is the due date for {{paymentCount}} of your payments.',
  },
};
