import { z } from 'zod';
import { amountField, createListField, dateField, parseCompactDate } from './fields.js';
import type { Holding } from './my-data.types.js';
import type { Transfer } from './transfer.js';

const paymentListSchema = z.object({
  pay_list: createListField(z.object({ pay_due_date: dateField, pay_amt: amountField })),
});

/** A bill has no name or number of its own. */
export async function listCardHoldings(transfer: Transfer): Promise<Holding[]> {
  const pages = await transfer.fetchList('payments', paymentListSchema);
  return pages
    .flatMap((page) => page.pay_list)
    .map((payment, index) => ({
      key: `payment:${index}`,
      category: 'card',
      name: transfer.institution.name,
      nameEn: transfer.institution.nameEn,
      amount: payment.pay_amt,
      currency: 'KRW',
      dueDate: parseCompactDate(payment.pay_due_date),
    }));
}
