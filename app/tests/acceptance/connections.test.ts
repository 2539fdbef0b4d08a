import { screen, waitFor } from '@testing-library/react-native';
import { createFakeBiometrics } from '../../../dev/src/fakes/createFakeBiometrics';
import {
  finishSyncs,
  getPersonalData,
  linkInstitutions,
  setConsentEnd,
  setInstitutionFailure,
} from '../../../dev/testing/assets';
import { createCustomer, enrollCustomer, PIN, runJobs } from '../../../dev/testing/backend';
import { CERTIFICATE_PASSWORD, downloadCertificate } from '../../../dev/testing/credentials';
import { COLORS } from '../../src/theme/colors';
import { fillField, launchApp, pressButton, pressControl, pressDigits, restartApp, storeSignIn } from '../support/app';
import { createMember } from '../support/claimJourneys';
import { expectText } from '../support/expectations';
import { launchAsMember } from '../support/journeys';
import { createDeferred } from '../support/stubApi';
import { createTestDevice } from '../support/testDevice';

async function openConsentAfterRestart(device) {
  await restartApp(device, 'connections/new');
  await pressControl('checkbox', 'Hanbit Bank');
  await pressButton('Link 1 institution');
}

/** Gives one consent for eight institutions, of which Garam Bank fails. */
async function linkEightInstitutions() {
  const { customer } = await launchAsMember('empty', 'connections/new');
  await setInstitutionFailure(customer, 'BANK000903', '50001');
  await pressButton('Select all');
  await pressControl('tab', 'Cards');
  await pressControl('checkbox', 'Hanbit Card');
  await pressControl('checkbox', 'Ara Card');
  await pressButton('Link 8 institutions');
  await pressButton('Agree and link');
  await pressDigits(PIN);
  await screen.findByText(/of 8 linked/);
  await finishSyncs(customer);
  await screen.findByText('Not everything came through');
  return customer;
}

it('links seven institutions although the eighth fails', async () => {
  await linkEightInstitutions();

  expect(screen.getByText('7 of 8 linked')).toBeOnTheScreen();
});

it('lists the failed institution first', async () => {
  await linkEightInstitutions();

  expect(screen.getAllByText(/ (Bank|Card)$/)[0]).toHaveTextContent('Garam Bank');
});

it('links the failed institution on a retry', async () => {
  const customer = await linkEightInstitutions();
  await setInstitutionFailure(customer, 'BANK000903', null);

  await pressButton('Retry Garam Bank');
  await screen.findByText(/Gathering your assets|Everything is linked/);
  await runJobs(customer);

  await expectText('8 of 8 linked');
  expect(screen.getByText('−₩34,547,600')).toBeOnTheScreen();
});

it('keeps the assets of an ended consent visible and grayed out', async () => {
  const { customer, device } = await createMember('empty');
  await linkInstitutions(customer, ['INVS000001']);
  await setConsentEnd(customer, 'INVS000001', -1);

  await launchApp(device, 'asset-hub');

  await waitFor(() => expect(screen.getByText('솔빛 종합계좌')).toHaveStyle({ color: COLORS.light.caption }));
});

async function enableBiometrics() {
  const customer = await createCustomer('empty');
  const device = createTestDevice();
  device.biometrics = createFakeBiometrics(device.secureStorage);
  await storeSignIn(device, await enrollCustomer(customer));
  await launchApp(device, 'security/biometrics');
  await pressDigits(PIN);
  await pressButton('Done');
  return { customer, device };
}

it('prompts for biometrics when the sign-in methods load after the PIN step has opened', async () => {
  const { device } = await enableBiometrics();
  const methodsDelay = createDeferred();
  device.network.fetchResponse = (url, init) =>
    url.endsWith('/auth-methods') ? methodsDelay.promise.then(() => fetch(url, init)) : fetch(url, init);
  await openConsentAfterRestart(device);
  await pressButton('Agree and link');

  methodsDelay.resolve();

  await expectText(/of 1 linked/);
});

it('confirms the consent by biometrics', async () => {
  const { customer, device } = await enableBiometrics();
  await openConsentAfterRestart(device);

  await pressButton('Agree and link');

  await expectText(/of 1 linked/);
  expect(await getPersonalData(customer)).toMatchObject({ connectionCount: 1 });
});

it('signs the consent with a registered joint certificate', async () => {
  const { customer, device } = await launchAsMember('empty', 'security/certificates/add');
  device.certificateFiles.pickedFile = await downloadCertificate(customer);
  await pressButton('Choose files');
  await fillField('Certificate password', CERTIFICATE_PASSWORD);
  await pressButton('Next');
  await pressDigits(PIN);
  await pressButton('Done');
  await openConsentAfterRestart(device);
  await pressButton('Agree with a joint certificate');
  await fillField('Certificate password', CERTIFICATE_PASSWORD);

  await pressButton('Sign and link');

  await expectText(/of 1 linked/);
  expect(await getPersonalData(customer)).toMatchObject({ connectionCount: 1 });
});
