import Big from 'big.js';
import { z } from 'zod';

export const krwSchema = z.string().regex(/^(0|[1-9]\d{0,14})$/, 'expected whole won as a string of up to 15 digits');

export const positiveKrwSchema = z
  .string()
  .regex(/^[1-9]\d{0,11}$/, 'expected a positive whole won amount as a string of up to 12 digits');

/** A computed amount, which has no upper limit. */
export const signedKrwSchema = z.string().regex(/^-?\d+$/);

/** Rounds half away from zero. */
export function roundToWon(amount: Big | string): string {
  return new Big(amount).round().toFixed();
}

/** `amountsKrw` must be whole won. BigInt adds them several times as fast as Big. */
export function sumKrw(amountsKrw: string[]): Big {
  return new Big(String(amountsKrw.reduce((total, amountKrw) => total + BigInt(amountKrw), 0n)));
}

/** Replaces a negative amount with 0. */
export function clampToZero(amountKrw: Big): Big {
  return amountKrw.gt(0) ? amountKrw : new Big(0);
}
