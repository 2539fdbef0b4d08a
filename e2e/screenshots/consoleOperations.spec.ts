import { randomUUID } from 'node:crypto';
import type { Operations, StuckWorkGroup } from '../../console/src/api/types';
import { test } from '../support/consoleScreenshotTest';

const OVERVIEW_URL = '**/api/staff/operations';
const KINDS = ['transaction', 'payout', 'refused_payout', 'message', 'deletion'] as const;

type Item = StuckWorkGroup['items'][number];

function createItem(ageMinutes: number, fields: Partial<Item> = {}): Item {
  const since = new Date(Date.now() - ageMinutes * 60_000).toISOString();
  return { id: randomUUID(), claimNo: null, attemptCount: null, since, ageSeconds: ageMinutes * 60, ...fields };
}

/** The scenarios share one server, whose stuck work none of them controls. */
function createOverview(
  itemsByKind: Partial<Record<StuckWorkGroup['kind'], Item[]>>,
  staleCurrencies: string[],
): Operations {
  return {
    checkedAt: new Date().toISOString(),
    groups: KINDS.map((kind) => ({ kind, totalCount: itemsByKind[kind]?.length ?? 0, items: itemsByKind[kind] ?? [] })),
    exchangeRates: { rateDate: '2027-01-08', currencyCount: 22, staleCurrencies },
  };
}

test('operations', async ({ page, staff, captureScreen }) => {
  const { operations, common, errors } = staff.text;
  const itemsByKind = {
    transaction: [createItem(190), createItem(12)],
    payout: [createItem(47, { claimNo: 'C-270108-0182' })],
    refused_payout: [createItem(4400, { claimNo: 'C-270105-0041' })],
    message: [createItem(95, { attemptCount: 8 })],
  };
  await page.route(OVERVIEW_URL, () => {});
  await staff.signInNewStaff(['admin'], 'operations');
  await captureScreen('operations-1-loading', page.getByRole('progressbar'));

  await page.route(OVERVIEW_URL, (route) => route.abort());
  await page.reload();
  await captureScreen('operations-2-error', common.loadFailed);

  await page.route(OVERVIEW_URL, (route) => route.fulfill({ json: createOverview({}, []) }));
  await staff.pressButton(common.retry);
  await captureScreen('operations-3-empty', operations.empty.title);

  await page.route(OVERVIEW_URL, (route) => route.fulfill({ json: createOverview(itemsByKind, ['THB']) }));
  await staff.pressButton(operations.refresh);
  await captureScreen('operations-4-stuck', operations.kinds.transaction.hint);

  await staff.pressButton(`${operations.kinds.payout.action}: C-270108-0182`);
  await captureScreen('operations-5-not-stuck', errors.WORK_NOT_STUCK);
  await staff.pressButton(common.close);
  await staff.pressButton(operations.kinds.exchange_rates.action);
  await captureScreen('operations-6-retried', operations.retried);
});
