import { describe, expect, it } from 'vitest';
import { transactionOutcomeSchema } from './core-transaction.schema.js';

describe('transactionOutcomeSchema', () => {
  it('reads a refusal with an unknown reason as declined', () => {
    const outcome = transactionOutcomeSchema.parse({ result: 'refused', reason: 'BANK_MAINTENANCE' });

    expect(outcome).toEqual({ result: 'refused', reason: 'TRANSACTION_DECLINED' });
  });
});
