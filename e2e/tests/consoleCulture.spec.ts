import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { publishCultureItem } from '../../dev/testing/culture';
import { createBillImage, createPdf } from '../../dev/testing/sampleDocuments';
import { createJsonFile } from '../support/ConsoleCultureDriver';
import { test } from '../support/consoleTest';

/** Tests share the culture items, so each title is unique. Books leave the daily literature alone. */
function createBookFields() {
  return { kind: 'book', language: 'en', title: `Book ${randomUUID()}`, author: 'Sample author', body: 'A review.' };
}

test('publishes a new item with its image after a refused file is replaced', async ({ page, staff, editor }) => {
  const { title } = createBookFields();
  await staff.signInNewStaff(['editor'], 'culture/new');
  await editor.selectSegment('Book');
  await staff.getField('Title').fill(title);
  await staff.getField('Author').fill('Sample author');
  await staff.getField('Text').fill('A review.');
  await editor.selectFile(createPdf());
  await editor.submitState('published');
  await expect(staff.getText('This file is a PDF. Choose a JPEG or PNG image.')).toBeVisible();

  await editor.selectFile(createBillImage());
  await staff.pressButton('Publish now');

  await expect(staff.getText(`${title}: published`)).toBeVisible();
  const response = await page.request.get('/api/culture', { params: { language: 'en', search: title } });
  expect(await response.json()).toMatchObject({ items: [{ title, imageUrl: expect.any(String) }] });
});

test('hides an unpublished item from readers', async ({ page, staff, editor }) => {
  const fields = createBookFields();
  const id = await publishCultureItem(fields);
  await staff.signInNewStaff(['editor'], `culture/${id}`);

  await editor.submitState('unpublished');

  await expect(staff.getText(`${fields.title}: saved, not published`)).toBeVisible();
  expect((await page.request.get(`/api/culture/${id}`)).status()).toBe(404);
});

test('names the invalid row of an import', async ({ page, staff, editor }) => {
  const rows = [createBookFields(), { ...createBookFields(), title: 'Anonymous', author: null }];
  await staff.signInNewStaff(['editor'], 'culture/import');

  await editor.importFile(createJsonFile(JSON.stringify(rows)));

  await expect(page.getByRole('row', { name: 'Anonymous' }).getByRole('cell')).toHaveText([
    '2',
    'Anonymous',
    'Invalid',
    'Author (author): This is required.',
  ]);
  await expect(staff.getText('Added 1')).toBeVisible();
});

test('adds nothing when a file is imported again', async ({ staff, editor }) => {
  const file = createJsonFile(JSON.stringify([createBookFields()]));
  await staff.signInNewStaff(['editor'], 'culture/import');
  await editor.importFile(file);
  await expect(staff.getText('Added 1')).toBeVisible();

  await editor.importFile(file);

  await expect(staff.getText('Already exists 1')).toBeVisible();
  await expect(staff.getText('Added 0')).toBeVisible();
});

test('keeps the input after a version conflict and saves it on request', async ({ page, staff, editor }) => {
  const fields = createBookFields();
  const id = await publishCultureItem(fields);
  await staff.signInNewStaff(['editor'], `culture/${id}`);
  await staff.getField('Text').fill('My text.');
  await editor.updateItem(id, { body: 'Their text.' });

  await staff.pressButton('Save');

  await expect(page.getByRole('alert')).toContainText('This item was changed while you had it open');
  await expect(staff.getField('Text')).toHaveValue('My text.');
  await staff.pressButton('Overwrite with mine');
  await expect(staff.getText(`${fields.title}: published`)).toBeVisible();
  expect(await (await page.request.get(`/api/culture/${id}`)).json()).toMatchObject({ body: 'My text.' });
});

test('previews markup as text', async ({ staff, editor }) => {
  const id = await publishCultureItem({ ...createBookFields(), body: '<script>alert(1)</script>' });

  await staff.signInNewStaff(['editor'], `culture/${id}`);

  await expect(editor.getPreview().getByText('<script>alert(1)</script>')).toBeVisible();
});
