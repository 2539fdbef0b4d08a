export const dailyLiterature = {
  title: 'Daily literature',
  off: 'A short piece to read each day',
  on: 'Every day at {{time}}',
  appOnly: 'Get this notification in the Ondam app',
  blocked: 'Notifications are turned off for Ondam',
  changeTime: 'Change time',
  timeTitle: 'When should it arrive?',
  notScheduled: 'We couldn’t load the coming days. We’ll try again when you next open Ondam.',
  notificationTitle: 'Today’s literature: {{title}}',
};
