export const retirement = {
  title: 'Retirement readiness',
};
