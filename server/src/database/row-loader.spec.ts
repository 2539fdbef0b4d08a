import { expect, it, vi } from 'vitest';
import { createRowLoader } from './row-loader.js';

const ROWS = [
  { owner: 'a', name: 'first' },
  { owner: 'b', name: 'second' },
  { owner: 'a', name: 'third' },
];

function createLoader() {
  const findRows = vi.fn(async (owners) => ROWS.filter(({ owner }) => owners.includes(owner)));
  return { findRows, loadRows: createRowLoader(findRows, ({ owner }) => owner) };
}

it('gives each caller only the rows of its key, in order', async () => {
  const { loadRows } = createLoader();

  const results = await Promise.all(['b', 'none', 'a'].map(loadRows));

  expect(results.map((rows) => rows.map(({ name }) => name))).toEqual([['second'], [], ['first', 'third']]);
});

it('finds the rows of a key in upper case, as PostgreSQL does for a UUID', async () => {
  const { loadRows } = createLoader();

  expect(await loadRows('B')).toEqual([{ owner: 'b', name: 'second' }]);
});

it('runs one query for concurrent calls', async () => {
  const { findRows, loadRows } = createLoader();

  await Promise.all(['a', 'b', 'a'].map(loadRows));

  expect(findRows.mock.calls).toEqual([[['a', 'b']]]);
});

it('queries again for a later call', async () => {
  const { findRows, loadRows } = createLoader();
  await loadRows('a');

  await loadRows('a');

  expect(findRows).toHaveBeenCalledTimes(2);
});
