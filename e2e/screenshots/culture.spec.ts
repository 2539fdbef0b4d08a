import { expect, type Page } from '@playwright/test';
import { EXHIBITION, POEM } from '../../app/tests/support/stubCulture';
import { loadSampleCulture } from '../../dev/testing/culture';
import { matchTemplate, test } from '../support/screenshotTest';

const LIST_URL = '**/api/culture?*';
const TODAY_URL = '**/api/culture/today?*';

test.beforeAll(loadSampleCulture);

/** Waits for the literature font and the covers in the viewport; the others load lazily. */
async function waitForAssets(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const visibleImages = Array.from(document.images).filter((image) => {
      const { top, bottom } = image.getBoundingClientRect();
      return bottom > 0 && top < window.innerHeight;
    });
    return document.fonts.status === 'loaded' && visibleImages.every((image) => image.complete);
  });
}

async function openStubbedItem(page: Page, item: { id: string }): Promise<void> {
  await page.route(`**/api/culture/${item.id}`, (route) => route.fulfill({ json: item }));
  await page.goto(`/culture/${item.id}`);
}

async function scrollToFirstText(page: Page, text: string): Promise<void> {
  const element = page.getByText(text, { exact: true }).filter({ visible: true }).first();
  await element.evaluate((node) => node.scrollIntoView({ block: 'center' }));
  await waitForAssets(page);
}

test('guest', async ({ page, context, app, captureScreen }) => {
  const { common, culture } = app.text;
  await page.goto('/?fakes=phone');
  await expect(app.getText(culture.today)).toBeVisible();
  await waitForAssets(page);
  await captureScreen('culture-home-guest', culture.today);
  await app.pressButton(new RegExp(culture.seeAll));
  await waitForAssets(page);
  await captureScreen('culture-tab-guest', culture.filters.all);
  await app.pressButton(matchTemplate(culture.bookmark.add));
  await captureScreen('culture-sign-in-prompt', culture.bookmark.promptTitle);
  await app.pressButton(app.text.common.close);
  await context.setOffline(true);
  await captureScreen('culture-offline', culture.offline);
  await context.setOffline(false);
  await app.pressButton(common.search);
  await waitForAssets(page);
  await captureScreen('culture-search', culture.filters.all);
  await app.fillField(culture.search.label, 'xyzzy');
  await captureScreen('culture-no-results', culture.empty.search.title);
});

test('member', async ({ page, app, captureScreen }) => {
  const { culture } = app.text;
  await app.signInOnFakePhone('loan');
  await page.goto('/?fakes=phone');
  await expect(app.getText(culture.today)).toBeVisible();
  await scrollToFirstText(page, culture.onNow);
  await captureScreen('culture-home-member', culture.onNow);
  await page.goto('/culture?fakes=phone');
  await expect(app.getText(culture.today)).toBeVisible();
  await waitForAssets(page);
  await captureScreen('culture-tab', culture.today);
  await page.getByRole('radio', { name: culture.filters.bookmarks }).click();
  await app.scrollToCenter(app.getText(culture.showAll));
  await captureScreen('culture-no-bookmarks', culture.empty.bookmarks.title);
  await app.pressButton(matchTemplate(culture.bookmark.add));
  await expect(app.getText(culture.empty.bookmarks.title)).toBeHidden();
  await waitForAssets(page);
  await captureScreen('culture-bookmarks', culture.filters.bookmarks);
});

test('details', async ({ page, app, captureScreen }) => {
  const { culture } = app.text;
  await page.goto('/culture');
  for (const kind of ['book', 'exhibition', 'performance', 'literature'] as const) {
    await page.getByRole('radio', { name: culture.filters[kind] }).click();
    await app
      .getButton(new RegExp(`, ${culture.kinds[kind]}(,|$)`))
      .first()
      .click();
    await waitForAssets(page);
    await captureScreen(`culture-${kind}`, culture.detail.browse);
    await app.pressButton(app.text.common.back);
  }
});

test('long lines without an image', async ({ page, app, captureScreen }) => {
  const poem = {
    ...POEM,
    language: 'ko',
    title: '긴 저녁',
    author: '온담 편집부',
    body: '골목 끝 가게의 불이 꺼지고 나서야 나는 오늘 하루가 길었다는 것을 알았다\n바람이 분다\n담장 너머 감나무는 남은 열매 하나를 끝내 내려놓지 않는다\n\n집으로 가는 길',
    source: 'https://example.com/wiki/긴_저녁_(시집)/골목_끝_가게',
  };
  await openStubbedItem(page, poem);
  await expect(app.getText('바람이 분다')).toBeVisible();
  await waitForAssets(page);
  await captureScreen('culture-long-lines', app.text.culture.detail.browse);
});

test('an event that has ended', async ({ page, app, captureScreen }) => {
  const event = { ...EXHIBITION, endDate: '2020-03-01', imageUrl: null };
  await openStubbedItem(page, event);
  await captureScreen('culture-ended', app.text.culture.eventStatus.ended);
});

test('failed images and a missing item', async ({ page, app, captureScreen }) => {
  const { culture } = app.text;
  await page.route('**/api/culture/images/**', (route) => route.abort());
  await page.goto('/culture');
  await expect(page.getByTestId('cover-artwork').first()).toBeVisible();
  await scrollToFirstText(page, culture.filters.all);
  await captureScreen('culture-image-fallback', culture.filters.all);
  await page.goto('/culture/mistyped');
  await captureScreen('culture-not-found', culture.notFound.title);
});

test('empty, failed and loading', async ({ page, app, captureScreen }) => {
  const { common, culture } = app.text;
  await page.route('**/api/culture{?*,/*}', () => undefined);
  await page.goto('/culture');
  await captureScreen('culture-loading', culture.filters.all);
  await page.goto('/culture/poem-1');
  await captureScreen('culture-detail-loading', culture.title);
  await page.route('**/api/culture{?*,/*}', (route) => route.abort());
  await page.goto('/culture');
  await captureScreen('culture-error', common.loadFailed);
  await page.goto('/culture/poem-1');
  await captureScreen('culture-detail-error', common.loadFailed);
  await page.goto('/');
  await captureScreen('culture-home-error', culture.feedFailed);
  await page.route(LIST_URL, (route) => route.fulfill({ json: { items: [], nextCursor: null } }));
  await page.route(TODAY_URL, (route) => route.fulfill({ json: { date: '2027-01-08', item: null } }));
  await page.goto('/');
  await captureScreen('culture-home-empty', culture.empty.all.title);
  await page.goto('/culture');
  await captureScreen('culture-empty', culture.empty.all.title);
});
