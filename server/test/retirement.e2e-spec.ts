import { describe, expect, it } from 'vitest';
import { createPortfolio } from '../dev/fixtures/portfolios.js';
import { User } from '../src/users/user.entity.js';
import { postAsset } from './support/assets.js';
import { createMember } from './support/members.js';
import { database } from './support/stack.js';

const GOAL = { targetAge: 60, targetMonthlyKrw: '2000000', publicPensionMonthlyKrw: '0' };

function setBirthDate({ userId }, birthDate: string) {
  return database.update(User, { id: userId }, { birthDate });
}

describe('retirement readiness', () => {
  it('counts pensions and investments, from contracts and from assets', async () => {
    const member = await createMember(createPortfolio('full'));
    await postAsset(member, { category: 'pension', amount: '1000000' });
    await postAsset(member, { category: 'investment', amount: '50000' });
    await postAsset(member, { category: 'deposit', amount: '7' });

    const { body } = await member.post('/retirement', GOAL).expect(201);

    expect(body).toMatchObject({ pensionKrw: '47820000', investmentKrw: '19000000' });
  });

  it('recomputes a saved plan from the current assets', async () => {
    const member = await createMember();
    await member.post('/retirement', GOAL);

    await postAsset(member, { category: 'pension', amount: '120000000' });

    expect((await member.get('/retirement')).body).toMatchObject({ isSaved: true, plan: { readinessPct: 17 } });
  });

  it('does not save a preview', async () => {
    const member = await createMember();

    await member.post('/retirement/preview', GOAL).expect(200);

    expect((await member.get('/retirement')).body.isSaved).toBe(false);
  });

  it('moves a target age that the member has reached', async () => {
    const member = await createMember();
    await member.post('/retirement', GOAL);

    await setBirthDate(member, '1966-01-01');

    expect((await member.get('/retirement')).body).toMatchObject({ isSaved: false, plan: { targetAge: 62 } });
  });

  it('has no plan from age 80', async () => {
    const member = await createMember();

    await setBirthDate(member, '1947-01-08');

    expect((await member.get('/retirement')).body).toMatchObject({ currentAge: 80, plan: null });
  });
});
