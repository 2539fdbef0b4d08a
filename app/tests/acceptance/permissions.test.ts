import { screen } from '@testing-library/react-native';
import { createFakePermissions } from '../../../dev/src/fakes/createFakePermissions';
import { createCustomer, enrollCustomer, PIN } from '../../../dev/testing/backend';
import { launchApp, pressButton, pressDigits } from '../support/app';
import { createMember } from '../support/claimJourneys';
import { expectText } from '../support/expectations';
import { verifyIdentity } from '../support/journeys';
import { createTestDevice } from '../support/testDevice';

function openPicker(permissions) {
  return launchApp({ ...createTestDevice(), permissions }, 'sign-in');
}

it('explains the phone-number permission before requesting it', async () => {
  await openPicker(createFakePermissions({ phone: 'undetermined' }));
  await pressButton('Third-party certificate');
  await screen.findByText('Allow access to your phone number');

  await pressButton('Continue');

  await expectText('MoaTalk');
});

it('links to Settings after storage access is denied', async () => {
  const permissions = { ...createFakePermissions({ storage: 'undetermined' }, 'denied'), openSettings: jest.fn() };
  await openPicker(permissions);
  await pressButton('Joint certificate');
  await pressButton('Continue');
  await screen.findByText('Storage access is needed to import certificates');

  await pressButton('Open Settings');

  expect(permissions.openSettings).toHaveBeenCalledTimes(1);
});

it('marks only the three certificate methods as unavailable after a denial', async () => {
  await openPicker(createFakePermissions({ phone: 'denied' }));

  expect(await screen.findAllByText('Needs phone number access')).toHaveLength(3);
  expect(screen.getByRole('button', { name: 'Simple password' })).toHaveTextContent(/Your 6 digits/);
});

it('signs in with the PIN although both permissions are denied', async () => {
  const customer = await createCustomer('loan');
  await enrollCustomer(customer);
  await openPicker(createFakePermissions({ phone: 'denied', storage: 'denied' }));

  await pressButton('Simple password');
  await verifyIdentity(customer);
  await pressDigits(PIN);

  await expectText('Hello, 서연');
});

it('blocks the certificate import without storage access', async () => {
  const { device } = await createMember('loan', { permissions: createFakePermissions({ storage: 'denied' }) });

  await launchApp(device, 'security/certificates/add');

  await expectText('Storage access is needed to import certificates');
});
