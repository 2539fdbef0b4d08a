import pg from 'pg';
import { beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { createMedicalPolicy } from '../dev/fixtures/insurance-contracts.js';
import { linkInstitutions, postAsset } from './support/assets.js';
import { createDraft, postDocument } from './support/claims.js';
import { postIrpDraft } from './support/irp.js';
import { addDevice } from './support/members.js';
import { createPayer, overrideContract } from './support/payments.js';
import { TEST_START_TIME } from './support/stack.js';

const INSURERS = ['INSU000001', 'INSU000002', 'INSU000003', 'INSU000004'];

let smallMember;
let largeMember;

/** Has `rowCount` each of policies, connections, assets, schedule items, devices, drafts and documents. */
async function createMemberWithRows(rowCount: number) {
  const insurers = INSURERS.slice(0, rowCount);
  const member = await createPayer(
    ...insurers.map((contractNo) => overrideContract(createMedicalPolicy(), { contractNo })),
  );
  const claimId = await createDraft(member);
  await postIrpDraft(member).expect(201);
  await linkInstitutions(member, insurers);
  for (let index = 0; index < rowCount; index++) {
    await postAsset(member).expect(201);
    await member
      .post('/schedule', { title: '월세', date: '2027-01-09', repeat: 'monthly', amountKrw: '1' })
      .expect(201);
    await addDevice(member);
    await createDraft(member);
    await postDocument(member, claimId).expect(201);
  }
  return { ...member, claimId };
}

async function countQueries(member, path: string) {
  const query = vi.spyOn(pg.Client.prototype, 'query');
  onTestFinished(() => query.mockRestore());
  query.mockClear();
  await member.get(path.replace(':contractId', member.contractId).replace(':claimId', member.claimId)).expect(200);
  return query.mock.calls.length;
}

beforeAll(async () => {
  vi.setSystemTime(TEST_START_TIME);
  smallMember = await createMemberWithRows(1);
  largeMember = await createMemberWithRows(INSURERS.length);
});

it.each([
  '/action-items',
  '/assets',
  '/assets/history?range=all',
  '/auth-methods',
  '/claims',
  '/claims/:claimId',
  '/claims/policy-options?accidentDate=2027-01-02&treatmentType=outpatient',
  '/connections',
  '/contracts',
  '/contracts/:contractId/transactions',
  '/coverage',
  '/devices',
  '/irp',
  '/login-records',
  '/notifications',
  '/retirement',
  '/schedule',
  '/schedule/due-dates',
  '/schedule/shortfall',
  '/schedule/upcoming',
  '/tax-credit',
])('GET %s runs as many queries for more rows', async (path) => {
  const smallCount = await countQueries(smallMember, path);

  const largeCount = await countQueries(largeMember, path);

  expect(smallCount).toBeGreaterThan(0);
  expect(largeCount).toBe(smallCount);
});
