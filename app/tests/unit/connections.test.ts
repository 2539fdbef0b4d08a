import { searchInstitutions } from '../../src/lib/connections';

const INSTITUTIONS = [
  { code: 'BANK1', name: '한빛은행', nameEn: 'Hanbit Bank', industry: 'bank' },
  { code: 'CARD1', name: '나래카드', nameEn: 'Narae Card', industry: 'card' },
];

it.each([
  ['another case', 'HANBIT'],
  ['missing spaces', 'hanbitbank'],
  ['extra spaces', ' 한빛 은행 '],
  ['decomposed Hangul', '한빛'.normalize('NFD')],
  ['an unfinished syllable', '한ㅂ'],
])('finds an institution despite %s', (_, searchText) => {
  expect(searchInstitutions(INSTITUTIONS, searchText)).toEqual([INSTITUTIONS[0]]);
});
