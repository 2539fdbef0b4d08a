import { act, screen } from '@testing-library/react-native';
import { linkInstitutions, setInstitutionFailure } from '../../../dev/testing/assets';
import { launchApp, pressButton } from '../support/app';
import { createMember } from '../support/claimJourneys';
import { launchAsMember } from '../support/journeys';

it('totals own and linked premiums, opened from My Contracts', async () => {
  const { customer, device } = await createMember();
  await linkInstitutions(customer, ['INSU000002']);
  await launchApp(device, 'contracts');

  await pressButton('My coverage');

  expect(await screen.findByText('₩202,800')).toBeOnTheScreen();
});

it('explains overlapping medical-expense policies', async () => {
  const { customer, device } = await createMember();
  await linkInstitutions(customer, ['INSU000002']);

  await launchApp(device, 'coverage');

  expect(await screen.findByText('2 policies overlap')).toBeOnTheScreen();
});

it('marks the kinds that have no coverage', async () => {
  const { customer, device } = await createMember('empty');
  await linkInstitutions(customer, ['INSU000001']);

  await launchApp(device, 'coverage');

  expect(await screen.findAllByText('No coverage')).toHaveLength(3);
});

it('warns of an insurer whose policies could not be read', async () => {
  const { customer, device } = await createMember();
  await setInstitutionFailure(customer, 'INSU000002', '40106');
  await linkInstitutions(customer, ['INSU000002']);

  await launchApp(device, 'coverage');

  expect(await screen.findByRole('button', { name: /^Check your link to Haedeun Insurance/ })).toBeOnTheScreen();
});

it('leads a member without policies to the insurers', async () => {
  await launchAsMember('empty', 'coverage');
  await screen.findByText('No policies in force');

  await pressButton('Link your other insurers');

  expect(await screen.findByRole('checkbox', { name: 'Haedeun Insurance' })).toBeOnTheScreen();
});

it('keeps the coverage while offline', async () => {
  const { device } = await launchAsMember('full', 'coverage');
  await screen.findByText('₩162,200');

  await act(async () => device.network.disconnect());

  expect(await screen.findByText(/^Last updated/)).toBeOnTheScreen();
  expect(screen.getByText('₩162,200')).toBeOnTheScreen();
});
