import Big from 'big.js';
import { roundToWon } from '../common/money.js';
import type { DailyRate } from '../gateways/exchange-rates/exchange-rate.gateway.js';

export function convertToKrw(amount: string, { rateKrw, unitCount }: Omit<DailyRate, 'currency'>): string {
  return roundToWon(new Big(amount).times(rateKrw).div(unitCount));
}
