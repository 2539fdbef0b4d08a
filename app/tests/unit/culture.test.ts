import { getEventStatus, getWebHost, splitStanzas } from '../../src/lib/culture';
import { EXHIBITION } from '../support/stubCulture';

it.each([
  ['2027-01-11', '2027-02-01', { name: 'opens', date: '2027-01-11' }],
  ['2027-01-10', '2027-02-01', { name: 'until', date: '2027-02-01' }],
  ['2027-01-01', '2027-01-10', { name: 'until', date: '2027-01-10' }],
  ['2027-01-16', '2027-01-16', { name: 'oneDay', date: '2027-01-16' }],
  ['2027-01-01', null, { name: 'ongoing' }],
  ['2027-01-01', '2027-01-09', { name: 'ended' }],
])('gives the status on 2027-01-10 of an event from %s to %s', (startDate, endDate, expectedStatus) => {
  expect(getEventStatus({ ...EXHIBITION, startDate, endDate }, '2027-01-10')).toEqual(expectedStatus);
});

it('keeps the lines, indentation and stanzas of a poem', () => {
  expect(splitStanzas('one\n  two\n\nthree')).toEqual([['one', '  two'], ['three']]);
});

it.each([
  ['https://ko.wikisource.org/wiki/%EC%8B%9C', 'ko.wikisource.org'],
  ['javascript:alert(1)', null],
  ['https://example.com@other.example/', null],
  ['Sample text', null],
])('reads the host of the source %s as %s', (source, expectedHost) => {
  expect(getWebHost(source)).toBe(expectedHost);
});
