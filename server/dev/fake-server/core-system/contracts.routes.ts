import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { krwSchema } from '../../../src/common/money.js';
import {
  paymentKindSchema,
  type TransactionStatus,
} from '../../../src/gateways/core-system/core-transaction.schema.js';
import type { Customer, FakeState } from '../state.js';
import { executePayment } from './ledger.js';
import { type Payment, quotePayment } from './pricing.js';
import { getRequestCustomer } from './request-customer.js';

const paymentSchema = z.object({
  contractNo: z.string(),
  accountId: z.string(),
  kind: paymentKindSchema,
  amountKrw: krwSchema,
  dueDate: z.iso.date().nullable(),
});
const confirmedFeeSchema = z.object({ feeKrw: krwSchema });
const transactionParamsSchema = z.object({ transactionId: z.uuid() });

export function addCoreContractRoutes(server: FastifyInstance, state: FakeState): void {
  server.get('/core/contracts', (request) => ({ items: getRequestCustomer(state, request).contracts }));

  server.post('/core/quotes', (request) => {
    const payment = resolvePayment(getRequestCustomer(state, request), request.body);
    return payment ? quotePayment(payment) : { result: 'refused', reason: 'TRANSACTION_DECLINED' };
  });

  server.put('/core/transactions/:transactionId', (request) => {
    const { transactionId } = transactionParamsSchema.parse(request.params);
    const { feeKrw } = confirmedFeeSchema.parse(request.body);
    const customer = getRequestCustomer(state, request);
    const payment = resolvePayment(customer, request.body);
    customer.outcomesByTransactionId[transactionId] ??= payment
      ? executePayment(state, payment, { transactionId, feeKrw })
      : { result: 'refused', reason: 'TRANSACTION_DECLINED' };
    return customer.outcomesByTransactionId[transactionId];
  });

  server.get('/core/transactions/:transactionId', (request): TransactionStatus => {
    const { transactionId } = transactionParamsSchema.parse(request.params);
    return getRequestCustomer(state, request).outcomesByTransactionId[transactionId] ?? { result: 'not_received' };
  });
}

function resolvePayment(customer: Customer, body: unknown): Payment | null {
  const { contractNo, accountId, ...fields } = paymentSchema.parse(body);
  const entry = customer.contracts.find(({ contract }) => contract.contractNo === contractNo);
  const account = customer.accounts.find((candidate) => candidate.accountId === accountId);
  return entry && account ? { ...fields, ...entry, account } : null;
}
