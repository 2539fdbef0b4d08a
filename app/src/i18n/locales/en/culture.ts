export const culture = { title: 'Culture' };
