import { screen, waitFor } from '@testing-library/react-native';
import { setYearlyContribution } from '../../../dev/testing/assets';
import { createCustomer } from '../../../dev/testing/backend';
import { fillField, pressButton, pressControl } from '../support/app';
import { expectText } from '../support/expectations';
import { launchAsCustomer } from '../support/journeys';

async function openPension(contributedKrw: string) {
  const customer = await createCustomer('full');
  await setYearlyContribution(customer, contributedKrw);
  await launchAsCustomer(customer, 'contracts/pension');
  await pressButton(/^Ondam Retirement Pension/);
}

it('estimates 990,000 on 6,000,000 in the lower band, with 495,000 for 3,000,000 more', async () => {
  await openPension('6000000');

  await pressControl('tab', 'Up to ₩55M');

  await expectText('₩990,000');
  expect(screen.getByText('₩6,000,000 paid in · Credit on up to ₩9,000,000')).toBeOnTheScreen();
  expect(screen.getByText('Add ₩3,000,000 for ₩495,000 more credit')).toBeOnTheScreen();
});

it('estimates 1,188,000 on 12,000,000 in the higher band, with nothing more to gain', async () => {
  await openPension('12000000');

  await pressControl('tab', 'Over ₩55M');

  await screen.findByText(/^Estimated at 13\.2%\./);
  expect(screen.getByText('₩1,188,000')).toBeOnTheScreen();
  expect(screen.getByText('You’ve reached this year’s full credit. Paying in more won’t raise it.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Contribute ₩/ })).toBeNull();
});

it('opens Contribute with the amount that reaches the limit', async () => {
  await openPension('6000000');

  await pressButton('Contribute ₩3,000,000');

  await waitFor(() => expect(screen.getByLabelText('Amount')).toHaveDisplayValue('3000000'));
});

it('estimates the credit of an amount typed in Contribute', async () => {
  await openPension('6000000');
  await pressButton('Contribute ₩3,000,000');

  await fillField('Amount', '1,000,000');

  await expectText('Adds about ₩132,000 to your tax credit');
});
