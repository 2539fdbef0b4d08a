import { randomUUID } from 'node:crypto';
import { createAccount } from '../../dev/fixtures/banks.js';
import { createPolicyLoan } from '../../dev/fixtures/loan-contracts.js';
import { createMember, PIN } from './members.js';

export function overrideContract(fixture, overrides) {
  return { ...fixture, contract: { ...fixture.contract, ...overrides } };
}

/** A member whose payments go to the first of `contracts`, from an account that holds 10,000,000 won. */
export async function createPayer(...contracts) {
  const bankAccount = createAccount({ balanceKrw: '10000000' });
  const member = await createMember({ contracts, accounts: [bankAccount] });
  const { body: contractList } = await member.get('/contracts');
  const { body: accountList } = await member.get('/payment-accounts');
  const contractIds = contracts.map(
    ({ contract }) => contractList.items.find((item) => item.contractNo === contract.contractNo).id,
  );
  return { ...member, bankAccount, contractIds, contractId: contractIds[0], paymentAccountId: accountList.items[0].id };
}

export function createBorrower(overrides = {}) {
  return createPayer(overrideContract(createPolicyLoan(), { balanceKrw: '5000000', ...overrides }));
}

export function createPaymentBody({ contractId, paymentAccountId }, overrides = {}) {
  return { contractId, paymentAccountId, kind: 'repayment', amountKrw: '200000', feeKrw: '0', pin: PIN, ...overrides };
}

export function postQuote(payer, overrides = {}) {
  return payer.post('/transactions/quote', createPaymentBody(payer, overrides));
}

/** Posts a repayment of 200,000 won unless `overrides` says otherwise. */
export function postPayment(payer, overrides = {}, idempotencyKey: string = randomUUID()) {
  return payer.post('/transactions', createPaymentBody(payer, overrides)).set('Idempotency-Key', idempotencyKey);
}

export async function getContract(payer) {
  const { body } = await payer.get(`/contracts/${payer.contractId}`).expect(200);
  return body;
}

export async function getTransaction(payer, id: string) {
  const { body } = await payer.get(`/transactions/${id}`).expect(200);
  return body;
}

/** Leaves out the history imported from the core system. */
export async function listRequestedTransactions(payer) {
  const { body } = await payer.get(`/contracts/${payer.contractId}/transactions`).expect(200);
  return body.items.filter(({ paymentAccountId }) => paymentAccountId !== null);
}
