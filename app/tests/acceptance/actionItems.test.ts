import { screen, waitFor } from '@testing-library/react-native';
import { linkDeposit, linkInstitutions, setConsentEnd, setDeposit } from '../../../dev/testing/assets';
import { PIN, runJobs } from '../../../dev/testing/backend';
import { formatDate } from '../../src/lib/dateFormats';
import { addDays, getToday } from '../../src/lib/dates';
import { launchApp, pressButton, pressDigits, pullToRefresh } from '../support/app';
import { createMember } from '../support/claimJourneys';
import { expectRole, expectText } from '../support/expectations';
import { launchAsMember } from '../support/journeys';

const OVERDUE_ITEM = /premium is overdue/;
const SHORTFALL = /^You may be ₩84,000 short from /;

/** 128,000 won is due in 2 days, and 356,000 won in 6. */
async function launchWithDeposit(amount: string) {
  const { customer, device } = await createMember('due-soon');
  await linkDeposit(customer, amount);
  await launchApp(device);
  return customer;
}

async function openShortfall() {
  const customer = await launchWithDeposit('400000');
  await pressButton(/You may be ₩84,000 short/);
  return customer;
}

it('removes an overdue premium from Home once it is paid', async () => {
  await launchAsMember('overdue');
  await pressButton(OVERDUE_ITEM);
  await pressButton('Pay ₩128,000');
  await pressDigits(PIN);

  await pressButton('Done');

  await screen.findByText('Coming up');
  await waitFor(() => expect(screen.queryByText(OVERDUE_ITEM)).not.toBeOnTheScreen());
});

it('reaches the PIN for a due premium in three taps from Home', async () => {
  await launchAsMember('due-soon');

  await pressButton(/Ondam Whole Life/);
  await pressButton(/^Pay/);
  await pressButton('Pay ₩128,000');

  await expectRole('button', { name: '0' });
});

it('starts a claim in two taps from Home', async () => {
  await launchAsMember('due-soon');

  await pressButton('Open quick actions');
  await pressButton('File a claim');

  await expectText('What treatment did you have?');
});

it('warns on Home of 84,000 won short on the second due date', async () => {
  const secondDueDate = addDays(getToday(), 6);

  await launchWithDeposit('400000');

  await expectText(`You may be ₩84,000 short from ${formatDate(secondDueDate, 'monthDay', 'en')}`);
});

it('explains a shortfall on the schedule', async () => {
  await openShortfall();

  await expectText(/^₩484,000 is due within 7 days. Your linked deposits hold ₩400,000/);
  expect(screen.getByText(SHORTFALL)).toBeOnTheScreen();
});

it('removes the shortfall once the updated balance covers the payments', async () => {
  const customer = await openShortfall();
  await setDeposit(customer, '500000');

  await pressButton('Update balances');
  await waitFor(async () => {
    await runJobs(customer);
    expect(screen.queryByText(SHORTFALL)).not.toBeOnTheScreen();
  });
});

it.each([
  ['Home', []],
  ['the schedule', ['Schedule']],
])('warns of a lower balance after pull to refresh on %s', async (_screenName, buttonNames) => {
  const customer = await launchWithDeposit('500000');
  await expectText('Net worth');
  for (const name of buttonNames) {
    await pressButton(name);
  }
  await setDeposit(customer, '400000');

  await pullToRefresh();

  await waitFor(async () => {
    await runJobs(customer);
    expect(screen.getByText(SHORTFALL)).toBeOnTheScreen();
  });
});

it('shows a linked card bill without a shortfall warning when no deposit is linked', async () => {
  const { customer, device } = await createMember('due-soon');
  await linkInstitutions(customer, ['CARD000001']);
  // This item ranks below a shortfall, and shows that the items have loaded.
  await setConsentEnd(customer, 'CARD000001', 10);

  await launchApp(device);

  await expectText(/^Renew your consent by/);
  await expectText('Card bill · In 5 days');
  expect(screen.queryByText(/^You may be/)).toBeNull();
});

it('renews every ending consent from one item', async () => {
  const { customer } = await launchAsMember('empty');
  await linkInstitutions(customer, ['BANK000901', 'BANK000902']);
  await setConsentEnd(customer, 'BANK000901', 10);
  await setConsentEnd(customer, 'BANK000902', 10);
  await pullToRefresh();

  await pressButton(/Renew your consent by/);

  await expectText(/Hanbit Bank, Nuri Bank/);
});
