export const dueReminders = {
  title: 'Due-date reminders',
  off: 'Get a reminder the day before',
  on: 'At {{time}} the day before, without amounts',
  notScheduled: 'We couldn’t load your due dates. We’ll try again when you next open Ondam.',
  notification: {
    title: 'Due tomorrow',
    body: 'Payments due: {{paymentCount}}. See them in your schedule.',
  },
};
