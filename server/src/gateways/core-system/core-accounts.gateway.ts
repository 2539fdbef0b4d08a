import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { CoreSystemClient } from './core-system.client.js';

export interface BankAccount {
  bankCode: string;
  accountNumber: string;
}

/** A bank account, or a payment account that the core system has registered. */
export type DepositTarget = BankAccount | { accountId: string };

export const bankSchema = z.object({ bankCode: z.string(), bankName: z.string(), bankNameEn: z.string() });
const bankListSchema = z.object({ items: z.array(bankSchema) });

const coreAccountSchema = bankSchema.extend({
  accountId: z.string().min(1),
  lastFourDigits: z.string().length(4),
  isDefault: z.boolean(),
});
const coreAccountListSchema = z.object({ items: z.array(coreAccountSchema) });

const holderCheckSchema = z.object({ result: z.enum(['match', 'mismatch', 'not_found', 'already_registered']) });
const depositReceiptSchema = z.object({ depositId: z.string() });

export type Bank = z.output<typeof bankSchema>;
export type CoreAccount = z.output<typeof coreAccountSchema>;
export type HolderCheck = z.output<typeof holderCheckSchema>;

@Injectable()
export class CoreAccountsGateway {
  constructor(private readonly client: CoreSystemClient) {}

  async listBanks(): Promise<Bank[]> {
    const { items } = await this.client.sendRequest({ method: 'GET', path: '/banks', responseSchema: bankListSchema });
    return items;
  }

  async listAccounts(ci: string): Promise<CoreAccount[]> {
    const { items } = await this.client.sendRequest({
      method: 'GET',
      path: '/payment-accounts',
      ci,
      responseSchema: coreAccountListSchema,
    });
    return items;
  }

  checkHolder(ci: string, account: BankAccount): Promise<HolderCheck> {
    return this.client.sendRequest({
      method: 'POST',
      path: '/holder-checks',
      ci,
      body: account,
      responseSchema: holderCheckSchema,
    });
  }

  /** Deposits 1 won. `senderName` appears on the holder's bank statement. */
  async sendVerificationDeposit(ci: string, target: DepositTarget, senderName: string): Promise<void> {
    await this.client.sendRequest({
      method: 'POST',
      path: '/verification-deposits',
      ci,
      body: { ...target, senderName },
      responseSchema: depositReceiptSchema,
    });
  }

  /** Idempotent: registering an account again returns the existing registration. */
  registerAccount(ci: string, account: BankAccount): Promise<CoreAccount> {
    return this.client.sendRequest({
      method: 'POST',
      path: '/payment-accounts',
      ci,
      body: account,
      responseSchema: coreAccountSchema,
    });
  }
}
