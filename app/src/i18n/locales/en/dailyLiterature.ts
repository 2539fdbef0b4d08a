export const dailyLiterature = {
  title: 'Daily literature',
  off: 'A short piece to read each day',
  on: 'A different piece every day',
  appOnly: 'Get this notification in the Ondam app',
  blocked: 'Notifications are turned off for Ondam',
  time: 'Time',
  timeTitle: 'When should it arrive?',
  notScheduled: 'We couldn’t load the coming days. We’ll try again when you next open Ondam.',
  notificationTitle: 'Today’s literature: {{title}}',
};
