export const POEM = {
  id: 'poem-1',
  kind: 'literature',
  language: 'en',
  title: 'First Snow',
  body: 'Snow fell all night.\nSomeone swept a path.\n\nI took my broom.',
  excerpt: 'Snow fell all night.\nSomeone swept a path.',
  author: null,
  venue: null,
  startDate: null,
  endDate: null,
  source: 'Sample text',
  imageUrl: null,
};

export const EXHIBITION = {
  ...POEM,
  id: 'exhibition-1',
  kind: 'exhibition',
  title: 'The Moon Jar',
  body: 'Forty white jars.',
  excerpt: 'Forty white jars.',
  venue: 'River Gallery',
  startDate: '2020-01-05',
  endDate: '2099-02-28',
  imageUrl: '/culture/images/image-1',
};
