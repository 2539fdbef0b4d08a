import { findAmountProblem, readAmountText, regroupAmountText, replaceDecimalComma } from '../../src/lib/amountInput';

it.each([
  ['1,2345', '12,345'],
  ['1 000 000', '1,000,000'],
  ['１２，０００', '12,000'],
  ['1234.', '1,234.'],
  ['.5', '0.5'],
  ['', ''],
  ['12만', '12만'],
])('regroups %p as %p', (text, expected) => {
  expect(regroupAmountText(text)).toBe(expected);
});

it.each([
  ['1,234.50', '1234.5'],
  ['007', '7'],
  ['', null],
  ['1e3', null],
])('reads %p as %p', (text, expected) => {
  expect(readAmountText(text)).toBe(expected);
});

it.each([
  ['', {}, 'empty'],
  ['', { isOptional: true }, null],
  ['0', {}, 'zero'],
  ['-5', {}, 'negative'],
  ['12만', {}, 'notANumber'],
  ['15.000', {}, 'fraction'],
  ['1.25', { fractionDigitCount: 2 }, null],
  ['1.255', { fractionDigitCount: 2 }, 'longFraction'],
  ['1,000,000,000,000', {}, 'tooLarge'],
])('finds in %p with rules %p the problem %p', (text, rules, expected) => {
  expect(findAmountProblem(text, rules)).toBe(expected);
});

it.each([
  ['1,200,', '1,200', true, '1,200.'],
  ['1,', '1', false, '1,'],
  ['10,50', '', false, '10.50'],
  ['1,00', '1,000', true, '1,00'],
])('reads the edit %p of %p with usesDecimalComma %p as %p', (text, previousText, usesDecimalComma, expected) => {
  expect(replaceDecimalComma(text, previousText, usesDecimalComma)).toBe(expected);
});
