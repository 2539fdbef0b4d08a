import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type EntityManager, LessThan, Repository } from 'typeorm';
import { DomainError } from '../common/errors/domain-error.js';
import { type Bank, type CoreAccount, CoreAccountsGateway } from '../gateways/core-system/core-accounts.gateway.js';
import { PaymentAccount } from './payment-account.entity.js';

@Injectable()
export class PaymentAccountsService {
  constructor(
    @InjectRepository(PaymentAccount) private readonly accounts: Repository<PaymentAccount>,
    private readonly coreAccountsGateway: CoreAccountsGateway,
  ) {}

  listBanks(): Promise<Bank[]> {
    return this.coreAccountsGateway.listBanks();
  }

  listActiveAccounts(userId: string): Promise<PaymentAccount[]> {
    return this.accounts.find({
      where: { userId, isActive: true },
      order: { isDefault: 'DESC', bankCode: 'ASC', lastFourDigits: 'ASC' },
    });
  }

  async getActiveAccount(userId: string, id: string, manager?: EntityManager): Promise<PaymentAccount> {
    const account = await this.getReferencedAccount(userId, id, manager);
    if (!account.isActive) {
      throw new DomainError('NOT_FOUND', `Payment account ${id} was removed`);
    }
    return account;
  }

  /** Also returns an account that was removed after a transaction or claim referred to it. */
  async getReferencedAccount(
    userId: string,
    id: string,
    manager: EntityManager = this.accounts.manager,
  ): Promise<PaymentAccount> {
    const account = await manager.findOneBy(PaymentAccount, { id, userId });
    if (!account) {
      throw new DomainError('NOT_FOUND', `Payment account ${id} not found`);
    }
    return account;
  }

  async saveCoreAccount(manager: EntityManager, userId: string, coreAccount: CoreAccount): Promise<PaymentAccount> {
    const { accountId: coreAccountId, ...fields } = coreAccount;
    const account = { ...fields, userId, coreAccountId, isActive: true, syncedAt: new Date() };
    await manager.upsert(PaymentAccount, account, ['userId', 'coreAccountId']);
    return manager.findOneByOrFail(PaymentAccount, { userId, coreAccountId });
  }

  /** Keeps an account that was added after `requestedAt`, which `coreAccounts` cannot contain. */
  async replaceAccounts(
    manager: EntityManager,
    userId: string,
    coreAccounts: CoreAccount[],
    requestedAt: Date,
  ): Promise<void> {
    await manager.update(PaymentAccount, { userId, syncedAt: LessThan(requestedAt) }, { isActive: false });
    for (const coreAccount of coreAccounts) {
      await this.saveCoreAccount(manager, userId, coreAccount);
    }
  }
}
