import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createWholeLifePolicy } from '../dev/fixtures/insurance-contracts.js';
import { createPolicyLoan } from '../dev/fixtures/loan-contracts.js';
import { getOverview, linkInstitutions, postAsset } from './support/assets.js';
import { createMember } from './support/members.js';
import { overrideContract } from './support/payments.js';
import { sendInParallel } from './support/stack.js';

const APARTMENT = { category: 'real_estate', name: '아파트', amount: '300000000', currency: 'KRW' };

describe('net worth', () => {
  it('is the assets minus loans and cards', async () => {
    const member = await createMember();
    await postAsset(member, { category: 'deposit', amount: '10000000' });
    await postAsset(member, { category: 'loan', amount: '3000000' });
    await postAsset(member, { category: 'card', amount: '500000' });

    expect(await getOverview(member)).toMatchObject({
      netWorthKrw: '6500000',
      assetsKrw: '10000000',
      debtsKrw: '3500000',
    });
  });

  it('is negative with only a loan', async () => {
    const member = await createMember({ contracts: [createPolicyLoan()] });

    expect((await getOverview(member)).netWorthKrw).toBe('-3100000');
  });

  it('counts a policy at its surrender value, not its coverage', async () => {
    const policy = overrideContract(createWholeLifePolicy(), { balanceKrw: '6200000', coverageKrw: '100000000' });

    expect((await getOverview(await createMember({ contracts: [policy] }))).netWorthKrw).toBe('6200000');
  });

  it('leaves out a closed contract', async () => {
    const member = await createMember({ contracts: [overrideContract(createPolicyLoan(), { status: 'closed' })] });

    expect((await getOverview(member)).items).toEqual([]);
  });
});

describe('manual assets', () => {
  it('edits one', async () => {
    const member = await createMember();
    const { body } = await postAsset(member);

    await member.put(`/assets/${body.id}`, APARTMENT).expect(200);

    expect((await getOverview(member)).items).toMatchObject([{ id: body.id, ...APARTMENT }]);
  });

  it('deletes one', async () => {
    const member = await createMember();
    const { body } = await postAsset(member);

    await member.delete(`/assets/${body.id}`).expect(204);

    expect((await getOverview(member)).items).toEqual([]);
  });

  it('stores a retried request once', async () => {
    const member = await createMember();
    const id = randomUUID();

    await sendInParallel(3, () => postAsset(member, { id }).expect(201));

    expect((await getOverview(member)).items).toHaveLength(1);
  });

  it("does not overwrite another member's asset through its id", async () => {
    const { body } = await postAsset(await createMember());

    expect((await postAsset(await createMember(), { id: body.id })).status).toBe(404);
  });

  it('refuses to edit a linked asset', async () => {
    const member = await createMember();
    await linkInstitutions(member);
    const { items } = await getOverview(member);

    expect((await member.put(`/assets/${items[0].id}`, APARTMENT)).status).toBe(404);
  });

  it.each([{ amount: '-1' }, { amount: 'NaN' }, { amount: '1'.repeat(13) }, { name: ' ' }, { name: '가'.repeat(51) }])(
    'refuses %j',
    async (overrides) => {
      expect((await postAsset(await createMember(), overrides)).status).toBe(400);
    },
  );
});
