import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Path, Polyline } from 'react-native-svg';
import { pressButton, pressControl, pullToRefresh, restartApp, toggleSwitch } from '../support/app';
import { expectRole, expectText } from '../support/expectations';
import { createAssetOverview, createDeferred, createEmptyResponse, createProblem } from '../support/stubApi';
import { CAR, createOverviewOf, USD_RATE } from '../support/stubAssets';
import { launchStubbedGuest, launchStubbedMember } from '../support/stubbedApp';

const HOUSE = { ...CAR, id: 'house-1', category: 'real_estate', name: 'My apartment' };

const EXPIRED_CONNECTION = {
  id: 'connection-1',
  institutionCode: 'BANK000901',
  institutionName: '한빛은행',
  institutionNameEn: 'Hanbit Bank',
  state: 'expired',
  consentUntil: '2020-01-03',
  isRenewable: true,
  isSyncing: false,
  lastSyncAt: null,
  netKrw: '18000000',
};

function launchHub(overview, handlers = {}) {
  return launchStubbedMember('asset-hub', { 'GET /assets': () => overview, ...handlers });
}

it('prompts a guest to sign in', async () => {
  await launchStubbedGuest('asset-hub');

  expect(screen.getByText('Sign in to continue')).toBeOnTheScreen();
});

it('shows a skeleton until the overview arrives', async () => {
  const response = createDeferred();
  await launchHub(response.promise);
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

  response.resolve(createAssetOverview());

  await expectText('See all you own in one place');
});

it.each(['asset-hub', ''])('retries a failed overview at /%s', async (path) => {
  const getOverview = jest
    .fn(() => createAssetOverview({ netWorthKrw: '6500000' }))
    .mockReturnValueOnce(createProblem(500, 'INTERNAL_ERROR'));
  await launchStubbedMember(path, { 'GET /assets': getOverview });

  await pressButton('Try again');

  await expectText('₩6,500,000');
});

it('shows a negative net worth without a chart for only a loan', async () => {
  await launchHub(createOverviewOf([{ ...CAR, category: 'loan' }], { netWorthKrw: '-18000000', debtsKrw: '18000000' }));

  await expectText('−₩18,000,000');
  expect(screen.queryByRole('radio')).toBeNull();
});

it('says that the contracts are not counted before their first sync', async () => {
  await launchHub(createAssetOverview({ areContractsIncluded: false }));

  await expectText('Your Ondam contracts aren’t counted yet');
});

it('filters the list by a segment of the chart', async () => {
  await launchHub(createOverviewOf([HOUSE, CAR]));
  await screen.findByText('Family car');

  fireEvent.press(screen.UNSAFE_getAllByType(Path)[0]);

  expect(screen.getByText('My apartment')).toBeOnTheScreen();
  expect(screen.queryByText('Family car')).toBeNull();
});

it('clears a filter that was set in the legend', async () => {
  await launchHub(createOverviewOf([HOUSE, CAR]));
  await pressControl('radio', 'Property');

  await pressButton('Show all assets');

  expect(screen.getByText('Family car')).toBeOnTheScreen();
});

it.each([
  ['Rate out of date', { currency: 'USD', rate: { ...USD_RATE, isStale: true } }],
  ['No rate, not counted', { currency: 'VND', amountKrw: null }],
  ['Coverage isn’t counted', { amountKrw: '0', policy: { coverageKrw: '30000000' } }],
  ['Surrender value', { manual: false, category: 'insurance', contractId: 'policy-1' }],
  ['Consent ended', { manual: false, connectionId: 'connection-1' }],
])('labels a row with "%s"', async (expectedLabel, fields) => {
  await launchHub(createOverviewOf([{ ...CAR, ...fields }], { connections: [EXPIRED_CONNECTION] }));

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Family car' })).toHaveTextContent(expectedLabel, { exact: false }),
  );
});

it('opens the contract of a contract row', async () => {
  const getContract = jest.fn(() => createProblem(404, 'NOT_FOUND'));
  await launchHub(createOverviewOf([{ ...CAR, manual: false, contractId: 'loan-1' }]), {
    'GET /contracts/loan-1': getContract,
  });

  await pressButton('Family car');

  await waitFor(() => expect(getContract).toHaveBeenCalled());
});

it('disables a manual asset while offline', async () => {
  const device = await launchHub(createOverviewOf([CAR]));
  await screen.findByText('Family car');

  await act(async () => device.network.disconnect());

  expect(screen.getByRole('button', { name: 'Family car' })).toBeDisabled();
});

it('syncs contracts and connections on pull to refresh', async () => {
  const sync = jest.fn(createEmptyResponse);
  await launchHub(createAssetOverview(), { 'POST /contracts/sync': sync, 'POST /connections/sync': sync });

  await pullToRefresh();

  await waitFor(() => expect(sync).toHaveBeenCalledTimes(2));
});

it("reloads Home's net worth after a contract sync", async () => {
  let netWorthKrw = '1000';
  await launchStubbedMember('', {
    'GET /assets': () => createAssetOverview({ netWorthKrw }),
    'POST /contracts/sync': createEmptyResponse,
  });
  await screen.findByText('₩1,000');
  netWorthKrw = '2000';

  await pullToRefresh();

  await expectText('₩2,000');
});

it('removes the profile photo', async () => {
  let photoId = 'photo-1';
  await launchStubbedMember('asset-hub', {
    'GET /assets': () => createAssetOverview({ photoId }),
    'DELETE /me/photo': () => {
      photoId = null;
      return createEmptyResponse();
    },
  });
  await pressButton('Change your profile photo');

  await pressButton('Remove photo');

  await expectRole('button', { name: 'Add a profile photo' });
});

describe('the net worth history', () => {
  const monthHistory = {
    points: [
      { date: '2020-01-05', netWorthKrw: '18500000' },
      { date: '2020-01-08', netWorthKrw: '18000000' },
    ],
    change: { amountKrw: '-500000', startDate: '2020-01-05', coversRange: false },
  };
  const overview = createOverviewOf([CAR], { netWorthKrw: '18000000', monthHistory });

  it('has no line on Home for a new member', async () => {
    await launchStubbedMember('');

    await expectText(/^Your trend will show here/);
    expect(screen.UNSAFE_queryByType(Polyline)).toBeNull();
  });

  it('names the start date of a history shorter than a month', async () => {
    await launchStubbedMember('', { 'GET /assets': () => overview });

    await expectText('−₩500,000 since Jan 5, 2020');
  });

  /** Puts a finger on the chart, nearest to its first point. */
  async function touchChart() {
    await launchHub(overview);
    const chart = await screen.findByRole('img', {
      name: 'Net worth chart, from ₩18,500,000 on Jan 5, 2020 to ₩18,000,000 on Jan 8, 2020',
    });
    const tapArea = chart.find(({ props }) => 'onResponderRelease' in props);
    const dragArea = chart.find(({ props }) => 'onResponderMove' in props);
    await act(async () => fireEvent(tapArea, 'layout', { nativeEvent: { layout: { width: 300 } } }));
    await act(async () =>
      fireEvent(tapArea, 'responderGrant', { nativeEvent: { pageX: 100, pageY: 400, locationX: 100 } }),
    );
    return { tapArea, dragArea };
  }

  it('reads out the tapped point', async () => {
    const { tapArea } = await touchChart();

    await act(async () => fireEvent(tapArea, 'responderRelease', { nativeEvent: { locationX: 100 } }));

    expect(screen.getByText('₩18,500,000')).toBeOnTheScreen();
  });

  it('keeps the readout during a touch that may become a scroll', async () => {
    await touchChart();

    expect(screen.queryByText('₩18,500,000')).toBeNull();
  });

  it.each([
    ['takes a horizontal drag', { pageX: 120, pageY: 405 }, true],
    ['leaves a vertical drag to the page', { pageX: 110, pageY: 430 }, false],
  ])('%s', async (_, nativeEvent, isTaken) => {
    const { dragArea } = await touchChart();

    expect(dragArea.props.onMoveShouldSetResponder({ nativeEvent })).toBe(isTaken);
  });

  it('retries a range that failed to load', async () => {
    const getHistory = jest
      .fn(() => ({ ...monthHistory, change: { ...monthHistory.change, amountKrw: '70000', coversRange: true } }))
      .mockReturnValueOnce(createProblem(500, 'INTERNAL_ERROR'));
    await launchHub(overview, { 'GET /assets/history': getHistory });
    await pressControl('tab', '3 months');

    await pressButton('Try again');

    await expectText('+₩70,000 in 3 months');
  });
});

describe('hidden amounts', () => {
  const dollars = { ...CAR, category: 'cash_foreign', amount: '45', currency: 'USD', amountKrw: '62105' };
  const handlers = { 'GET /assets': () => createOverviewOf([dollars], { netWorthKrw: '62105', assetsKrw: '62105' }) };

  it('leave no amount in a text or a label of the hub', async () => {
    await launchStubbedMember('asset-hub', handlers);

    await pressButton('Hide amounts');

    expect(screen.queryAllByText(/₩\d|USD\s45/)).toEqual([]);
    expect(screen.queryAllByLabelText(/₩\d/)).toEqual([]);
    expect(screen.getByText(/USD\s•••••/)).toBeOnTheScreen();
  });

  it('are read as words by a screen reader', async () => {
    await launchStubbedMember('asset-hub', handlers);

    await pressButton('Hide amounts');

    expect(screen.getAllByText('₩•••••')[0]).toHaveAccessibleName('hidden amount');
    expect(screen.queryAllByLabelText(/•/)).toEqual([]);
  });

  it('are announced as words in the result of a transaction', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    const transaction = { kind: 'repayment', state: 'done', amountKrw: '200000', feeKrw: '0', at: '2020-01-08T01:00Z' };
    const device = await launchStubbedMember('settings', { 'GET /transactions/transaction-1': () => transaction });
    await toggleSwitch('Hide amounts');

    await restartApp(device, 'transactions/transaction-1');

    await waitFor(() => expect(announce).toHaveBeenCalledWith('hidden amount repaid'));
  });

  it('stay hidden on Home after a restart', async () => {
    const device = await launchStubbedMember('settings', handlers);
    await toggleSwitch('Hide amounts');
    await restartApp(device);

    await expectRole('button', { name: 'Net worth hidden amount. See your assets' });
  });
});
