import Big from 'big.js';
import { z } from 'zod';
import { amountField, booleanField, createListField, currencyField } from './fields.js';
import { listIrpHoldings } from './irp-holdings.js';
import type { Holding } from './my-data.types.js';
import type { Transfer } from './transfer.js';

const accountSchema = z.object({ account_num: z.string(), is_consent: booleanField, account_name: z.string() });
const accountListSchema = z.object({ account_list: createListField(accountSchema) });
const cashSchema = z.object({ withholdings_amt: amountField, currency_code: currencyField });
const productListSchema = z.object({
  prod_list: createListField(z.object({ eval_amt: amountField.default('0'), currency_code: currencyField })),
});

export async function listInvestmentHoldings(transfer: Transfer): Promise<Holding[]> {
  const pages = await transfer.fetchList('accounts', accountListSchema);
  const accounts = pages.flatMap((page) => page.account_list).filter((account) => account.is_consent === 'true');
  const holdings: Holding[] = [];
  for (const account of accounts) {
    holdings.push(...(await readAccount(transfer, account)));
  }
  return [...holdings, ...(await listIrpHoldings(transfer))];
}

/** One holding per currency: the account's products and its cash. */
async function readAccount(
  transfer: Transfer,
  { account_num, account_name }: z.output<typeof accountSchema>,
): Promise<Holding[]> {
  const cashPages = await transfer.fetchDetail('accounts/basic', { account_num }, cashSchema);
  const productPages = await transfer.fetchDetail('accounts/products', { account_num }, productListSchema);
  const positions = [
    ...cashPages.map(({ withholdings_amt, currency_code }) => ({ eval_amt: withholdings_amt, currency_code })),
    ...productPages.flatMap((page) => page.prod_list),
  ];

  const totalsByCurrency = new Map<string, Big>();
  for (const { currency_code, eval_amt } of positions) {
    totalsByCurrency.set(currency_code, new Big(eval_amt).plus(totalsByCurrency.get(currency_code) ?? 0));
  }
  return [...totalsByCurrency].map(([currency, total]) => ({
    key: `${account_num}:${currency}`,
    category: 'investment',
    name: account_name,
    amount: total.toFixed(),
    currency,
  }));
}
