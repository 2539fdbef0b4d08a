import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, pullToRefresh } from '../support/app';
import { expectText } from '../support/expectations';
import { createContractList, createDeferred, createEmptyResponse, createProblem, LOAN } from '../support/stubApi';
import { launchStubbedMember } from '../support/stubbedApp';

/** Answers with `getInitialResponse` until a sync, and with a lower loan balance afterwards. */
function createSyncingApi(getInitialResponse) {
  let isSynced = false;
  return {
    'GET /contracts': () => (isSynced ? createContractList({ ...LOAN, balanceKrw: '9000000' }) : getInitialResponse()),
    'POST /contracts/sync': () => {
      isSynced = true;
      return createEmptyResponse();
    },
  };
}

it('shows a skeleton until the contracts arrive', async () => {
  const response = createDeferred();
  await launchStubbedMember('contracts', { 'GET /contracts': () => response.promise });
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

  response.resolve(createContractList(LOAN));

  await expectText('Policy Loan');
});

it('shows the empty state on a tab without contracts', async () => {
  await launchStubbedMember('contracts');

  await pressControl('tab', 'Pension');

  await expectText('No contracts yet.');
});

it.each(['', 'contracts'])('shows a failed first sync as an error at /%s', async (path) => {
  await launchStubbedMember(path, { 'GET /contracts': () => createProblem(503, 'CONTRACTS_NOT_SYNCED') });

  await expectText('We couldn’t load this');
  expect(screen.queryByText('No contracts yet.')).toBeNull();
});

it('syncs when the member retries a failed first sync', async () => {
  await launchStubbedMember(
    'contracts',
    createSyncingApi(() => createProblem(503, 'CONTRACTS_NOT_SYNCED')),
  );

  await pressButton('Try again');

  await expectText('₩9,000,000');
});

it('syncs on pull to refresh', async () => {
  await launchStubbedMember(
    'contracts',
    createSyncingApi(() => createContractList(LOAN)),
  );
  await screen.findByText('₩12,400,000');

  await pullToRefresh();

  await expectText('₩9,000,000');
});

it('syncs by itself when Home shows old data', async () => {
  await launchStubbedMember(
    '',
    createSyncingApi(() => ({ items: [LOAN], syncedAt: '2020-01-01T00:00:00.000Z' })),
  );

  await pressButton('Loan, 1');

  await expectText('₩9,000,000');
});

it('labels an installment whose date has passed', async () => {
  await launchStubbedMember('contracts', {
    'GET /contracts': () => createContractList({ ...LOAN, nextDueDate: '2020-01-20' }),
  });

  await expectText('Overdue · Jan 20');
});

it("says that a linked contract is not the member's", async () => {
  await launchStubbedMember('contract/unknown');

  await expectText('We can’t find this contract');
});

it("loads Home's failed action items again", async () => {
  const listActionItems = jest.fn(() => createProblem(500, 'INTERNAL_ERROR'));
  await launchStubbedMember('', { 'GET /action-items': listActionItems });
  await expectText('We couldn’t check what needs your attention');
  listActionItems.mockReturnValue({ items: [{ kind: 'irp_draft', id: 'application-1' }] });

  await pressButton('We couldn’t check what needs your attention');

  await expectText('Finish your IRP application');
});
