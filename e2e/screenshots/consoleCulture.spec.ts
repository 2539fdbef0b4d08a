import { randomInt } from 'node:crypto';
import { addDays, getToday } from '../../app/src/lib/dates';
import { loadSampleCulture, publishCultureItem } from '../../dev/testing/culture';
import { createPdf } from '../../dev/testing/sampleDocuments';
import { createJsonFile } from '../support/ConsoleCultureDriver';
import { test } from '../support/consoleScreenshotTest';
import { matchTemplate } from '../support/screenshotTest';

const EMPTY_PAGE = { json: { items: [], nextCursor: null } };

const POEMS = {
  ko: {
    title: '겨울 아침',
    body: '밤새 소리 없이 눈이 왔다\n아침에는 누군가\n문 앞까지 길을 내 두었다\n\n누구의 빗자루였을까',
  },
  en: {
    title: 'Winter Morning',
    body: 'Snow fell all night without a word.\nBy morning someone had swept\na path as far as my door.\n\nI never learned whose broom it was.',
  },
};

function createPoemFields(locale: string | undefined) {
  const language = locale === 'ko-KR' ? 'ko' : 'en';
  return {
    kind: 'literature',
    language,
    ...POEMS[language],
    title: `${POEMS[language].title} ${randomInt(1_000_000)}`,
  };
}

test.beforeEach(loadSampleCulture);

test('culture list', async ({ page, staff, captureScreen }) => {
  const { common, culture } = staff.text;
  await staff.signInNewStaff(['editor']);
  await page.waitForLoadState('networkidle');
  await captureScreen('culture-list-1', common.loadMore);
  await staff.getField(culture.list.search).fill('zzzz');
  await captureScreen('culture-list-2-no-matches', common.noMatches.title);
  await page.route('**/api/staff/culture?*', (route) => route.fulfill(EMPTY_PAGE));
  await page.goto('/console/culture');
  await captureScreen('culture-list-3-empty', culture.list.empty.title);
  await page.route('**/api/staff/culture?*', (route) => route.abort());
  await page.reload();
  await captureScreen('culture-list-4-error', common.loadFailed);
  await page.route('**/api/staff/culture?*', () => undefined);
  await page.reload();
  await captureScreen('culture-list-5-loading', culture.description);
});

test('new culture item', async ({ page, staff, editor, locale, captureScreen }) => {
  const { common, culture, errors } = staff.text;
  const { title, body } = createPoemFields(locale);
  await staff.signInNewStaff(['editor'], 'culture/new');
  await captureScreen('culture-new-1', culture.editor.emptyBody);
  await editor.selectSegment(culture.kinds.exhibition);
  await editor.submitState('scheduled');
  await captureScreen('culture-new-2-incomplete', culture.problems.not_future);
  await editor.selectSegment(culture.kinds.literature);
  await staff.getField(culture.fields.title).fill(title);
  await staff.getField(culture.fields.body).fill(body);
  await staff.getField(culture.fields.publishDate).fill(addDays(getToday(), 3));
  await editor.selectFile(createPdf());
  await editor.submitState('scheduled');
  await captureScreen('culture-new-3-image-refused', errors.PHOTO_REQUIRED);
  await staff.pressButton(culture.image.remove);
  await editor.getOptionalField(culture.fields.dailyDate).fill(addDays(getToday(), 1));
  await editor.submitState('scheduled');
  await captureScreen('culture-new-4-date-refused', culture.problems.before_publish_date);
  await staff.pressButton(common.back);
  await captureScreen('culture-new-5-unsaved', common.unsaved.title);
  await staff.pressButton(common.cancel);
  await staff.pressButton(culture.deletion.action);
  await captureScreen('culture-new-6-delete', culture.deletion.title);
  await staff.pressButton(culture.deletion.confirm);
  await captureScreen('culture-new-7-deleted', page.getByRole('table'));
});

test('existing culture item', async ({ page, staff, editor, locale, captureScreen }) => {
  const { common, culture } = staff.text;
  const fields = createPoemFields(locale);
  await staff.createStaffSession(['editor']);
  for (const kind of ['literature', 'book', 'exhibition']) {
    await page.goto(`/console/culture?kind=${kind}&language=${fields.language}&state=published`);
    await page
      .getByRole('row')
      .filter({ has: page.locator('img') })
      .first()
      .click();
    await captureScreen(`culture-edit-1-${kind}`, editor.getPreview().locator('img'));
  }
  const id = await publishCultureItem(fields);
  await page.goto(`/console/culture/${id}`);
  await staff.getField(culture.fields.title).fill(POEMS.en.title);
  await editor.updateItem(id, { source: 'Ondam' });
  await staff.pressButton(common.save);
  await captureScreen('culture-edit-2-conflict', culture.conflict.title);
  await staff.pressButton(culture.conflict.load);
  await captureScreen('culture-edit-3-latest', editor.getPreview().getByText(fields.title));
  await page.route(`**/api/staff/culture/${id}`, () => undefined);
  await page.reload();
  await captureScreen('culture-edit-4-loading', page.getByRole('main').getByRole('progressbar'));
});

test('daily literature', async ({ page, staff, locale, captureScreen }, { config, project }) => {
  const { culture } = staff.text;
  // The configurations share one server, on which a date has one piece.
  const dayOffset = 1 + config.projects.findIndex(({ name }) => name === project.name);
  await publishCultureItem({ ...createPoemFields(locale), dailyDate: addDays(getToday(), dayOffset) });
  await staff.signInNewStaff(['editor'], 'culture/daily');
  await captureScreen('culture-daily-1', culture.daily.today);
  await page.route('**/api/staff/culture/daily?*', (route) => route.fulfill(EMPTY_PAGE));
  await page.reload();
  await captureScreen('culture-daily-2-empty', culture.daily.empty.title);
});

test('culture import', async ({ staff, editor, locale, captureScreen }) => {
  const { culture } = staff.text;
  const fields = createPoemFields(locale);
  await staff.signInNewStaff(['editor'], 'culture/import');
  await captureScreen('culture-import-1', culture.import.format);
  await editor.importFile(createJsonFile('[\n  { "kind": "book"\n    "title": "1984" }\n]'));
  await captureScreen('culture-import-2-not-json', staff.getText(matchTemplate(culture.import.errorLine)));
  await editor.importFile(createJsonFile(JSON.stringify([fields, fields, { ...fields, kind: 'exhibition' }, 7])));
  await captureScreen('culture-import-3-result', culture.import.notAnObject);
});
