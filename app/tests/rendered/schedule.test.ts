import { act, fireEvent, screen } from '@testing-library/react-native';
import { getMonth, getToday } from '../../src/lib/dates';
import { fillField, pressButton } from '../support/app';
import { expectRole, expectText } from '../support/expectations';
import { createDeferred, createEmptyResponse, createProblem, LOAN } from '../support/stubApi';
import { launchStubbedMember } from '../support/stubbedApp';

const MONTH = getMonth(getToday());

const RENT = {
  id: 'item-1',
  source: 'user',
  contractId: null,
  contractType: null,
  contractEvent: null,
  connectionId: null,
  linkedCategory: null,
  title: 'Rent',
  titleEn: null,
  date: `${MONTH}-28`,
  originalDate: '2025-01-31',
  amountKrw: '700000',
  repeat: 'monthly',
  isOverdue: false,
};

const REPAYMENT = {
  ...RENT,
  id: 'loan-1:installment',
  source: 'contract',
  contractId: LOAN.id,
  contractType: 'loan',
  contractEvent: 'installment',
  title: LOAN.productName,
  titleEn: LOAN.productNameEn,
  date: `${MONTH}-12`,
  amountKrw: '356000',
  isOverdue: true,
};

const SHORTFALL = {
  date: '2027-01-14',
  amountKrw: '84000',
  paymentsKrw: '484000',
  depositsKrw: '400000',
  depositsUpdatedAt: '2027-01-08T00:00:00.000Z',
  debitsKrw: '0',
};

function openSchedule(handlers = {}, path = 'schedule') {
  return launchStubbedMember(path, {
    'GET /schedule': () => ({ items: [REPAYMENT, RENT], totalKrw: '1056000' }),
    'GET /schedule/shortfall': () => ({ shortfall: null }),
    ...handlers,
  });
}

it('moves an open schedule to the month of a tapped reminder', async () => {
  const tuition = { ...RENT, title: 'Tuition', date: '2099-02-01' };
  const device = await openSchedule({
    'GET /schedule': (_, query) => ({ items: [query.get('month') === '2099-02' ? tuition : RENT], totalKrw: '700000' }),
  });
  await screen.findByText('Rent');

  act(() => device.notifications.tapNotification({ path: '/schedule?month=2099-02' }));

  await expectText('Tuition');
});

it('narrows the list to the pressed day', async () => {
  await openSchedule();

  await pressButton(/ 28, .*Added by you$/);

  expect(screen.getByText('Rent')).toBeOnTheScreen();
  expect(screen.queryByText('Policy Loan')).toBeNull();
});

it('returns to the current month', async () => {
  await openSchedule();
  await pressButton('Previous month');

  await pressButton('Today');

  expect(screen.getByText('This month')).toBeOnTheScreen();
});

it('opens the contract of an overdue installment', async () => {
  const getContract = jest.fn(() => createProblem(404, 'NOT_FOUND'));
  await openSchedule({ 'GET /contracts/loan-1': getContract });

  await pressButton(/Repayment · Overdue/);

  expect(getContract).toHaveBeenCalled();
  expect(screen.queryByText('Edit event')).toBeNull();
});

it('shows the original date and the repeat rules in an edit', async () => {
  await openSchedule();

  await pressButton(/Rent/);

  expect(screen.getByText('Jan 31, 2025')).toBeOnTheScreen();
  expect(screen.getByText('Your changes apply to every repeat.')).toBeOnTheScreen();
  expect(screen.getByText('In a month without day 31, it falls on the last day.')).toBeOnTheScreen();
});

it('shows each error at its field', async () => {
  await openSchedule({}, 'schedule?action=add');
  await fillField('Amount (optional)', '-500');

  await pressButton('Save');

  await expectText('Enter a title.');
  expect(screen.getByText('Enter the amount without a minus sign.')).toBeOnTheScreen();
});

it('sends the same id when a failed save is retried', async () => {
  const createItem = jest.fn(() => RENT).mockReturnValueOnce(createProblem(500, 'INTERNAL_ERROR'));
  await openSchedule({ 'POST /schedule': createItem });
  await pressButton('Add event');
  await fillField('Title', 'Rent');
  await pressButton('Save');
  await screen.findByText(/^Something went wrong/);

  await pressButton('Save');

  await screen.findByText('Event saved');
  const [firstId, secondId] = createItem.mock.calls.map(([{ body }]) => JSON.parse(body).id);
  expect(firstId).toHaveLength(36);
  expect(secondId).toBe(firstId);
});

it('keeps typed input when the member declines to discard it', async () => {
  await openSchedule();
  await pressButton('Add event');
  await fillField('Title', 'Tuition');

  await pressButton('Close');
  await pressButton('Keep going');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tuition');
});

it('deletes an item after confirmation', async () => {
  let items = [RENT];
  await openSchedule({
    'GET /schedule': () => ({ items, totalKrw: '0' }),
    'DELETE /schedule/item-1': () => {
      items = [];
      return createEmptyResponse();
    },
  });
  await pressButton(/Rent/);

  await pressButton('Delete event');
  await pressButton('Delete');

  await expectText('Nothing this month');
});

it('disables saving while offline', async () => {
  const device = await openSchedule();
  await pressButton(/Rent/);

  await act(async () => device.network.disconnect());

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('names the payments that the balances do not include yet', async () => {
  await openSchedule({ 'GET /schedule/shortfall': () => ({ shortfall: { ...SHORTFALL, debitsKrw: '128000' } }) });

  await expectText(/and you’ve paid ₩128,000 since.$/);
});

it('loads a failed shortfall again', async () => {
  const getShortfall = jest.fn(() => createProblem(500, 'INTERNAL_ERROR'));
  await openSchedule({ 'GET /schedule/shortfall': getShortfall });
  await expectText(/^We couldn’t check your balance/);
  getShortfall.mockReturnValue({ shortfall: SHORTFALL });

  await pressButton(/^We couldn’t check your balance/);

  await expectText('You may be ₩84,000 short from Jan 14');
});

it('keeps the failure of the shortfall on screen during its retry', async () => {
  const getShortfall = jest.fn(() => createProblem(500, 'INTERNAL_ERROR'));
  await openSchedule({ 'GET /schedule/shortfall': getShortfall });
  await expectText(/^We couldn’t check your balance/);
  const response = createDeferred();
  getShortfall.mockReturnValue(response.promise);

  await pressButton(/^We couldn’t check your balance/);

  await expectRole('button', { name: /^We couldn’t check your balance/, busy: true });
  response.resolve({ shortfall: null });
});

it('saves a date from the calendar without its Done button', async () => {
  const createItem = jest.fn(() => RENT);
  await openSchedule({ 'POST /schedule': createItem }, 'schedule?action=add');
  await fillField('Title', 'Rent');
  await pressButton(/^Date, /);
  await act(async () => fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, new Date(2030, 2, 15)));

  await pressButton('Save');

  await expectText('Event saved');
  expect(JSON.parse(createItem.mock.lastCall[0].body).date).toBe('2030-03-15');
});
