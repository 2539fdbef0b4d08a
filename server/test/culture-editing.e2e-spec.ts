import { beforeEach, describe, expect, it } from 'vitest';
import {
  createItem,
  deleteItemsBeforeEach,
  listTitles,
  POEM,
  postImport,
  postItem,
  putItem,
} from './support/culture.js';
import { api, sendInParallel } from './support/stack.js';
import { createSignedInStaff } from './support/staff.js';

let editor;

deleteItemsBeforeEach();
beforeEach(async () => {
  editor = await createSignedInStaff(['editor']);
});

describe('editing', () => {
  it.each([
    [{ kind: 'book' }, 'author', 'missing'],
    [{ startDate: '2027-02-02', endDate: '2027-02-01' }, 'endDate', 'before_start_date'],
    [{ dailyDate: '2027-01-07' }, 'dailyDate', 'before_publish_date'],
    [{ kind: 'book', author: '한여름', dailyDate: '2027-01-09' }, 'dailyDate', 'not_literature'],
  ])('refuses %j at %s', async (overrides, field, cause) => {
    expect((await postItem(editor, overrides)).body.fieldProblems).toEqual([{ field, cause }]);
  });

  it('refuses a second piece on one day', async () => {
    await createItem(editor, { dailyDate: '2027-01-09' });

    const { body } = await postItem(editor, { title: '봄비', dailyDate: '2027-01-09' });

    expect(body.fieldProblems).toEqual([{ field: 'dailyDate', cause: 'date_taken' }]);
  });

  it('refuses an edit of an item that changed meanwhile', async () => {
    const item = await createItem(editor);
    await putItem(editor, item, { title: '함박눈' }).expect(200);

    expect((await putItem(editor, item, { title: '싸락눈' })).body.code).toBe('VERSION_CONFLICT');
  });

  it.each([
    ['2027-01-08', 409],
    [null, 204],
  ])('answers the deletion of an item with publishDate %s with %i', async (publishDate, status) => {
    const { id } = await createItem(editor, { publishDate });

    expect((await editor.delete(`/staff/culture/${id}`)).status).toBe(status);
  });

  it('lists the scheduled items', async () => {
    await createItem(editor);
    await createItem(editor, { title: '봄비', publishDate: '2027-03-01' });

    expect((await editor.get('/staff/culture?state=scheduled')).body.items).toMatchObject([
      { title: '봄비', state: 'scheduled' },
    ]);
  });
});

describe('an import', () => {
  it.each([
    [{ ...POEM, title: ' ' }, 'title', 'missing'],
    [{ ...POEM, title: '가'.repeat(101) }, 'title', 'too_long'],
    [{ ...POEM, kind: 'poem' }, 'kind', 'invalid'],
    [{ ...POEM, startDate: '01/02/2027' }, 'startDate', 'invalid'],
    ['첫눈', null, 'invalid'],
  ])('names the invalid row %# and its cause, and stores the others', async (row, field, cause) => {
    const { body } = await postImport(editor, [{ ...POEM, title: '봄비' }, row]);

    expect(body.items[1]).toMatchObject({ rowNumber: 2, result: 'invalid', problems: [{ field, cause }] });
    expect(await listTitles('/culture')).toEqual(['봄비']);
  });

  it('adds nothing for the same file twice', async () => {
    await sendInParallel(2, () => postImport(editor, [POEM]).expect(200));

    expect(await listTitles('/culture')).toEqual(['첫눈']);
  });

  it('does not restore the original of an edited item', async () => {
    await putItem(editor, await createItem(editor), { title: '함박눈' });

    expect((await postImport(editor, [POEM])).body.items).toMatchObject([{ result: 'duplicate' }]);
  });

  it('reads a field name in another spelling', async () => {
    await postImport(editor, [{ ...POEM, publish_date: '2027-09-01' }]);

    expect((await editor.get('/staff/culture')).body.items).toMatchObject([{ publishDate: '2027-09-01' }]);
  });

  it('adds nothing for a row that equals an edited item', async () => {
    await putItem(editor, await createItem(editor), { title: '함박눈' });

    expect((await postImport(editor, [{ ...POEM, title: '함박눈' }])).body.items).toMatchObject([
      { result: 'duplicate' },
    ]);
  });

  it('publishes nothing by default', async () => {
    await postImport(editor, [POEM], { state: undefined }).expect(200);

    expect(await listTitles('/culture')).toEqual([]);
  });

  it('reads a file with a byte order mark, Windows line breaks and blank cells like a clean one', async () => {
    const row = { ...POEM, kind: 'Literature', venue: '', body: POEM.body.replaceAll('\n', ' \r\n').normalize('NFD') };

    await postImport(editor, Buffer.from(`\uFEFF${JSON.stringify([row])}`));

    expect((await api.get('/culture')).body.items).toMatchObject([{ ...POEM, venue: null }]);
  });

  it.each([
    ['IMPORT_NOT_UTF8', Buffer.from([0x5b, 0xc3, 0xb9, 0xb4, 0xab])],
    ['IMPORT_NOT_JSON', Buffer.from('[{"title": "첫눈",}]')],
    ['IMPORT_NOT_A_LIST', POEM],
    ['IMPORT_TOO_MANY_ROWS', Array(501).fill(POEM)],
  ])('refuses a file with %s', async (code, content) => {
    expect((await postImport(editor, content)).body.code).toBe(code);
  });
});
