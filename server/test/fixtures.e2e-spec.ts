import { expect, it } from 'vitest';
import { addCustomer } from '../dev/fake-server/state.js';
import { publishCultureItem } from '../dev/fixtures/load-culture.js';
import { loadFixtures } from '../dev/fixtures/load-fixtures.js';
import { createPortfolio } from '../dev/fixtures/portfolios.js';
import { TEST_LOGINS } from '../dev/fixtures/test-logins.js';
import { User } from '../src/users/user.entity.js';
import { POEM } from './support/culture.js';
import { app, database, fakeState } from './support/stack.js';

it('creates the development members on an empty database', async () => {
  for (const login of TEST_LOGINS) {
    addCustomer(fakeState, login, createPortfolio(login.portfolio));
  }
  // An existing item skips the sample covers, which are slow to render.
  await publishCultureItem(app, POEM);

  await loadFixtures(app);

  expect(await database.count(User)).toBe(2);
});
