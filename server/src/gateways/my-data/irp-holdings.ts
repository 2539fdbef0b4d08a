import { z } from 'zod';
import { amountField, booleanField, createListField } from './fields.js';
import type { Holding } from './my-data.types.js';
import type { Transfer } from './transfer.js';

const irpListSchema = z.object({
  irp_list: createListField(z.object({ account_num: z.string(), is_consent: booleanField, prod_name: z.string() })),
});
const irpSchema = z.object({ eval_amt: amountField });

export async function listIrpHoldings(transfer: Transfer): Promise<Holding[]> {
  const pages = await transfer.fetchList('irps', irpListSchema);
  const irps = pages.flatMap((page) => page.irp_list).filter((irp) => irp.is_consent === 'true');
  const holdings: Holding[] = [];
  for (const { account_num, prod_name } of irps) {
    const [detail] = await transfer.fetchDetail('irps/basic', { account_num }, irpSchema);
    if (detail) {
      holdings.push({
        key: `${account_num}:irp`,
        category: 'pension',
        name: prod_name,
        amount: detail.eval_amt,
        currency: 'KRW',
      });
    }
  }
  return holdings;
}
