import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { NotificationPref } from '../src/culture/notification-pref.entity.js';
import { createImage, PHOTO } from './support/claims.js';
import { createItem, deleteItemsBeforeEach, listTitles, POEM, postImport, putItem } from './support/culture.js';
import { createMember, PIN } from './support/members.js';
import { advanceClock, api, database, runDueJobs, sendInParallel } from './support/stack.js';
import { createSignedInStaff } from './support/staff.js';

const EXHIBITION = { kind: 'exhibition', title: '달항아리', venue: '온빛미술관', startDate: '2026-12-01' };

let editor;

deleteItemsBeforeEach();
beforeEach(async () => {
  editor = await createSignedInStaff(['editor']);
});

describe('the feed', () => {
  it("pages through the reader's language and then the other", async () => {
    const rows = Array.from({ length: 50 }, (_, index) => ({
      ...POEM,
      title: `${index}`,
      language: index % 2 ? 'en' : 'ko',
    }));
    await postImport(editor, rows);
    const languages = [];

    let cursor;
    do {
      const { body } = await api.get('/culture').query({ language: 'en', cursor });
      languages.push(...body.items.map(({ language }) => language));
      cursor = body.nextCursor;
    } while (cursor);

    expect(languages).toEqual([...Array(25).fill('en'), ...Array(25).fill('ko')]);
  });

  it.each([
    [{ kind: 'exhibition' }, ['달항아리']],
    [{ kind: 'except_literature' }, ['달항아리']],
    [{ search: '온빛 미술관'.normalize('NFD') }, ['달항아리']],
    [{ search: '항아' }, ['달항아리']],
    [{ search: '눈' }, ['첫눈']],
    [{ search: '달아' }, []],
    [{ search: '%' }, []],
    [{ search: '_' }, []],
    [{ search: '\\' }, []],
  ])('filters by %j', async (query, expectedTitles) => {
    await createItem(editor);
    await createItem(editor, EXHIBITION);

    expect(await listTitles('/culture', query)).toEqual(expectedTitles);
  });

  it.each([
    ['교향곡 Ⅱ', '교향곡 Ⅱ'],
    ['그리움…', '움…'],
    ['BLUE NOTE', 'ｂｌｕｅ'],
  ])('finds the title %s by %s', async (title, search) => {
    await createItem(editor);
    await createItem(editor, { title });

    expect(await listTitles('/culture', { search })).toEqual([title]);
  });

  it('leaves out an event that has ended', async () => {
    await createItem(editor, { ...EXHIBITION, endDate: '2027-01-07' });

    expect(await listTitles('/culture')).toEqual([]);
  });
});

describe('an item', () => {
  it.each([null, '2027-01-09'])('with publishDate %s answers 404', async (publishDate) => {
    const { id } = await createItem(editor, { publishDate });

    expect((await api.get(`/culture/${id}`)).status).toBe(404);
  });

  it('appears at midnight in Seoul', async () => {
    const { id } = await createItem(editor, { publishDate: '2027-01-09' });

    advanceClock(14 * 3600);

    expect((await api.get(`/culture/${id}`)).body).toMatchObject({
      body: POEM.body,
      excerpt: '밤새 눈이 왔다\n아무 말 없이',
    });
  });

  it('has a cacheable image at the size of a phone screen', async () => {
    const { id } = await createItem(editor);
    await editor.upload(`/staff/culture/${id}/image`, await createImage(3000, 2000).png().toBuffer()).expect(200);
    const { body: item } = await api.get(`/culture/${id}`);

    const { body, headers } = await api.get(item.imageUrl).responseType('blob');

    expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width: 1200 });
    expect(headers).toMatchObject({
      'cache-control': 'public, max-age=2592000, immutable',
      'cross-origin-resource-policy': 'cross-origin',
    });
  });

  it('hides its image while it is unpublished', async () => {
    const { id } = await createItem(editor, { publishDate: null });
    const { body } = await editor.upload(`/staff/culture/${id}/image`, PHOTO);

    expect((await api.get(body.imageUrl.replace('/staff', ''))).status).toBe(404);
  });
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

    await member.post('/deletion-requests', { pin: PIN });
    await runDueJobs();

    expect((await member.get('/bookmarks/ids')).body.items).toEqual([]);
  });
});

describe('notification preferences', () => {
  it("saves a guest's with the hour 8", async () => {
    await api.put('/notification-prefs/guest').send({ deviceId: 'phone-1', dailyLiterature: true }).expect(204);

    expect(await database.findBy(NotificationPref, { deviceId: 'phone-1' })).toMatchObject([
      { userId: null, sendHour: 8 },
    ]);
  });

  it('keeps one row when the guest signs in', async () => {
    const member = await createMember();
    await api.put('/notification-prefs/guest').send({ deviceId: 'phone-2', dailyLiterature: true });

    await member.put('/notification-prefs/member', { deviceId: 'phone-2', dailyLiterature: true, sendHour: 21 });

    expect(await database.findBy(NotificationPref, { deviceId: 'phone-2' })).toMatchObject([
      { userId: member.userId, sendHour: 21 },
    ]);
  });
});
