import { act, screen } from '@testing-library/react-native';
import { linkInstitutions, setInstitutionFailure } from '../../../dev/testing/assets';
import { launchApp, pressButton } from '../support/app';
import { createMember } from '../support/claimJourneys';
import { expectRole, expectText } from '../support/expectations';
import { launchAsMember } from '../support/journeys';

it('totals own and linked premiums, opened from My Contracts', async () => {
  const { customer, device } = await createMember();
  await linkInstitutions(customer, ['INSU000002']);
  await launchApp(device, 'contracts');

  await pressButton('My coverage');

  await expectText('₩202,800');
});

it('explains overlapping medical-expense policies', async () => {
  const { customer, device } = await createMember();
  await linkInstitutions(customer, ['INSU000002']);

  await launchApp(device, 'coverage');

  await expectText('2 policies overlap');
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

  await expectRole('button', { name: /^Check your link to Haedeun Insurance/ });
});

it('leads a member without policies to the insurers', async () => {
  await launchAsMember('empty', 'coverage');
  await screen.findByText('No policies in force');

  await pressButton('Link your other insurers');

  await expectRole('checkbox', { name: 'Haedeun Insurance' });
});

it('keeps the coverage while offline', async () => {
  const { device } = await launchAsMember('full', 'coverage');
  await screen.findByText('₩162,200');

  await act(async () => device.network.disconnect());

  await expectText(/^Last updated/);
  expect(screen.getByText('₩162,200')).toBeOnTheScreen();
});
