import { appendDigits, parseAmount, removeLastCharacter } from '../../src/lib/amountInput';

describe('parseAmount', () => {
  it.each([
    ['200000', '200000'],
    ['1,000,000원', '1000000'],
    ['15,000.00', '15000'],
    ['₩ 15,000', '15000'],
    ['￦１５，０００', '15000'],
    [' 1 000 000 KRW\n', '1000000'],
    ['007', '7'],
  ])('reads %j as %s', (text, amountKrw) => {
    expect(parseAmount(text)).toEqual({ amountKrw, problem: null });
  });

  it.each([
    ['', 'empty'],
    ['0', 'empty'],
    ['132.4', 'fraction'],
    ['15.000', 'fraction'],
    ['132,4', 'notANumber'],
    ['-1', 'notANumber'],
    ['1e6', 'notANumber'],
    ['20만원', 'notANumber'],
    ['12345678901234567890', 'tooLarge'],
  ])('refuses %j as %s', (text, problem) => {
    expect(parseAmount(text)).toEqual({ amountKrw: null, problem });
  });

  it.each([
    ['500000', null],
    ['500001', 'overLimit'],
  ])('compares %s with a limit of 500000', (text, problem) => {
    expect(parseAmount(text, '500000').problem).toBe(problem);
  });
});

describe('appendDigits', () => {
  it.each([
    ['', '00', ''],
    ['2', '00', '200'],
    ['15,000.00', '5', '150005'],
    ['999999999999', '9', '999999999999'],
  ])('turns %j and key %s into %j', (text, digits, expected) => {
    expect(appendDigits(text, digits)).toBe(expected);
  });
});

describe('removeLastCharacter', () => {
  it('removes the last displayed digit of a pasted amount', () => {
    expect(removeLastCharacter('1,000,000원')).toBe('100000');
  });
});
