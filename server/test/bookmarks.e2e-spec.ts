import { beforeEach, describe, expect, it } from 'vitest';
import { createItem, deleteItemsBeforeEach, putItem } from './support/culture.js';
import { deleteData } from './support/deletion-requests.js';
import { createMember } from './support/members.js';
import { sendInParallel } from './support/stack.js';
import { createSignedInStaff } from './support/staff.js';

let editor;

deleteItemsBeforeEach();
beforeEach(async () => {
  editor = await createSignedInStaff(['editor']);
});

describe('bookmarks', () => {
  async function createBookmark() {
    const member = await createMember();
    const item = await createItem(editor);
    await sendInParallel(2, () => member.post('/bookmarks', { cultureItemId: item.id }).expect(204));
    return { member, item };
  }

  it('lists an item once after a repeated request', async () => {
    const { member } = await createBookmark();

    expect((await member.get('/bookmarks')).body.items).toMatchObject([{ title: '첫눈' }]);
  });

  it('removes one', async () => {
    const { member, item } = await createBookmark();

    await member.delete(`/bookmarks/${item.id}`).expect(204);

    expect((await member.get('/bookmarks/ids')).body.items).toEqual([]);
  });

  it('hides an item that was unpublished', async () => {
    const { member, item } = await createBookmark();

    await putItem(editor, item, { publishDate: null }).expect(200);

    expect((await member.get('/bookmarks')).body.items).toEqual([]);
  });

  it('are removed by a data deletion', async () => {
    const { member } = await createBookmark();

    await deleteData(member);

    expect((await member.get('/bookmarks/ids')).body.items).toEqual([]);
  });
});
