import { act, screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl, pressDigits } from '../support/app';
import { expectAlert, expectLabel, expectRole, expectText } from '../support/expectations';
import { createAssetOverview, createEmptyResponse, createProblem } from '../support/stubApi';
import { launchStubbedMember } from '../support/stubbedApp';

const INSTITUTION_LIST = {
  items: [
    { code: 'BANK1', name: '한빛은행', nameEn: 'Hanbit Bank', industry: 'bank' },
    { code: 'BANK2', name: '누리은행', nameEn: 'Nuri Bank', industry: 'bank' },
    { code: 'CARD1', name: '한빛카드', nameEn: 'Hanbit Card', industry: 'card' },
  ],
  consentUntil: '2099-01-10',
  scope: 'all',
};

const CONNECTION = {
  id: 'connection-1',
  institutionCode: 'BANK1',
  institutionName: '한빛은행',
  institutionNameEn: 'Hanbit Bank',
  industry: 'bank',
  state: 'active',
  consentUntil: '2099-01-03',
  isRenewable: false,
  isSyncing: false,
  lastSyncAt: '2027-01-08T01:00:00Z',
  netKrw: '0',
};

function launchWithConnections(path: string, connections = [], handlers = {}) {
  return launchStubbedMember(path, {
    'GET /connections/institutions': () => INSTITUTION_LIST,
    'GET /assets': () => createAssetOverview({ connections }),
    ...handlers,
  });
}

async function openConsent() {
  await pressControl('checkbox', 'Hanbit Bank');
  await pressButton('Link 1 institution');
}

async function giveConsent() {
  await openConsent();
  await pressButton('Agree and link');
  await pressDigits('135790');
}

describe('linking', () => {
  it('searches across industries', async () => {
    await launchWithConnections('connections/new');

    await fillField('Search by name', '한빛');

    expect(screen.getByRole('checkbox', { name: 'Hanbit Card' })).toBeOnTheScreen();
    expect(screen.queryByText('Nuri Bank')).toBeNull();
  });

  it('leaves a linked institution out of Select all', async () => {
    await launchWithConnections('connections/new', [CONNECTION]);

    await pressButton('Select all');

    expect(screen.getByRole('button', { name: 'Link 1 institution' })).toBeEnabled();
  });

  it('is disabled offline', async () => {
    const { network } = await launchWithConnections('connections/new');
    await pressButton('Select all');

    await act(async () => network.disconnect());

    expect(screen.getByRole('button', { name: 'Link 2 institutions' })).toBeDisabled();
  });

  it('asks a minor to share deposits only', async () => {
    await launchWithConnections('connections/new', [], {
      'GET /connections/institutions': () => ({ ...INSTITUTION_LIST, scope: 'deposits' }),
    });

    await openConsent();

    expect(screen.getByText('Deposit accounts and their balances')).toBeOnTheScreen();
  });

  it('opens re-verification when the PIN is locked', async () => {
    await launchWithConnections('connections/new', [], { 'POST /connections': () => createProblem(423, 'PIN_LOCKED') });

    await giveConsent();

    await expectLabel('Name');
  });

  it('shows the progress even when the reload after the consent fails', async () => {
    const getOverview = jest.fn(() => createProblem(500, 'INTERNAL_ERROR')).mockReturnValueOnce(createAssetOverview());
    await launchWithConnections('connections/new', [], {
      'GET /assets': getOverview,
      'POST /connections': () => ({ items: [{ ...CONNECTION, state: 'linking', isSyncing: true }] }),
    });

    await giveConsent();

    await expectText('Gathering your assets');
  });

  it('says that an institution holds nothing', async () => {
    const connections = [];
    await launchWithConnections('connections/new', connections, {
      'POST /connections': () => {
        connections.push(CONNECTION);
        return { items: connections };
      },
    });

    await giveConsent();

    await expectText('Nothing found');
  });
});

describe('a connection', () => {
  it('is renewed from the consent step', async () => {
    await launchWithConnections('connections/connection-1', [{ ...CONNECTION, isRenewable: true }]);

    await pressButton('Renew consent');

    await expectText(/^Until Jan 10, 2099/);
  });

  it('offers no update after its consent has ended', async () => {
    await launchWithConnections('connections/connection-1', [{ ...CONNECTION, state: 'expired', isRenewable: true }]);

    await screen.findByText('Consent ended');

    expect(screen.queryByText('Update now')).toBeNull();
  });

  it('shows a refused update', async () => {
    await launchWithConnections('connections/connection-1', [CONNECTION], {
      'POST /connections/connection-1/sync': () => createProblem(409, 'CONSENT_EXPIRED'),
    });

    await pressButton('Update now');

    await expectAlert(/Your consent has ended/);
  });

  it('is unlinked after a confirmation', async () => {
    await launchWithConnections('connections/connection-1', [CONNECTION], {
      'DELETE /connections/connection-1': createEmptyResponse,
    });
    await pressButton('Unlink');

    await pressButton('Unlink');

    await expectText('Hanbit Bank is unlinked');
  });
});

it('keeps a failed connection visible in the collapsed card of the hub', async () => {
  const activeConnections = Array.from({ length: 7 }, (_, index) => ({ ...CONNECTION, id: `active-${index}` }));

  await launchWithConnections('asset-hub', [...activeConnections, { ...CONNECTION, state: 'error' }]);

  await expectRole('button', { name: 'Retry Hanbit Bank' });
  expect(screen.getAllByText('Hanbit Bank')).toHaveLength(3);
});
