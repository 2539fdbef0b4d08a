import { screen, waitFor } from '@testing-library/react-native';
import { addNetWorthHistory } from '../../../dev/testing/assets';
import { createCustomer, enrollCustomer } from '../../../dev/testing/backend';
import { createIdCardImage } from '../../../dev/testing/sampleDocuments';
import { fillField, launchApp, pressButton, pressControl, storeSignIn } from '../support/app';
import { expectRole, expectText } from '../support/expectations';
import { enterRepayment, launchAsMember } from '../support/journeys';
import { readOfflineCache } from '../support/offlineCache';
import { createTestDevice } from '../support/testDevice';

async function addForeignCash(name: string, amount: string, currencyName: string) {
  await pressButton('Add manual asset');
  await pressControl('radio', 'Foreign cash');
  await pressButton(/^Currency, /);
  await pressControl('radio', currencyName);
  await fillField('Name', name);
  await fillField('Amount', amount);
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByText('Add an asset')).not.toBeOnTheScreen());
}

it('raises the net worth by 1,000 USD at the fetched rate', async () => {
  await launchAsMember('loan', 'asset-hub');
  await screen.findByText('−₩12,400,000');

  await addForeignCash('Travel cash', '1,000', 'US dollar (USD)');

  expect(screen.getByRole('button', { name: 'Travel cash' })).toHaveTextContent(/₩1,380,100.*1 USD = ₩1,380\.10/);
  expect(screen.getByText('−₩11,019,900')).toBeOnTheScreen();
});

it('values 45 USD and 10,000 JPY the same on the hub and on Home', async () => {
  await launchAsMember('empty', 'asset-hub');

  await addForeignCash('Dollars', '45', 'US dollar (USD)');
  await addForeignCash('Yen', '10000', 'Japanese yen (JPY)');

  expect(screen.getByRole('button', { name: 'Dollars' })).toHaveTextContent(/₩62,105/);
  expect(screen.getByRole('button', { name: 'Yen' })).toHaveTextContent(/₩90,550/);
  await pressControl('tab', 'Home');
  await expectRole('button', { name: /^Net worth ₩152,655/ });
});

it('stores a profile photo from the library', async () => {
  const { device } = await launchAsMember('empty', 'asset-hub');
  device.documentFiles.pickedFiles = [createIdCardImage()];
  await pressButton('Add a profile photo');

  await pressButton('Choose from photos');

  await expectRole('button', { name: 'Change your profile photo' });
});

async function restartHubOffline() {
  const { device } = await launchAsMember('loan', 'asset-hub');
  await waitFor(async () => expect(await readOfflineCache(device)).toContain('netWorthKrw'));
  screen.unmount();
  device.network.disconnect();

  await launchApp(device, 'asset-hub');
}

it('shows cached assets with their time after a cold start offline', async () => {
  await restartHubOffline();

  await expectText('−₩12,400,000');
  expect(screen.getByText(/^Last updated .+ at \d+:\d\d/)).toBeOnTheScreen();
});

it('disables linking and adding while offline', async () => {
  await restartHubOffline();

  await screen.findByText(/^Last updated/);
  expect(screen.getByRole('button', { name: 'Link institution' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Add manual asset' })).toBeDisabled();
});

it('charts a year of history from the line on Home', async () => {
  const customer = await createCustomer('loan');
  const device = createTestDevice();
  await storeSignIn(device, await enrollCustomer(customer));
  await addNetWorthHistory(customer, 400);
  await launchApp(device);
  await pressButton(/^Net worth −₩12,400,000, \+₩[\d,]+ since last month/);

  await pressControl('tab', '1 year');

  await expectText(/^\+₩[\d,]+ in a year$/);
});

it('shows the amount to approve while amounts are hidden', async () => {
  await launchAsMember('loan');
  await pressButton('Hide amounts');
  await pressButton('Loan, 1');

  await enterRepayment('200000');

  await expectRole('button', { name: /^Repay ₩200,000/ });
});
