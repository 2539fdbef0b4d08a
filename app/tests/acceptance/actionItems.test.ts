import { screen, waitFor } from '@testing-library/react-native';
import { linkDeposit, linkInstitutions, setConsentEnd, setDeposit } from '../../../dev/testing/assets';
import { PIN, runJobs } from '../../../dev/testing/backend';
import { pressButton, pressDigits, pullToRefresh } from '../support/app';
import { expectRole, expectText } from '../support/expectations';
import { launchAsMember } from '../support/journeys';

const OVERDUE_ITEM = /premium is overdue/;
const SHORTFALL = /^You may be ₩84,000 short from /;

async function openShortfall() {
  const { customer } = await launchAsMember('due-soon');
  await linkDeposit(customer, '400000');
  await pullToRefresh();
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

it('shows a linked card bill without a shortfall warning when no deposit is linked', async () => {
  const { customer } = await launchAsMember('due-soon');
  await linkInstitutions(customer, ['CARD000001']);

  await pullToRefresh();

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
