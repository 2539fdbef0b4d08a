import { beforeEach, describe, expect, it } from 'vitest';
import { createItem, deleteItemsBeforeEach, postItem, putItem } from './support/culture.js';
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
