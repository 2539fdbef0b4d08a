export const dailyLiterature = {
  title: 'Daily literature',
  off: 'A short piece to read each day',
  on: 'A different piece every day',
  time: 'Time',
  timeTitle: 'When should it arrive?',
  notScheduled: 'We couldn’t load the coming days. We’ll try again when you next open Ondam.',
  notificationTitle: 'Today’s literature: {{title}}',
};
