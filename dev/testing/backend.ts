import { randomUUID } from 'node:crypto';
import type { paths } from '@ondam/app/src/api/schema';
import type { PersonalDetails, Tokens } from '@ondam/app/src/api/types';
import createClient from 'openapi-fetch';
import { enrollPerson } from '../src/enrollPerson';
import { FakeServerClient } from '../src/FakeServerClient';

export const PIN = '135790';
export const WRONG_PIN = '246801';

export const API_URL = `${process.env.TEST_SERVER_URL}/api`;
export const fakeServer = new FakeServerClient(`${process.env.TEST_FAKE_SERVER_URL}`);

export type PortfolioName = 'full' | 'loan' | 'insurance' | 'due-soon' | 'overdue' | 'empty';

export interface Customer extends PersonalDetails {
  ci: string;
}

interface MemberRecords {
  failedLoginCount: number;
  requestedTransactions: { kind: string; amountKrw: string; state: string }[];
}

/** A new person whom the core system knows and who has not joined. */
export function createCustomer(portfolio: PortfolioName): Promise<Customer> {
  return fakeServer.sendRequest('/test/customers', { portfolio });
}

/** Joins, or signs in on a further device. `fetch` lets a browser test keep the cookies. */
export function enrollCustomer(
  person: Customer,
  platform: 'ios' | 'web' = 'ios',
  fetch?: (request: Request) => Promise<Response>,
): Promise<Tokens> {
  const device = { deviceId: randomUUID(), deviceName: platform === 'web' ? 'Windows' : 'iPhone 18', platform };
  return enrollPerson(createClient<paths>({ baseUrl: API_URL, fetch }), fakeServer, { person, pin: PIN, device });
}

/** Resolves with null when the customer has no User. */
export function getMemberRecords({ ci }: Customer): Promise<MemberRecords | null> {
  return fakeServer.sendRequest(`/test/member-records?ci=${encodeURIComponent(ci)}`);
}

/** The amounts that the core system executed at this API's request. */
export async function listExecutedAmounts({ ci }: Customer): Promise<string[]> {
  const { items } = await fakeServer.sendRequest<{ items: { amountKrw: string }[] }>(
    `/control/payments?ci=${encodeURIComponent(ci)}`,
  );
  return items.map(({ amountKrw }) => amountKrw);
}

export async function injectFault({ ci }: Customer, route: string, mode: 'error' | 'lost_response'): Promise<void> {
  await fakeServer.sendRequest('/control/faults', { ci, route, mode });
}

export async function changePrepaymentFee({ ci }: Customer, prepaymentFeeRatePct: string): Promise<void> {
  await fakeServer.sendRequest('/control/fee-changes', { ci, prepaymentFeeRatePct });
}

/** Runs the customer's queued jobs now instead of at their scheduled time. */
export async function runJobs({ ci }: Customer): Promise<void> {
  await fakeServer.sendRequest('/test/job-runs', { ci });
}
