import { z } from 'zod';

export const INDUSTRIES = ['bank', 'card', 'invest', 'insu'] as const;
export type Industry = (typeof INDUSTRIES)[number];

export const CONSENT_SCOPES = ['all', 'deposits'] as const;
export type ConsentScope = (typeof CONSENT_SCOPES)[number];

/** Why a transfer runs. It is sent as `x-api-type`. */
export const TRANSFER_TYPES = ['user-consent', 'user-refresh', 'scheduled'] as const;
export type TransferType = (typeof TRANSFER_TYPES)[number];

export interface Institution {
  code: string;
  name: string;
  nameEn: string;
  industry: Industry;
}

export interface MyDataTokens {
  accessToken: string;
  refreshToken: string;
}

export interface HoldingPolicy {
  kind: 'death' | 'medical_expense' | 'cancer' | 'accident' | 'other';
  coverageKrw: string | null;
  monthlyPremiumKrw: string | null;
}

export interface Holding {
  /** Identifies the holding within its institution. It contains an account number. */
  key: string;
  category: 'deposit' | 'investment' | 'insurance' | 'pension' | 'loan' | 'card';
  name: string;
  nameEn?: string;
  amount: string;
  currency: string;
  dueDate?: string;
  policy?: HoldingPolicy;
}

/** The last answer to each request, which stays valid while the institution reports no change. */
export const responseCacheSchema = z.record(
  z.string(),
  z.object({ searchTimestamp: z.string(), pages: z.array(z.unknown()) }),
);
export type ResponseCache = z.output<typeof responseCacheSchema>;

export interface HoldingList {
  holdings: Holding[];
  responseCache: ResponseCache;
}

/** A result that the caller handles instead of retrying. */
export class MyDataRefusal extends Error {
  constructor(readonly reason: 'token_expired' | 'consent_ended' | 'not_a_customer') {
    super(`The institution refused the request: ${reason}`);
  }
}
