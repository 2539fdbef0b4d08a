import { Injectable } from '@nestjs/common';
import { CoreSystemClient } from './core-system.client.js';
import {
  type CorePayoutRequest,
  type CoreQuoteRequest,
  type CoreTransactionRequest,
  type QuoteOutcome,
  quoteOutcomeSchema,
  type TransactionOutcome,
  transactionOutcomeSchema,
  type TransactionStatus,
  transactionStatusSchema,
} from './core-transaction.schema.js';

@Injectable()
export class CoreTransactionsGateway {
  constructor(private readonly client: CoreSystemClient) {}

  requestQuote(ci: string, request: CoreQuoteRequest): Promise<QuoteOutcome> {
    return this.client.sendRequest({
      method: 'POST',
      path: '/quotes',
      ci,
      body: request,
      responseSchema: quoteOutcomeSchema,
    });
  }

  /** Idempotent: the core system executes each `transactionId` once and repeats its outcome. */
  submitTransaction(ci: string, transactionId: string, request: CoreTransactionRequest): Promise<TransactionOutcome> {
    return this.client.sendRequest({
      method: 'PUT',
      path: `/transactions/${transactionId}`,
      ci,
      body: request,
      responseSchema: transactionOutcomeSchema,
    });
  }

  /** Idempotent, like `submitTransaction`. */
  submitPayout(ci: string, transactionId: string, request: CorePayoutRequest): Promise<TransactionOutcome> {
    return this.client.sendRequest({
      method: 'PUT',
      path: `/payouts/${transactionId}`,
      ci,
      body: request,
      responseSchema: transactionOutcomeSchema,
    });
  }

  getTransactionStatus(ci: string, transactionId: string): Promise<TransactionStatus> {
    return this.client.sendRequest({
      method: 'GET',
      path: `/transactions/${transactionId}`,
      ci,
      responseSchema: transactionStatusSchema,
    });
  }
}
