import { z } from 'zod';
import { createHoldings, fakeHoldingSchema } from '../../fixtures/holdings.js';
import { type FakeState, getOrCreateCustomer } from '../state.js';

export const myDataSettingsSchema = z.object({
  /** Null if the person is no customer of the institution. */
  holdings: z.array(fakeHoldingSchema).nullable(),
  /** Answers this page of every list, or of `resource` only, with `rspCode` until it is set to null. */
  failure: z
    .object({ rspCode: z.string(), pageNumber: z.int().default(1), resource: z.string().optional() })
    .nullable(),
});

/** One person at one institution. */
export interface MyDataAccount extends z.output<typeof myDataSettingsSchema> {
  accessToken: string | null;
  /** Null before a consent and after its revocation. */
  refreshToken: string | null;
  /** The `x-api-type` of the latest holdings call. */
  lastTransferType: string | null;
  requestCount: number;
}

export function getMyDataAccount(state: FakeState, ci: string, institutionCode: string): MyDataAccount {
  const accounts = (getOrCreateCustomer(state, ci).myDataAccounts ??= {});
  accounts[institutionCode] ??= {
    holdings: createHoldings(institutionCode),
    failure: null,
    accessToken: null,
    refreshToken: null,
    lastTransferType: null,
    requestCount: 0,
  };
  return accounts[institutionCode];
}

export function findAccountByToken(
  state: FakeState,
  institutionCode: string,
  token: string,
): MyDataAccount | undefined {
  return Object.values(state.customersByCi)
    .map(({ myDataAccounts }) => myDataAccounts?.[institutionCode])
    .find((account) => account?.accessToken === token || account?.refreshToken === token);
}
