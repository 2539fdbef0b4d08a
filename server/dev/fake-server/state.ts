import { createHash } from 'node:crypto';
import type { ApprovalState } from '../../src/gateways/certificate-provider/certificate-provider.gateway.js';
import type { BankAccount } from '../../src/gateways/core-system/core-accounts.gateway.js';
import type { CoreContractWithHistory } from '../../src/gateways/core-system/core-contracts.gateway.js';
import type { TransactionOutcome } from '../../src/gateways/core-system/core-transaction.schema.js';
import type { PersonalDetails } from '../../src/gateways/identity/identity.gateway.js';
import type { SmsMessage } from '../../src/gateways/sms/sms.gateway.js';
import type { MyDataAccount } from './my-data/accounts.js';
import { type AuthorityState, createAuthority } from './pki/authority.js';

const MAX_MESSAGE_COUNT = 500;

export interface FakeAccount extends BankAccount {
  accountId: string;
  balanceKrw: string;
}

export interface Portfolio {
  contracts: CoreContractWithHistory[];
  accounts: FakeAccount[];
}

export interface Customer extends Portfolio {
  phone: string;
  /** Newest first. */
  cardSerials: string[];
  outcomesByTransactionId: Record<string, TransactionOutcome>;
  /** Keyed by institution code. */
  myDataAccounts?: Record<string, MyDataAccount>;
}

interface SentMessage extends SmsMessage {
  sentAt: string;
}

export interface FakeApproval {
  requestId: string;
  phone: string;
  ci: string;
  state: ApprovalState;
  isVerified: boolean;
}

/** Everything that the fake external systems remember. It must stay JSON-serializable. */
export interface FakeState {
  /** Newest first. */
  messages: SentMessage[];
  customersByCi: Record<string, Customer>;
  receiptCount: number;
  approvals: FakeApproval[];
  authority: AuthorityState;
  /** Replaces the answer to every exchange rate request. */
  exchangeRateResponse?: unknown;
}

/** Generating its RSA key is slow, so the test files of one process share it. */
let sharedAuthority: Promise<AuthorityState> | undefined;

export async function createEmptyState(): Promise<FakeState> {
  sharedAuthority ??= createAuthority();
  return { messages: [], customersByCi: {}, receiptCount: 0, approvals: [], authority: await sharedAuthority };
}

/** The same name and birth date are the same person, whatever the phone number. */
export function deriveCi({ name, birthDate }: Pick<PersonalDetails, 'name' | 'birthDate'>): string {
  return createHash('sha512').update(`${name}|${birthDate}`).digest('base64');
}

export function getOrCreateCustomer(state: FakeState, ci: string): Customer {
  state.customersByCi[ci] ??= { phone: '', cardSerials: [], contracts: [], accounts: [], outcomesByTransactionId: {} };
  return state.customersByCi[ci];
}

export function addCustomer(state: FakeState, person: PersonalDetails, portfolio: Portfolio): Customer {
  return Object.assign(getOrCreateCustomer(state, deriveCi(person)), portfolio, { phone: person.phone });
}

export function addMessage(state: FakeState, message: SmsMessage): void {
  state.messages = [{ ...message, sentAt: new Date().toISOString() }, ...state.messages].slice(0, MAX_MESSAGE_COUNT);
}
