import { describe, expect, it } from 'vitest';
import { createMonthlyHistory } from '../dev/fixtures/history.js';
import { createPolicyLoan } from '../dev/fixtures/loan-contracts.js';
import { createPortfolio } from '../dev/fixtures/portfolios.js';
import { createMember, PIN, postPin } from './support/members.js';
import { createBorrower, createPayer, getContract, postPayment } from './support/payments.js';
import { api, injectFault, runDueJobs, sendInParallel } from './support/stack.js';

function changeCoreContract(member, changes) {
  const { contract } = member.customer.contracts[0];
  Object.assign(contract, changes, { version: contract.version + 1 });
}

describe('GET /contracts', () => {
  it('lists contracts of every type, active ones first', async () => {
    const member = await createMember(createPortfolio('full'));

    const { body } = await member.get('/contracts');

    expect(body.items.map(({ status, type }) => `${status} ${type}`)).toEqual([
      'active pension',
      'active insurance',
      'active insurance',
      'active fund',
      'active loan',
      'active trust',
      'lapsed insurance',
    ]);
  });

  it('returns exactly the documented fields', async () => {
    const member = await createMember({ contracts: [createPolicyLoan()] });

    const { body } = await member.get('/contracts');

    expect(body).toEqual({
      syncedAt: '2027-01-08T01:00:00.000Z',
      items: [
        {
          id: expect.any(String),
          type: 'loan',
          status: 'active',
          contractNo: '2510-0931-5570',
          productName: '보험계약대출',
          productNameEn: 'Policy Loan',
          principalKrw: '5000000',
          balanceKrw: '3100000',
          coverageKrw: null,
          nextDueDate: '2027-01-20',
          nextDueAmount: '148400',
          isRetained: false,
          availableKinds: ['repayment'],
        },
      ],
    });
  });

  it('forbids caches to store the response', async () => {
    const member = await createMember();

    const response = await member.get('/contracts');

    expect(response.get('Cache-Control')).toBe('no-store');
  });

  it('requires a token', async () => {
    const { body } = await api.get('/contracts');

    expect(body).toMatchObject({ status: 401, code: 'TOKEN_INVALID' });
  });

  it('answers while the core system is down', async () => {
    const borrower = await createBorrower();
    injectFault('GET /core', 'error');

    const { body } = await borrower.get('/contracts');

    expect(body.items).toHaveLength(1);
  });

  it('reports a failed first sync instead of an empty list', async () => {
    injectFault('GET /core/contracts', 'error');
    const member = await createMember({ contracts: [createPolicyLoan()] });

    const { body } = await member.get('/contracts');

    expect(body).toMatchObject({ status: 503, code: 'CONTRACTS_NOT_SYNCED' });
  });
});

describe('a single contract', () => {
  it('lists its last 20 transactions, newest first', async () => {
    const history = ['2026-01-20', '2027-01-20'].flatMap((date) => createMonthlyHistory('repayment', '148400', date));
    const borrower = await createPayer({ ...createPolicyLoan(), history });

    const { body } = await borrower.get(`/contracts/${borrower.contractId}/transactions`);

    expect(body.items).toHaveLength(20);
    expect(body.items[0].at).toBe('2026-12-20T00:30:00.000Z');
  });

  it.each(['', '/transactions'])('is 404 for another member at /contracts/:id%s', async (suffix) => {
    const owner = await createBorrower();
    const otherMember = await createMember();

    const { body } = await otherMember.get(`/contracts/${owner.contractId}${suffix}`);

    expect(body).toMatchObject({ status: 404, code: 'NOT_FOUND' });
  });
});

describe('contract sync', () => {
  it('runs on request', async () => {
    const borrower = await createBorrower();
    changeCoreContract(borrower, { balanceKrw: '4000000' });

    await borrower.post('/contracts/sync').expect(204);

    expect(await getContract(borrower)).toMatchObject({ balanceKrw: '4000000' });
  });

  it('runs at sign-in', async () => {
    const borrower = await createBorrower();
    changeCoreContract(borrower, { balanceKrw: '4000000' });

    await postPin(borrower, PIN);

    expect(await getContract(borrower)).toMatchObject({ balanceKrw: '4000000' });
  });

  it('runs after a transaction', async () => {
    const borrower = await createBorrower();
    await postPayment(borrower);
    changeCoreContract(borrower, { nextDueAmount: '140000' });

    await runDueJobs();

    expect(await getContract(borrower)).toMatchObject({ nextDueAmount: '140000' });
  });

  it('is retried after it failed at sign-in', async () => {
    injectFault('GET /core/contracts', 'error');
    const member = await createMember({ contracts: [createPolicyLoan()] });

    await runDueJobs();

    const { body } = await member.get('/contracts');
    expect(body.items).toHaveLength(1);
  });

  it('never overwrites a newer balance with an older one', async () => {
    const borrower = await createBorrower({ balanceKrw: '5000000' });
    const olderContracts = structuredClone(borrower.customer.contracts);
    await postPayment(borrower, { amountKrw: '200000' });
    borrower.customer.contracts = olderContracts;

    await borrower.post('/contracts/sync').expect(204);

    expect(await getContract(borrower)).toMatchObject({ balanceKrw: '4800000' });
  });

  it('stores each history entry once, also when run in parallel', async () => {
    const borrower = await createBorrower();
    await postPayment(borrower);

    await sendInParallel(5, () => borrower.post('/contracts/sync').expect(204));

    const { body } = await borrower.get(`/contracts/${borrower.contractId}/transactions`);
    expect(body.items).toHaveLength(13);
  });

  it('keeps the stored balance when the core system sends an invalid one', async () => {
    const borrower = await createBorrower({ balanceKrw: '5000000' });
    changeCoreContract(borrower, { balanceKrw: 'NaN' });

    await borrower.post('/contracts/sync').expect(503);

    expect(await getContract(borrower)).toMatchObject({ balanceKrw: '5000000' });
  });
});
