export const connections = {
  title: 'Linked institution',
  link: 'Link institution',
};
