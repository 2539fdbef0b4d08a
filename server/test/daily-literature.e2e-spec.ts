import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { DailyAssignment } from '../src/culture/daily-assignment.entity.js';
import { createItem, deleteItemsBeforeEach, listTitles, POEM, postImport, putItem } from './support/culture.js';
import { advanceClock, api, database, sendInParallel } from './support/stack.js';
import { createSignedInStaff } from './support/staff.js';

let editor;

function publishPoems(titles: string[]) {
  return postImport(
    editor,
    titles.map((title) => ({ ...POEM, title })),
  ).expect(200);
}

async function getTodayItem(query = {}) {
  const { body } = await api.get('/culture/today').query(query).expect(200);
  return body.item;
}

deleteItemsBeforeEach();
beforeEach(async () => {
  editor = await createSignedInStaff(['editor']);
});

it('gives only the id, date, title and first line of a future piece', async () => {
  const { id } = await createItem(editor, { publishDate: '2027-02-07', dailyDate: '2027-02-07' });

  const { body } = await api.get('/culture/daily');

  expect(body.items).toEqual([{ id, date: '2027-02-07', title: '첫눈', firstLine: '밤새 눈이 왔다' }]);
});

it('rotates through the published pieces', async () => {
  await publishPoems(['A', 'B', 'C']);

  const [titles] = await sendInParallel(3, () => listTitles('/culture/daily'));

  expect(titles.join('')).toBe('ABC'.repeat(11).slice(0, 31));
});

it('returns the plan that a concurrent request stored after the first read', async () => {
  await publishPoems(['A']);
  const find = vi.spyOn(database.getRepository(DailyAssignment), 'find').mockImplementationOnce(async () => {
    await getTodayItem();
    return [];
  });
  onTestFinished(() => find.mockRestore());

  expect(await getTodayItem()).toMatchObject({ title: 'A' });
});

it('gives a day its scheduled piece, and neither neighbor', async () => {
  await createItem(editor, { title: 'S', dailyDate: '2027-01-10' });
  await publishPoems(['A', 'B']);

  expect((await listTitles('/culture/daily')).slice(0, 4)).toEqual(['A', 'B', 'S', 'A']);
});

it('shows on each day the piece that was announced for it', async () => {
  await publishPoems(['A', 'B', 'C']);
  const titles = await listTitles('/culture/daily');

  advanceClock(5 * 86_400);

  expect((await getTodayItem()).title).toBe(titles[5]);
});

it("keeps today's piece when more are published", async () => {
  await publishPoems(['A']);
  await getTodayItem();

  await publishPoems(['B']);

  expect((await listTitles('/culture/daily')).slice(0, 2)).toEqual(['A', 'B']);
});

it('keeps the announced days when a piece is published', async () => {
  await publishPoems(['A', 'B', 'C']);
  await getTodayItem();

  await publishPoems(['N']);

  expect((await listTitles('/culture/daily')).slice(0, 5)).toEqual(['A', 'B', 'C', 'N', 'A']);
});

it('does not announce a future piece that no editor has scheduled for a day', async () => {
  await createItem(editor, { publishDate: '2027-01-20' });

  expect(await listTitles('/culture/daily')).toEqual([]);
});

it("replaces today's piece when it is unpublished", async () => {
  const item = await createItem(editor);
  await publishPoems(['B']);
  await getTodayItem();

  await putItem(editor, item, { publishDate: null }).expect(200);

  expect((await getTodayItem()).title).toBe('B');
});

it("uses the other language when the reader's has no literature", async () => {
  await createItem(editor);

  expect((await getTodayItem({ language: 'en' })).title).toBe('첫눈');
});

it('has no piece without content', async () => {
  expect(await getTodayItem()).toBeNull();
});
