import { type Customer, fakeServer, PIN, runJobs } from './backend';

/** A failing institution is tried three times before its connection shows the error. */
const SYNC_ATTEMPT_COUNT = 3;
const DEPOSIT_BANK = 'BANK000901';

interface PersonalData {
  assetCount: number;
  connectionCount: number;
  scheduleItemCount: number;
  deletionStates: ('received' | 'done')[];
}

export async function finishSyncs(customer: Customer): Promise<void> {
  for (let attempt = 0; attempt < SYNC_ATTEMPT_COUNT; attempt++) {
    await runJobs(customer);
  }
}

export async function linkInstitutions(customer: Customer, institutionCodes: string[]): Promise<void> {
  await fakeServer.sendRequest('/test/connections', { ci: customer.ci, pin: PIN, institutionCodes });
  await runJobs(customer);
}

/** Gives the customer one deposit of `amount` won at `DEPOSIT_BANK`. */
export async function setDeposit({ ci }: Customer, amount: string): Promise<void> {
  const holdings = [{ kind: 'deposit', number: '1', name: '한빛 급여통장', amount }];
  await fakeServer.sendRequest('/control/mydata', { ci, institutionCode: DEPOSIT_BANK, holdings });
}

export async function linkDeposit(customer: Customer, amount: string): Promise<void> {
  await setDeposit(customer, amount);
  await linkInstitutions(customer, [DEPOSIT_BANK]);
}

/** `rspCode` null lets the institution answer again. */
export async function setInstitutionFailure(
  { ci }: Customer,
  institutionCode: string,
  rspCode: string | null,
): Promise<void> {
  await fakeServer.sendRequest('/control/mydata', { ci, institutionCode, failure: rspCode && { rspCode } });
}

/** A negative `remainingDayCount` makes the consent expired. */
export async function setConsentEnd(
  { ci }: Customer,
  institutionCode: string,
  remainingDayCount: number,
): Promise<void> {
  await fakeServer.sendRequest('/test/consent-ends', { ci, institutionCode, remainingDayCount });
}

/** Adds three manual assets and a yearly schedule item. */
export async function addSampleAssets({ ci }: Customer): Promise<void> {
  await fakeServer.sendRequest('/test/sample-assets', { ci });
}

/** Adds a snapshot for each of the last `dayCount` days. */
export async function addNetWorthHistory({ ci }: Customer, dayCount: number): Promise<void> {
  await fakeServer.sendRequest('/test/net-worth-history', { ci, dayCount });
}

/** Call it before the customer joins, when the contracts are copied. */
export async function setYearlyContribution({ ci }: Customer, amountKrw: string): Promise<void> {
  await fakeServer.sendRequest('/test/yearly-contributions', { ci, amountKrw });
}

export async function setBirthDate({ ci }: Customer, birthDate: string): Promise<void> {
  await fakeServer.sendRequest('/test/birth-dates', { ci, birthDate });
}

export function getPersonalData({ ci }: Customer): Promise<PersonalData> {
  return fakeServer.sendRequest(`/test/personal-data?ci=${encodeURIComponent(ci)}`);
}
