import { beforeEach, describe, expect, it } from 'vitest';
import { createItem, deleteItemsBeforeEach, listTitles, POEM, postImport, putItem } from './support/culture.js';
import { api, sendInParallel } from './support/stack.js';
import { createSignedInStaff } from './support/staff.js';

let editor;

deleteItemsBeforeEach();
beforeEach(async () => {
  editor = await createSignedInStaff(['editor']);
});

describe('an import', () => {
  it.each([
    [{ ...POEM, title: ' ' }, 'title', 'missing'],
    [{ ...POEM, title: '가'.repeat(101) }, 'title', 'too_long'],
    [{ ...POEM, kind: 'poem' }, 'kind', 'invalid'],
    [{ ...POEM, startDate: '01/02/2027' }, 'startDate', 'invalid'],
    ['첫눈', null, 'invalid'],
  ])('reports the problem of invalid row %#', async (row, field, cause) => {
    const { body } = await postImport(editor, [{ ...POEM, title: '봄비' }, row]);

    expect(body.items[1]).toMatchObject({ rowNumber: 2, result: 'invalid', problems: [{ field, cause }] });
  });

  it('stores the valid rows beside invalid ones', async () => {
    await postImport(editor, ['첫눈', { ...POEM, title: '봄비' }, { ...POEM, kind: 'poem' }]);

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
