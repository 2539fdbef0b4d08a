export const deletion = {
  title: 'Request data deletion',
};
