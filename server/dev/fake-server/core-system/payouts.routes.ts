import Big from 'big.js';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { krwSchema, sumKrw } from '../../../src/common/money.js';
import type {
  CorePayoutRequest,
  TransactionOutcome,
} from '../../../src/gateways/core-system/core-transaction.schema.js';
import type { Customer, FakeState } from '../state.js';
import { issueReceipt } from './ledger.js';
import { getRequestCustomer } from './request-customer.js';

const payoutParamsSchema = z.object({ transactionId: z.uuid() });
const payoutSchema = z.object({
  contractNo: z.string(),
  accountId: z.string(),
  benefitName: z.string(),
  amountKrw: krwSchema,
});

export function addCorePayoutRoutes(server: FastifyInstance, state: FakeState): void {
  server.put('/core/payouts/:transactionId', (request) => {
    const { transactionId } = payoutParamsSchema.parse(request.params);
    const customer = getRequestCustomer(state, request);
    customer.outcomesByTransactionId[transactionId] ??= executePayout(
      state,
      customer,
      transactionId,
      payoutSchema.parse(request.body),
    );
    return customer.outcomesByTransactionId[transactionId];
  });
}

function executePayout(
  state: FakeState,
  customer: Customer,
  transactionId: string,
  { contractNo, accountId, benefitName, amountKrw }: CorePayoutRequest,
): TransactionOutcome {
  const entry = customer.contracts.find(({ contract }) => contract.contractNo === contractNo);
  const benefit = entry?.contract.benefits.find(({ name }) => name === benefitName);
  const account = customer.accounts.find((candidate) => candidate.accountId === accountId);
  if (!entry || !benefit || !account) {
    return { result: 'refused', reason: 'TRANSACTION_DECLINED' };
  }
  const paidKrw = sumKrw([benefit.paidKrw ?? '0', amountKrw]);
  if (paidKrw.gt(benefit.coverageKrw)) {
    return { result: 'refused', reason: 'AMOUNT_EXCEEDS_BALANCE' };
  }

  const { contract, history } = entry;
  account.balanceKrw = new Big(account.balanceKrw).plus(amountKrw).toFixed();
  benefit.paidKrw = paidKrw.toFixed();
  contract.version += 1;
  const receiptNo = issueReceipt(state, history, { transactionId, kind: 'payout', amountKrw, feeKrw: '0' });
  return { result: 'done', receiptNo, balanceAfterKrw: contract.balanceKrw, contract: structuredClone(contract) };
}
