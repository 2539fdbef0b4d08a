import { beforeEach } from 'vitest';
import { CultureItem } from '../../src/culture/culture-item.entity.js';
import { api, database } from './stack.js';

export const POEM = {
  kind: 'literature',
  language: 'ko',
  title: '첫눈',
  body: '밤새 눈이 왔다\n아무 말 없이\n\n아침에 누가 길을 쓸었다',
};

export function deleteItemsBeforeEach() {
  beforeEach(() => database.deleteAll(CultureItem));
}

export function postItem(editor, overrides = {}) {
  return editor.post('/staff/culture', { ...POEM, publishDate: '2027-01-08', ...overrides });
}

export async function createItem(editor, overrides = {}) {
  const { body } = await postItem(editor, overrides).expect(201);
  return body;
}

export function putItem(editor, item, changes) {
  return editor.put(`/staff/culture/${item.id}`, { ...item, ...changes });
}

export function postImport(editor, content: Buffer | object, query = {}) {
  const bytes = Buffer.isBuffer(content) ? content : Buffer.from(JSON.stringify(content));
  return editor.upload('/staff/culture/imports', bytes).query({ state: 'published', ...query });
}

export async function listTitles(path: string, query = {}) {
  const { body } = await api.get(path).query(query).expect(200);
  return body.items.map(({ title }) => title);
}
