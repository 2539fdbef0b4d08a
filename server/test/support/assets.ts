import { getMyDataAccount } from '../../dev/fake-server/my-data/accounts.js';
import { ExchangeRatesService } from '../../src/exchange-rates/exchange-rates.service.js';
import { PIN } from './members.js';
import { advanceClock, app, fakeState, runDueJobs } from './stack.js';

export const BANK = 'BANK000901';
export const EIGHT_INSTITUTIONS = [
  BANK,
  'BANK000902',
  'BANK000903',
  'BANK000904',
  'CARD000001',
  'INVS000001',
  'INVS000002',
  'INSU000001',
];

export function refreshRates() {
  return app.get(ExchangeRatesService).refreshRates();
}

export function postAsset(member, overrides = {}) {
  return member.post('/assets', {
    category: 'vehicle',
    name: '우리 집 차',
    amount: '14500000',
    currency: 'KRW',
    ...overrides,
  });
}

export async function getOverview(member) {
  const { body } = await member.get('/assets').expect(200);
  return body;
}

export function getInstitutionAccount({ ci }, institutionCode = BANK) {
  return getMyDataAccount(fakeState, ci, institutionCode);
}

export function createDeposit(number: string, amount: string, overrides = {}) {
  return { kind: 'deposit', number, name: `통장 ${number}`, amount, ...overrides };
}

export function postConsent(member, institutionCodes = [BANK], overrides = {}) {
  return member.post('/connections', { institutionCodes, pin: PIN, ...overrides });
}

/** Runs the syncs through all of their retries. */
export async function finishSyncs() {
  await runDueJobs();
  for (const retryDelaySeconds of [1, 3]) {
    advanceClock(retryDelaySeconds);
    await runDueJobs();
  }
}

export async function linkInstitutions(member, institutionCodes = [BANK]) {
  const { body } = await postConsent(member, institutionCodes).expect(201);
  await runDueJobs();
  return body.items;
}

export function linkHoldings(member, holdings, institutionCode = BANK) {
  getInstitutionAccount(member, institutionCode).holdings = holdings;
  return linkInstitutions(member, [institutionCode]);
}

export async function refreshConnections(member) {
  await member.post('/connections/sync').expect(202);
  await finishSyncs();
}
