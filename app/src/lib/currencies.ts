/** Offered first and by name. Any other currency with a rate follows under its code. */
const NAMED_CURRENCIES = [
  'KRW',
  'USD',
  'JPY',
  'EUR',
  'CNY',
  'GBP',
  'AUD',
  'CAD',
  'HKD',
  'SGD',
  'THB',
  'CHF',
  'NZD',
  'IDR',
  'MYR',
  'AED',
  'SAR',
  'KWD',
  'BHD',
  'BND',
  'DKK',
  'NOK',
  'SEK',
] as const;

const DEFAULT_FRACTION_DIGIT_COUNT = 2;
const FRACTION_DIGIT_COUNTS: Record<string, number> = { KRW: 0, JPY: 0, BHD: 3, KWD: 3 };

type NamedCurrency = (typeof NAMED_CURRENCIES)[number];

export function isNamedCurrency(currency: string): currency is NamedCurrency {
  return NAMED_CURRENCIES.some((namedCurrency) => namedCurrency === currency);
}

export function sortCurrencies(currencies: string[]): string[] {
  return [
    ...NAMED_CURRENCIES.filter((currency) => currencies.includes(currency)),
    ...currencies.filter((currency) => !isNamedCurrency(currency)),
  ];
}

export function getFractionDigitCount(currency: string): number {
  return FRACTION_DIGIT_COUNTS[currency] ?? DEFAULT_FRACTION_DIGIT_COUNT;
}
