import { calculateRepaidPct, listContractTotals, listInstallments } from '../../src/lib/contracts';
import { LOAN } from '../support/stubApi';

describe('listContractTotals', () => {
  it('adds pensions, funds and trusts but not insurance to the savings', () => {
    const contracts = ['pension', 'fund', 'trust', 'insurance'].map((type) => ({
      type,
      balanceKrw: '1000',
      availableKinds: [],
    }));

    expect(listContractTotals(contracts)).toEqual([{ name: 'savings', amountKrw: '3000' }]);
  });
});

describe('listInstallments', () => {
  it('orders by due date', () => {
    const contracts = ['2027-02-01', '2027-01-20'].map((nextDueDate) => ({ ...LOAN, nextDueDate }));

    expect(listInstallments(contracts).map(({ dueDate }) => dueDate)).toEqual(['2027-01-20', '2027-02-01']);
  });

  it('omits a contract that cannot be paid', () => {
    expect(listInstallments([{ ...LOAN, availableKinds: [] }])).toEqual([]);
  });
});

describe('calculateRepaidPct', () => {
  it.each([
    ['20000000', '12400000', 38],
    ['20000000', '1', 99],
    ['20000000', '21000000', 0],
    ['0', '0', 0],
  ])('for principal %s and balance %s is %i', (principalKrw, balanceKrw, expected) => {
    expect(calculateRepaidPct({ principalKrw, balanceKrw })).toBe(expected);
  });
});
