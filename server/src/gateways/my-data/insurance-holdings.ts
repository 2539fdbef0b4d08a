import Big from 'big.js';
import { z } from 'zod';
import { amountField, booleanField, createListField, currencyField } from './fields.js';
import { listIrpHoldings } from './irp-holdings.js';
import type { Holding, HoldingPolicy } from './my-data.types.js';
import type { Transfer } from './transfer.js';

const ACTIVE_STATUS = '02';
const KINDS_BY_TYPE: Record<string, HoldingPolicy['kind']> = {
  '01': 'death',
  '02': 'death',
  '04': 'accident',
  '05': 'cancer',
  '16': 'medical_expense',
};
const MONTH_COUNTS_BY_CYCLE: Record<string, number> = { '1M': 1, '2M': 2, '3M': 3, '6M': 6, '1Y': 12 };

const policySchema = z.object({
  insu_num: z.string(),
  is_consent: booleanField,
  prod_name: z.string(),
  insu_type: z.string(),
  insu_status: z.string(),
});
const policyListSchema = z.object({ insu_list: createListField(policySchema) });
const basicSchema = z.object({ face_amt: amountField, currency_code: currencyField });
const paymentSchema = z.object({ pay_amt: amountField, pay_cycle: z.string(), currency_code: currencyField });

export async function listInsuranceHoldings(transfer: Transfer): Promise<Holding[]> {
  const pages = await transfer.fetchList('insurances', policyListSchema);
  const policies = pages
    .flatMap((page) => page.insu_list)
    .filter((policy) => policy.is_consent === 'true' && policy.insu_status === ACTIVE_STATUS);
  const holdings: Holding[] = [];
  for (const policy of policies) {
    holdings.push(...(await readPolicy(transfer, policy)));
  }
  return [...holdings, ...(await listIrpHoldings(transfer))];
}

/** The standard has no surrender value, and coverage is not wealth, so the amount is 0. */
async function readPolicy(
  transfer: Transfer,
  { insu_num, prod_name, insu_type }: z.output<typeof policySchema>,
): Promise<Holding[]> {
  const [basic] = await transfer.fetchDetail('insurances/basic', { insu_num }, basicSchema);
  if (!basic) {
    return [];
  }
  const [payment] = await transfer.fetchDetail('insurances/payment', { insu_num }, paymentSchema);
  const policy = {
    kind: KINDS_BY_TYPE[insu_type] ?? 'other',
    coverageKrw: basic.currency_code === 'KRW' ? new Big(basic.face_amt).toFixed(0) : null,
    monthlyPremiumKrw: payment ? calculateMonthlyPremiumKrw(payment) : null,
  };
  return [{ key: insu_num, category: 'insurance', name: prod_name, amount: '0', currency: 'KRW', policy }];
}

/** Null for a single premium and for one in a foreign currency. */
function calculateMonthlyPremiumKrw({
  pay_amt,
  pay_cycle,
  currency_code,
}: z.output<typeof paymentSchema>): string | null {
  const monthCount = MONTH_COUNTS_BY_CYCLE[pay_cycle];
  return monthCount && currency_code === 'KRW' ? new Big(pay_amt).div(monthCount).toFixed(0) : null;
}
