import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, pullToRefresh, restartApp, toggleSwitch } from '../support/app';
import { expectDisplayValue, expectRole, expectText } from '../support/expectations';
import { createDeferred, createEmptyResponse, createProblem } from '../support/stubApi';
import { createOverviewOf } from '../support/stubAssets';
import { launchStubbedMember } from '../support/stubbedApp';

const PLAN = {
  currentAge: 40,
  targetAge: 60,
  endAge: 90,
  targetMonthlyKrw: '2000000',
  publicPensionMonthlyKrw: '0',
  pensionKrw: '120000000',
  investmentKrw: '0',
  countedKrw: '120000000',
  payoutMonthCount: 360,
  drawdownMonthlyKrw: '333333',
  projectedMonthlyKrw: '333333',
  readinessPct: 17,
  gapKrw: '1666667',
  monthlySavingKrw: '2500000',
  nationalPensionAge: 65,
  yearsBeforeNationalPension: 5,
};

const OVERVIEW = {
  currentAge: 40,
  minTargetAge: 50,
  maxTargetAge: 80,
  plan: PLAN,
  isSaved: true,
  countedKrw: '120000000',
  countedItems: [{ id: 'asset-1', category: 'pension', name: 'Company pension', nameEn: null, amountKrw: '120000000' }],
  areContractsIncluded: true,
};

function openRetirement({ overview = {}, previewPlan = jest.fn(() => PLAN) } = {}) {
  return launchStubbedMember('retirement', {
    'GET /retirement': () => ({ ...OVERVIEW, ...overview }),
    'POST /retirement/preview': previewPlan,
  });
}

it('previews only the value at which a slider stops', async () => {
  const previewPlan = jest.fn(() => ({ ...PLAN, readinessPct: 20 }));
  await openRetirement({ previewPlan });
  const slider = await screen.findByLabelText('Retire at, slider');

  await act(async () => [62, 64, 65].forEach((age) => fireEvent(slider, 'valueChange', age)));

  await screen.findByText('20%');
  expect(previewPlan.mock.calls.map(([{ body }]) => JSON.parse(body).targetAge)).toEqual([65]);
});

it('keeps the newer result when an earlier response arrives late', async () => {
  const lateResponse = createDeferred();
  const previewPlan = jest.fn(() => ({ ...PLAN, readinessPct: 25 })).mockReturnValueOnce(lateResponse.promise);
  await openRetirement({ previewPlan });
  await fillField('Retire at', '65');
  await waitFor(() => expect(previewPlan).toHaveBeenCalled());
  await fillField('Retire at', '70');
  await screen.findByText('25%');

  await act(async () => lateResponse.resolve({ ...PLAN, readinessPct: 20 }));

  expect(screen.getByText('25%')).toBeOnTheScreen();
});

it('keeps the last result after a failed preview until a retry succeeds', async () => {
  const previewPlan = jest
    .fn(() => ({ ...PLAN, readinessPct: 20 }))
    .mockReturnValueOnce(createProblem(500, 'INTERNAL_ERROR'));
  await openRetirement({ previewPlan });
  await fillField('Retire at', '65');
  await screen.findByText('This result is from before your last change');
  expect(screen.getByText('17%')).toBeOnTheScreen();

  await pressButton('Try again');

  await expectText('20%');
});

it('refuses a target age outside the range at its field', async () => {
  await openRetirement({ overview: { isSaved: false } });

  await fillField('Retire at', '49');

  await expectText('Enter an age from 50 to 80.');
  expect(screen.getByRole('button', { name: 'Save plan' })).toBeDisabled();
});

it('asks before unsaved changes are discarded', async () => {
  await openRetirement();
  await fillField('Monthly income goal', '3000000');

  await pressButton('Back');

  await expectText('Leave without finishing?');
});

it('lists what was counted', async () => {
  await openRetirement();

  await pressButton(/What we counted/);

  expect(screen.getByText('Company pension')).toBeOnTheScreen();
});

it('leads to linking or an IRP when nothing is counted', async () => {
  await openRetirement({ overview: { countedItems: [] } });

  await expectRole('button', { name: 'Link institution' });
  expect(screen.getByRole('button', { name: 'Open an IRP' })).toBeOnTheScreen();
});

it('offers no choice of target age at 79', async () => {
  await openRetirement({ overview: { currentAge: 79, minTargetAge: 80, plan: { ...PLAN, targetAge: 80 } } });

  await expectText(/^Your plan starts at 80/);
  expect(screen.queryByLabelText('Retire at')).toBeNull();
});

it('explains the age limit from 80', async () => {
  await openRetirement({ overview: { currentAge: 80, minTargetAge: 81, plan: null } });

  await expectText('This planner is for members under 80');
});

it('marks the result as outdated while the goal is invalid', async () => {
  await openRetirement();

  await fillField('Monthly income goal', '');

  await expectText('This result is from before your last change');
});

it('shows a goal that another device saved after this one', async () => {
  const overview = { ...OVERVIEW };
  await launchStubbedMember('retirement', {
    'GET /retirement': () => overview,
    'POST /retirement/preview': () => PLAN,
    'POST /retirement': () => ({ ...PLAN, targetMonthlyKrw: '3000000' }),
    'POST /contracts/sync': createEmptyResponse,
    'POST /connections/sync': createEmptyResponse,
  });
  await fillField('Monthly income goal', '3000000');
  await pressButton('Save plan');
  await screen.findByText('We saved your plan');

  overview.plan = { ...PLAN, targetMonthlyKrw: '4000000' };
  await pullToRefresh();

  await expectDisplayValue('4,000,000');
});

it('reads the linked institutions on pull to refresh', async () => {
  const syncConnections = jest.fn(createEmptyResponse);
  await launchStubbedMember('retirement', {
    'GET /retirement': () => OVERVIEW,
    'POST /connections/sync': syncConnections,
  });
  await expectText('17%');

  await pullToRefresh();

  await waitFor(() => expect(syncConnections).toHaveBeenCalled());
});

it('reloads when an institution finishes syncing', async () => {
  const connection = { id: 'connection-1', isSyncing: true };
  const overview = { ...OVERVIEW };
  await launchStubbedMember('retirement', {
    'GET /assets': () => ({ ...createOverviewOf([]), connections: [connection] }),
    'GET /retirement': () => overview,
  });
  await screen.findByText('17%');

  overview.plan = { ...PLAN, readinessPct: 45 };
  connection.isSyncing = false;

  await expectText('45%');
});

describe('while amounts are hidden', () => {
  async function openMaskedRetirement() {
    const device = await launchStubbedMember('settings', {
      'GET /retirement': () => OVERVIEW,
      'POST /retirement/preview': () => PLAN,
    });
    await toggleSwitch('Hide amounts');
    await restartApp(device, 'retirement');
    await expectText('17%');
  }

  it('masks the saved goal in its field and its slider', async () => {
    await openMaskedRetirement();

    expect(screen.getByRole('button', { name: 'Monthly income goal, hidden amount' })).toBeOnTheScreen();
    expect(screen.queryByDisplayValue('2,000,000')).toBeNull();
    expect(screen.getByLabelText('Monthly income goal, slider')).toHaveAccessibilityValue({ text: 'hidden amount' });
    expect(screen.getByLabelText('Retire at')).toHaveDisplayValue('60');
  });

  it('shows the goal when its mask is pressed', async () => {
    await openMaskedRetirement();

    await pressButton('Monthly income goal, hidden amount');

    await expectDisplayValue('2,000,000');
  });

  it('keeps showing the goal when its slider returns to the saved value', async () => {
    await openMaskedRetirement();

    for (const value of [3_000_000, 2_000_000]) {
      await act(async () => fireEvent(screen.getByLabelText('Monthly income goal, slider'), 'valueChange', value));
    }

    await expectDisplayValue('2,000,000');
  });
});
