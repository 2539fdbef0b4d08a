import { screen, waitFor } from '@testing-library/react-native';
import { createCustomer, enrollCustomer } from '../../../dev/testing/backend';
import { decideApproval } from '../../../dev/testing/credentials';
import { launchApp, pressButton } from '../support/app';
import { expectText } from '../support/expectations';
import { enterPersonalDetails, openSignInMethod } from '../support/journeys';
import { createTestDevice } from '../support/testDevice';

async function requestApproval(method: string, providerName: string) {
  const { customer } = await openSignInMethod(method);
  await pressButton(providerName);
  await screen.findByText(`Approve it in ${providerName}`);
  return customer;
}

it.each([
  ['Third-party certificate', 'MoaTalk'],
  ['Financial certificate', 'FinCert Cloud'],
])('signs in by %s', async (method, providerName) => {
  const customer = await requestApproval(method, providerName);

  await decideApproval(customer, 'approved');

  await expectText('Hello, 서연');
});

it.each([
  ['declined', 'The request was declined'],
  ['expired', 'The request expired'],
])('offers a new request after one is %s', async (state, expectedTitle) => {
  const customer = await requestApproval('Third-party certificate', 'MoaTalk');

  await decideApproval(customer, state);

  await expectText(expectedTitle);
  expect(screen.getByRole('button', { name: 'Send a new request' })).toBeEnabled();
});

it('marks a provider that is unavailable', async () => {
  await openSignInMethod('Third-party certificate');

  await expectText('Unavailable right now');
});

it('lets a member sign a lost phone out from an unregistered device', async () => {
  const customer = await createCustomer('loan');
  const lostPhoneTokens = await enrollCustomer(customer);
  await launchApp(createTestDevice(), 'security/devices');
  for (const name of ['Sign in', 'Third-party certificate', 'MoaTalk']) {
    await pressButton(name);
  }
  await enterPersonalDetails(customer);
  await pressButton('Send request');
  await screen.findByText('Approve it in MoaTalk');
  await decideApproval(customer, 'approved');

  await pressButton('Sign out iPhone 18');
  await pressButton('Sign out');

  await waitFor(() => expect(screen.queryByText('iPhone 18')).not.toBeOnTheScreen());
  const headers = { authorization: `Bearer ${lostPhoneTokens.accessToken}` };
  expect(await fetch(`${process.env.TEST_SERVER_URL}/api/me`, { headers })).toMatchObject({ status: 401 });
});

it("refuses an approval that carries another person's CI", async () => {
  const customer = await requestApproval('Third-party certificate', 'MoaTalk');
  const { ci } = await createCustomer('empty');

  await decideApproval({ ...customer, ci }, 'approved');

  await expectText('This certificate belongs to someone else.');
});
