import { screen } from '@testing-library/react-native';
import { launchApp, pressButton, pressControl, pressDigits } from '../support/app';
import { expectRole, expectText } from '../support/expectations';
import { createContractList, createEmptyResponse, createProblem, createStubApi, LOAN } from '../support/stubApi';
import { launchStubbedMember } from '../support/stubbedApp';

const RECEIVED_REQUEST = {
  id: 'request-1',
  state: 'received',
  closesAccount: false,
  requestedAt: '2027-01-08T01:00:00Z',
  dataDeletedAt: null,
  doneAt: null,
};
const WAITING_CLOSURE = { ...RECEIVED_REQUEST, closesAccount: true, dataDeletedAt: '2027-01-08T01:01:00Z' };

const createRefusal = () => createProblem(401, 'TOKEN_INVALID');

it('shows that a request was received', async () => {
  await launchStubbedMember('security/deletion', {
    'GET /deletion-requests': () => ({ items: [], closureBlockers: [] }),
    'POST /deletion-requests': () => RECEIVED_REQUEST,
  });
  await pressButton('Delete my data');

  await pressDigits('135790');

  await expectText('Received');
});

it('leads to an open claim before the closure is requested', async () => {
  await launchStubbedMember('security/deletion', {
    'GET /deletion-requests': () => ({ items: [], closureBlockers: ['open_claim'] }),
  });
  await pressControl('tab', 'Close my account');

  await pressButton('An open claim');

  await expectRole('heading', { name: 'Claim status' });
});

it('cancels a waiting closure', async () => {
  let request = WAITING_CLOSURE;
  await launchStubbedMember('security/deletion', {
    'GET /deletion-requests': () => ({ items: [request], closureBlockers: ['open_claim'] }),
    'DELETE /deletion-requests/request-1/closure': () => {
      request = { ...WAITING_CLOSURE, closesAccount: false, state: 'done' };
      return createEmptyResponse();
    },
  });

  await pressButton('Keep my account');

  await expectText('Your data is deleted');
});

it('reports the closed account at the next launch after a waiting closure has finished', async () => {
  const device = await launchStubbedMember('security/deletion', {
    'GET /deletion-requests': () => ({ items: [WAITING_CLOSURE], closureBlockers: ['open_claim'] }),
  });
  await screen.findByText('Waiting');
  screen.unmount();
  device.network.fetchResponse = createStubApi({
    'GET /deletion-requests': createRefusal,
    'POST /auth/refresh': () => createProblem(401, 'ACCOUNT_CLOSED'),
  });

  await launchApp(device);

  await expectText('Your account is closed');
});

it.each(['contracts/loan', 'contract/loan-1'])('labels a retained contract at /%s', async (path) => {
  await launchStubbedMember(path, { 'GET /contracts': () => createContractList({ ...LOAN, isRetained: true }) });

  await expectText(/Kept under law/);
});
