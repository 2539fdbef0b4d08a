import Big from 'big.js';
import type { FakeHolding } from '../../fixtures/holdings.js';

interface ListResource {
  listField: string;
  kinds: FakeHolding['kind'][];
  describeHolding: (holding: FakeHolding) => object;
}

const BANK_ACCOUNT_TYPES: Partial<Record<FakeHolding['kind'], string>> = {
  deposit: '1001',
  overdraft: '1001',
  fund: '2001',
  loan: '3170',
};

const IRP_LIST: ListResource = {
  listField: 'irp_list',
  kinds: ['irp'],
  describeHolding: ({ number, name }) => ({ account_num: number, prod_name: name, is_consent: 'true' }),
};

/** Keyed by `<industry>/<resource>`. */
export const LIST_RESOURCES: Record<string, ListResource> = {
  'bank/accounts': {
    listField: 'account_list',
    kinds: ['deposit', 'overdraft', 'fund', 'loan'],
    describeHolding: ({ kind, number, name }) => ({
      account_num: number,
      prod_name: name,
      is_consent: 'true',
      is_minus: String(kind === 'overdraft'),
      account_type: BANK_ACCOUNT_TYPES[kind],
      account_status: '01',
    }),
  },
  'card/payments': {
    listField: 'pay_list',
    kinds: ['card'],
    describeHolding: ({ amount, dueDate }) => ({ pay_amt: amount, pay_due_date: dueDate?.replaceAll('-', '') }),
  },
  'invest/accounts': {
    listField: 'account_list',
    kinds: ['securities'],
    describeHolding: ({ number, name }) => ({ account_num: number, account_name: name, is_consent: 'true' }),
  },
  'insu/insurances': {
    listField: 'insu_list',
    kinds: ['insurance'],
    describeHolding: ({ number, name, insuranceType = '99' }) => ({
      insu_num: number,
      prod_name: name,
      is_consent: 'true',
      insu_type: insuranceType,
      insu_status: '02',
    }),
  },
  'bank/irps': IRP_LIST,
  'invest/irps': IRP_LIST,
  'insu/irps': IRP_LIST,
};

function describeValuation({ amount, currency }: FakeHolding): object {
  return { eval_amt: amount, currency_code: currency };
}

export const DETAIL_RESOURCES: Record<string, (holding: FakeHolding) => object> = {
  'bank/accounts/deposit/detail': ({ amount, currency }) => ({
    detail_list: [{ balance_amt: new Big(amount).toFixed(3), currency_code: currency }],
  }),
  'bank/accounts/loan/detail': ({ kind, amount, dueDate }) => ({
    balance_amt: kind === 'overdraft' && !amount.startsWith('-') ? '0' : new Big(amount).abs().toFixed(3),
    next_repay_date: dueDate?.replaceAll('-', ''),
  }),
  'bank/accounts/invest/detail': describeValuation,
  'invest/accounts/basic': ({ cash = '0', currency }) => ({ withholdings_amt: cash, currency_code: currency }),
  'invest/accounts/products': (holding) => ({ prod_list: [describeValuation(holding)] }),
  'insu/insurances/basic': ({ amount, currency }) => ({ face_amt: amount, currency_code: currency }),
  'insu/insurances/payment': ({ premium = '0' }) => ({ pay_amt: premium, pay_cycle: '1M' }),
  'bank/irps/basic': describeValuation,
  'invest/irps/basic': describeValuation,
  'insu/irps/basic': describeValuation,
};
