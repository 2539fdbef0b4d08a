import { describe, expect, it } from 'vitest';
import { createMember, postPin, WRONG_PIN } from './support/members.js';
import { sendInParallel } from './support/stack.js';

describe('GET /login-records', () => {
  it('pages through records that share one instant without gap or repeat', async () => {
    const member = await createMember();
    await sendInParallel(24, () => postPin(member, WRONG_PIN));

    const { body: firstPage } = await member.get('/login-records');
    const { body: secondPage } = await member.get(`/login-records?cursor=${firstPage.nextCursor}`);

    expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(25);
    expect(secondPage).toMatchObject({ items: { length: 5 }, nextCursor: null });
  });
});
