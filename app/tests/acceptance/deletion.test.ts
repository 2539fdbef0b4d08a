import { screen, waitFor } from '@testing-library/react-native';
import { addSampleAssets, getPersonalData } from '../../../dev/testing/assets';
import { PIN, runJobs } from '../../../dev/testing/backend';
import { pressButton, pressControl, pressDigits, toggleSwitch } from '../support/app';
import { expectText } from '../support/expectations';
import { acceptTerms, createPin, launchAsMember, verifyIdentity } from '../support/journeys';

it('removes the asset and the schedule item after a deletion request', async () => {
  const { customer } = await launchAsMember('empty', 'security');
  await addSampleAssets(customer);
  expect(await getPersonalData(customer)).toMatchObject({ assetCount: 3, scheduleItemCount: 1 });
  await pressButton('Request data deletion');
  await pressButton('Delete my data');

  await pressDigits(PIN);
  await screen.findByText('Request received');
  await runJobs(customer);

  await expectText('Your data is deleted');
  expect(await getPersonalData(customer)).toMatchObject({
    assetCount: 0,
    scheduleItemCount: 0,
    deletionStates: ['done'],
  });
});

it('cancels the reminders of deleted schedule items', async () => {
  const { customer, device } = await launchAsMember('empty', 'settings');
  await addSampleAssets(customer);
  await toggleSwitch('Due-date reminders');
  await waitFor(() => expect(device.notifications.scheduled).not.toEqual([]));
  await pressButton(/^Security/);
  await pressButton('Request data deletion');
  await pressButton('Delete my data');

  await pressDigits(PIN);
  await screen.findByText('Request received');
  await runJobs(customer);

  await screen.findByText('Your data is deleted');
  await waitFor(() => expect(device.notifications.scheduled).toEqual([]));
});

it('lets a person join again on the device where they closed their account', async () => {
  const { customer } = await launchAsMember('loan', 'security/deletion');
  await pressControl('tab', 'Close my account');
  await pressButton('Delete and close');
  await pressDigits(PIN);
  await screen.findByText(/Request received|Your account is closed/);
  await runJobs(customer);
  await screen.findByText('Your account is closed');
  await pressButton('Done');

  await pressButton('Join');
  await verifyIdentity(customer);
  await acceptTerms();
  await createPin(PIN);

  await expectText('Hello, 서연');
});
