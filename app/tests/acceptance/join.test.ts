import { createCustomer, enrollCustomer, getMemberRecords, PIN } from '../../../dev/testing/backend';
import { fillField, launchApp, pressButton, pressDigits } from '../support/app';
import { expectAlert, expectRole, expectText } from '../support/expectations';
import { acceptTerms, createPin, verifyIdentity } from '../support/journeys';
import { createTestDevice } from '../support/testDevice';

async function startJoin(customer) {
  await launchApp(createTestDevice());
  await pressButton('Join');
  await verifyIdentity(customer);
}

it('creates a user and shows the empty contracts state', async () => {
  const customer = await createCustomer('empty');
  await startJoin(customer);
  await acceptTerms();

  await createPin('135790');

  await expectText('No contracts yet.');
  expect(await getMemberRecords(customer)).not.toBeNull();
});

it('shows a policyholder their contracts after joining', async () => {
  await startJoin(await createCustomer('full'));
  await acceptTerms();

  await createPin('135790');

  for (const name of ['Insurance, 3', 'Pension, 1', 'Loan, 1', 'Fund/Trust, 2']) {
    await expectRole('button', { name });
  }
});

it('rejects PIN 123456 at its first entry', async () => {
  await startJoin(await createCustomer('empty'));
  await acceptTerms();

  await pressDigits('123456');

  await expectAlert('Don’t use sequential digits, like 123456.');
});

it('refuses a person under 14 at the birth date', async () => {
  await launchApp(createTestDevice(), 'join');
  await fillField('Name', '김서연');
  await pressButton('Next');
  await fillField('Date of birth', `${new Date().getFullYear() - 10}0101`);

  await pressButton('Next');

  await expectAlert(/must be 14 or older/);
});

it('signs in an existing member who chose Join', async () => {
  const customer = await createCustomer('loan');
  await enrollCustomer(customer);
  await startJoin(customer);

  await pressDigits(PIN);

  await expectText('Hello, 서연');
});
