export const schedule = {
  title: 'Schedule',
  add: 'Add schedule',
};
