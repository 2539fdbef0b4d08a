import Big from 'big.js';
import { z } from 'zod';
import { amountField, booleanField, createListField, currencyField, dateField, parseCompactDate } from './fields.js';
import { listIrpHoldings } from './irp-holdings.js';
import type { Holding } from './my-data.types.js';
import type { Transfer } from './transfer.js';

const ACCOUNT_TYPE_PREFIXES = { deposit: '1', fund: '2', loan: '3' };

const accountSchema = z.object({
  account_num: z.string(),
  seqno: z.string().optional(),
  is_consent: booleanField,
  is_minus: booleanField.optional(),
  prod_name: z.string(),
  account_type: z.string(),
});
const accountListSchema = z.object({ account_list: createListField(accountSchema) });
const depositSchema = z.object({
  detail_list: createListField(z.object({ currency_code: currencyField, balance_amt: amountField })),
});
const fundSchema = z.object({ currency_code: currencyField, eval_amt: amountField });
const loanSchema = z.object({
  currency_code: currencyField,
  balance_amt: amountField,
  next_repay_date: dateField.optional(),
});

type Account = z.output<typeof accountSchema>;

export async function listBankHoldings(transfer: Transfer): Promise<Holding[]> {
  const holdings: Holding[] = [];
  for (const account of await listAccounts(transfer)) {
    if (hasType(account, 'deposit')) {
      holdings.push(...(await readDeposit(transfer, account)));
    }
    if (hasType(account, 'fund')) {
      holdings.push(...(await readFund(transfer, account)));
    }
    if (hasType(account, 'loan') || account.is_minus === 'true') {
      holdings.push(...(await readLoan(transfer, account)));
    }
  }
  return [...holdings, ...(await listIrpHoldings(transfer))];
}

export async function listDepositHoldings(transfer: Transfer): Promise<Holding[]> {
  const holdings: Holding[] = [];
  for (const account of (await listAccounts(transfer)).filter((account) => hasType(account, 'deposit'))) {
    holdings.push(...(await readDeposit(transfer, account)));
  }
  return holdings;
}

async function listAccounts(transfer: Transfer): Promise<Account[]> {
  const pages = await transfer.fetchList('accounts', accountListSchema);
  return pages.flatMap((page) => page.account_list).filter((account) => account.is_consent === 'true');
}

function hasType(account: Account, type: keyof typeof ACCOUNT_TYPE_PREFIXES): boolean {
  return account.account_type.startsWith(ACCOUNT_TYPE_PREFIXES[type]);
}

function identifyAccount({ account_num, seqno }: Account): Record<string, string> {
  return seqno ? { account_num, seqno } : { account_num };
}

function createKey({ account_num, seqno }: Account, part: string): string {
  return `${account_num}:${seqno ?? ''}:${part}`;
}

/** The negative balance of an overdraft is left out, because its loan has the same debt. */
async function readDeposit(transfer: Transfer, account: Account): Promise<Holding[]> {
  const pages = await transfer.fetchDetail('accounts/deposit/detail', identifyAccount(account), depositSchema);
  return pages
    .flatMap((page) => page.detail_list)
    .filter((detail) => account.is_minus !== 'true' || new Big(detail.balance_amt).gt(0))
    .map((detail) => ({
      key: createKey(account, detail.currency_code),
      category: 'deposit',
      name: account.prod_name,
      amount: detail.balance_amt,
      currency: detail.currency_code,
    }));
}

async function readFund(transfer: Transfer, account: Account): Promise<Holding[]> {
  const pages = await transfer.fetchDetail('accounts/invest/detail', identifyAccount(account), fundSchema);
  return pages.map((detail) => ({
    key: createKey(account, 'fund'),
    category: 'investment',
    name: account.prod_name,
    amount: detail.eval_amt,
    currency: detail.currency_code,
  }));
}

async function readLoan(transfer: Transfer, account: Account): Promise<Holding[]> {
  const pages = await transfer.fetchDetail('accounts/loan/detail', identifyAccount(account), loanSchema);
  return pages.map((detail) => ({
    key: createKey(account, 'loan'),
    category: 'loan',
    name: account.prod_name,
    amount: detail.balance_amt,
    currency: detail.currency_code,
    dueDate: detail.next_repay_date && parseCompactDate(detail.next_repay_date),
  }));
}
