import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Any, type EntityManager, In, LessThan, MoreThan, Not, Repository } from 'typeorm';
import { getInstantAfter } from '../common/dates.js';
import { DomainError } from '../common/errors/domain-error.js';
import { createMemberRowLoader, createRowLoader } from '../database/row-loader.js';
import { isUniqueViolation } from '../database/unique-violation.js';
import type { CoreHistoryEntry } from '../gateways/core-system/core-contract.schema.js';
import { SYNC_INTERVAL_SECONDS } from '../gateways/my-data/sync-interval.js';
import { listSourceStates } from './transaction-state.js';
import { Transaction } from './transaction.entity.js';

const RECENT_TRANSACTION_COUNT = 20;
const DEBIT_KINDS: Transaction['kind'][] = ['premium', 'repayment', 'contribution', 'buy'];

export type NewTransaction = Pick<
  Transaction,
  | 'userId'
  | 'contractId'
  | 'idempotencyKey'
  | 'paymentAccountId'
  | 'kind'
  | 'amountKrw'
  | 'feeKrw'
  | 'dueDate'
  | 'securityStep'
>;

type NewPayout = Pick<Transaction, 'claimId' | 'userId' | 'contractId' | 'paymentAccountId' | 'amountKrw'>;

type StateChange = Pick<Transaction, 'state'> &
  Partial<Pick<Transaction, 'receiptNo' | 'balanceAfterKrw' | 'failureReason'>>;

@Injectable()
export class TransactionsService {
  private readonly loadPendingTransactions = createMemberRowLoader(this.transactions, {
    where: { state: 'pending', kind: Not('payout') },
  });
  private readonly loadRecentDebits = createRowLoader(
    (userIds) =>
      this.transactions.findBy({
        userId: Any(userIds),
        state: 'done',
        kind: In(DEBIT_KINDS),
        at: MoreThan(getInstantAfter(-SYNC_INTERVAL_SECONDS)),
      }),
    ({ userId }) => userId,
  );

  constructor(@InjectRepository(Transaction) private readonly transactions: Repository<Transaction>) {}

  async getTransaction(userId: string, id: string): Promise<Transaction> {
    const transaction = await this.transactions.findOneBy({ id, userId });
    if (!transaction) {
      throw new DomainError('NOT_FOUND', `Transaction ${id} not found`);
    }
    return transaction;
  }

  findByIdempotencyKey(userId: string, idempotencyKey: string): Promise<Transaction | null> {
    return this.transactions.findOneBy({ userId, idempotencyKey });
  }

  listRecentTransactions(userId: string, contractId: string): Promise<Transaction[]> {
    return this.transactions.find({
      where: { userId, contractId },
      order: { at: 'DESC', receiptNo: 'DESC' },
      take: RECENT_TRANSACTION_COUNT,
    });
  }

  /** What the member paid on any channel within `SYNC_INTERVAL_SECONDS`, which a linked balance may not include yet. */
  listRecentDebits(userId: string): Promise<Transaction[]> {
    return this.loadRecentDebits(userId);
  }

  /** Payouts are excluded here and below: they block no payment, and their claim settles them. */
  listPendingTransactions(userId: string): Promise<Transaction[]> {
    return this.loadPendingTransactions(userId);
  }

  hasPendingTransaction(manager: EntityManager, userId: string): Promise<boolean> {
    return manager.existsBy(Transaction, { userId, state: 'pending', kind: Not('payout') });
  }

  listPendingCreatedBefore(instant: Date): Promise<Transaction[]> {
    return this.transactions.findBy({ state: 'pending', kind: Not('payout'), at: LessThan(instant) });
  }

  listPendingPayouts(): Promise<Transaction[]> {
    return this.transactions.findBy({ state: 'pending', kind: 'payout' });
  }

  insertPendingPayout(manager: EntityManager, fields: NewPayout): Promise<Transaction> {
    return manager.save(
      manager.create(Transaction, { ...fields, kind: 'payout', feeKrw: '0', state: 'pending', at: new Date() }),
    );
  }

  async insertPendingTransaction(manager: EntityManager, fields: NewTransaction): Promise<Transaction> {
    try {
      return await manager.save(manager.create(Transaction, { ...fields, state: 'pending', at: new Date() }));
    } catch (error) {
      const message = `contractId ${fields.contractId} or its Idempotency-Key has a concurrent transaction`;
      throw isUniqueViolation(error) ? new DomainError('TRANSACTION_ALREADY_PENDING', message) : error;
    }
  }

  /** Returns false, and does nothing, when the transition table forbids the change. */
  async changeState(manager: EntityManager, id: string, change: StateChange): Promise<boolean> {
    const { affected } = await manager.update(Transaction, { id, state: In(listSourceStates(change.state)) }, change);
    return affected === 1;
  }

  /** Skips entries that are stored already, by transaction id or by receipt number. */
  async importHistory(
    manager: EntityManager,
    owner: Pick<Transaction, 'userId' | 'contractId'>,
    history: CoreHistoryEntry[],
  ): Promise<void> {
    const rows = history.map(({ transactionId, at, ...fields }) =>
      manager.create(Transaction, {
        ...fields,
        ...owner,
        id: transactionId ?? undefined,
        state: 'done',
        at: new Date(at),
      }),
    );
    await manager.createQueryBuilder().insert().into(Transaction).values(rows).orIgnore().updateEntity(false).execute();
  }
}
