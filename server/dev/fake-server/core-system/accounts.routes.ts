import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { BankAccount, CoreAccount, HolderCheck } from '../../../src/gateways/core-system/core-accounts.gateway.js';
import { BANKS, createAccount, getBank } from '../../fixtures/banks.js';
import { addMessage, type Customer, type FakeAccount, type FakeState } from '../state.js';
import { getRequestCustomer } from './request-customer.js';

export const UNKNOWN_ACCOUNT_SUFFIX = '0000';
export const OTHER_HOLDER_ACCOUNT_SUFFIX = '9999';

const bankAccountSchema = z.object({ bankCode: z.string(), accountNumber: z.string() });
const depositSchema = z.object({
  bankCode: z.string().optional(),
  accountId: z.string().optional(),
  senderName: z.string(),
});

export function addCoreAccountRoutes(server: FastifyInstance, state: FakeState): void {
  server.get('/core/banks', () => ({ items: BANKS }));

  server.get('/core/payment-accounts', (request) => {
    const customer = getRequestCustomer(state, request);
    return { items: customer.accounts.map((account) => describeAccount(customer, account)) };
  });

  server.post('/core/holder-checks', (request): HolderCheck => ({
    result: checkHolder(getRequestCustomer(state, request), bankAccountSchema.parse(request.body)),
  }));

  server.post('/core/verification-deposits', (request) => {
    const { bankCode, accountId, senderName } = depositSchema.parse(request.body);
    const { phone, accounts } = getRequestCustomer(state, request);
    const bank = getBank(bankCode ?? accounts.find((account) => account.accountId === accountId)?.bankCode);
    addMessage(state, { phone, text: `[${bank.bankName}] 입금 1원 ${senderName}` });
    return { depositId: randomUUID() };
  });

  server.post('/core/payment-accounts', (request) => {
    const customer = getRequestCustomer(state, request);
    const bankAccount = bankAccountSchema.parse(request.body);
    let account = findAccount(customer, bankAccount);
    if (!account) {
      account = createAccount(bankAccount);
      customer.accounts.push(account);
    }
    return describeAccount(customer, account);
  });
}

function checkHolder(customer: Customer, account: BankAccount): HolderCheck['result'] {
  const isKnownBank = BANKS.some(({ bankCode }) => bankCode === account.bankCode);
  if (!isKnownBank || account.accountNumber.endsWith(UNKNOWN_ACCOUNT_SUFFIX)) {
    return 'not_found';
  }
  if (account.accountNumber.endsWith(OTHER_HOLDER_ACCOUNT_SUFFIX)) {
    return 'mismatch';
  }
  return findAccount(customer, account) ? 'already_registered' : 'match';
}

function findAccount(customer: Customer, { bankCode, accountNumber }: BankAccount): FakeAccount | undefined {
  return customer.accounts.find((account) => account.bankCode === bankCode && account.accountNumber === accountNumber);
}

function describeAccount(customer: Customer, account: FakeAccount): CoreAccount {
  return {
    ...getBank(account.bankCode),
    accountId: account.accountId,
    lastFourDigits: account.accountNumber.slice(-4),
    isDefault: account === customer.accounts[0],
  };
}
