import { describe, expect, it } from 'vitest';
import {
  createLapsedAccidentPolicy,
  createMedicalPolicy,
  createWholeLifePolicy,
} from '../dev/fixtures/insurance-contracts.js';
import { finishSyncs, getInstitutionAccount, linkInstitutions, postConsent } from './support/assets.js';
import { createBorrower, createPayer } from './support/payments.js';

const CANCER_INSURER = 'INSU000001';
const MEDICAL_INSURER = 'INSU000002';
const CAR_INSURER = 'INSU000004';

async function getCoverage(member) {
  const { body } = await member.get('/coverage').expect(200);
  return body;
}

async function getKind(member, kind: string) {
  return (await getCoverage(member)).kinds.find((coverage) => coverage.kind === kind);
}

async function createLinkedMember(institutionCodes: string[]) {
  const member = await createPayer(createWholeLifePolicy(), createMedicalPolicy());
  await linkInstitutions(member, institutionCodes);
  return member;
}

describe('coverage', () => {
  it('totals each kind across own and linked policies', async () => {
    const { kinds } = await getCoverage(await createLinkedMember([CANCER_INSURER, MEDICAL_INSURER]));

    expect(kinds.map(({ kind, totalKrw }) => [kind, totalKrw])).toEqual([
      ['death', '100000000'],
      ['medical_expense', '100000000'],
      ['cancer', '60000000'],
      ['accident', '23300000'],
    ]);
  });

  it('totals the premiums of every policy, whatever its kind', async () => {
    const coverage = await getCoverage(await createLinkedMember([CANCER_INSURER, CAR_INSURER]));

    expect(coverage.monthlyPremiumKrw).toBe('262200');
  });

  it('reports an overlap only for medical expense', async () => {
    const { kinds } = await getCoverage(await createLinkedMember([CANCER_INSURER, MEDICAL_INSURER]));

    expect(kinds.filter(({ isOverlapping }) => isOverlapping)).toMatchObject([{ kind: 'medical_expense' }]);
  });

  it('reports no overlap for one medical policy', async () => {
    expect((await getKind(await createPayer(createMedicalPolicy()), 'medical_expense')).isOverlapping).toBe(false);
  });

  it('does not count a lapsed policy', async () => {
    const member = await createPayer(createLapsedAccidentPolicy());

    expect(await getKind(member, 'accident')).toMatchObject({ totalKrw: null, policies: [] });
  });

  it('does not count a loan installment as a premium', async () => {
    expect(await getCoverage(await createBorrower())).toMatchObject({ monthlyPremiumKrw: '0', policies: [] });
  });

  it('lists a linked policy that has no amount in won', async () => {
    const member = await createPayer(createMedicalPolicy());
    getInstitutionAccount(member, CANCER_INSURER).holdings[0].currency = 'USD';
    await linkInstitutions(member, [CANCER_INSURER]);

    expect(await getKind(member, 'cancer')).toMatchObject({
      totalKrw: null,
      policies: [{ productName: '늘봄 암보험', coverageKrw: null, insurer: { code: CANCER_INSURER } }],
    });
  });

  it('does not count a linked bank as an insurer', async () => {
    expect((await getCoverage(await createLinkedMember(['BANK000901']))).hasLinkedInsurer).toBe(false);
  });

  it.each([
    ['whose sync failed', '50001'],
    ['whose consent has ended', '40106'],
  ])('names only the insurer %s as outdated', async (_, rspCode) => {
    const member = await createPayer(createMedicalPolicy());
    getInstitutionAccount(member, CANCER_INSURER).failure = { rspCode, pageNumber: 1 };
    await postConsent(member, [CANCER_INSURER, MEDICAL_INSURER]).expect(201);

    await finishSyncs();

    expect((await getCoverage(member)).outdatedConnections).toMatchObject([{ institutionName: '늘봄생명' }]);
  });

  it('reports an insurer whose first sync has not finished', async () => {
    const member = await createPayer(createMedicalPolicy());
    await postConsent(member, [CANCER_INSURER]).expect(201);

    expect(await getCoverage(member)).toMatchObject({ hasLinkedInsurer: true, isSyncing: true });
  });
});
