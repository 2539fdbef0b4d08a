import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { createImage, PHOTO } from './support/claims.js';
import { createItem, deleteItemsBeforeEach, listTitles, POEM, postImport } from './support/culture.js';
import { advanceClock, api } from './support/stack.js';
import { createSignedInStaff } from './support/staff.js';

const EXHIBITION = { kind: 'exhibition', title: '달항아리', venue: '온빛미술관', startDate: '2026-12-01' };

let editor;

deleteItemsBeforeEach();
beforeEach(async () => {
  editor = await createSignedInStaff(['editor']);
});

describe('the feed', () => {
  it("pages through the reader's language before the other", async () => {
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
  /** Returns the image's public URL. */
  async function publishImage(content: Buffer) {
    const { id } = await createItem(editor);
    await editor.upload(`/staff/culture/${id}/image`, content).expect(200);
    const { body } = await api.get(`/culture/${id}`);
    return body.imageUrl;
  }

  it.each([null, '2027-01-09'])('with publishDate %s answers 404', async (publishDate) => {
    const { id } = await createItem(editor, { publishDate });

    expect((await api.get(`/culture/${id}`)).status).toBe(404);
  });

  it('appears at midnight in Seoul', async () => {
    const { id } = await createItem(editor, { publishDate: '2027-01-09' });
    advanceClock(14 * 3600);

    expect((await api.get(`/culture/${id}`)).body.body).toBe(POEM.body);
  });

  it('has its first stanza as the excerpt', async () => {
    const { id } = await createItem(editor);

    expect((await api.get(`/culture/${id}`)).body.excerpt).toBe('밤새 눈이 왔다\n아무 말 없이');
  });

  it('has an image at the size of a phone screen', async () => {
    const imageUrl = await publishImage(await createImage(3000, 2000).png().toBuffer());

    const { body } = await api.get(imageUrl).responseType('blob');

    expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width: 1200 });
  });

  it.each([
    ['cache-control', 'public, max-age=2592000, immutable'],
    ['cross-origin-resource-policy', 'cross-origin'],
  ])('has an image with %s %s', async (name, expectedValue) => {
    const { headers } = await api.get(await publishImage(PHOTO));

    expect(headers[name]).toBe(expectedValue);
  });

  it('hides its image while it is unpublished', async () => {
    const { id } = await createItem(editor, { publishDate: null });
    const { body } = await editor.upload(`/staff/culture/${id}/image`, PHOTO);

    expect((await api.get(body.imageUrl.replace('/staff', ''))).status).toBe(404);
  });
});
