import { waitFor } from '@testing-library/react-native';
import { pullToRefresh } from '../support/app';
import { expectText } from '../support/expectations';
import { createEmptyResponse, createProblem } from '../support/stubApi';
import { launchStubbedMember } from '../support/stubbedApp';

it('shows coverage before the first sync as an error, not as no policies', async () => {
  await launchStubbedMember('coverage', { 'GET /coverage': () => createProblem(503, 'CONTRACTS_NOT_SYNCED') });

  await expectText('We couldn’t load this');
});

it('says that a linked policy has no reported amount', async () => {
  const insurer = { code: 'INSU000001', name: '늘봄생명', nameEn: 'Neulbom Life' };
  const policy = { id: 'asset-1', productName: '달러 암보험', productNameEn: 'Dollar Cancer', insurer };
  await launchStubbedMember('coverage', {
    'GET /coverage': () => ({
      monthlyPremiumKrw: '42000',
      kinds: [{ kind: 'cancer', totalKrw: null, isOverlapping: false, policies: [{ ...policy, coverageKrw: null }] }],
      policies: [{ ...policy, monthlyPremiumKrw: '42000' }],
      hasLinkedInsurer: true,
      outdatedConnections: [],
      isSyncing: false,
    }),
  });

  await expectText('Amount not reported');
});

it('reads the linked insurers on pull to refresh', async () => {
  const syncConnections = jest.fn(createEmptyResponse);
  await launchStubbedMember('coverage', { 'POST /connections/sync': syncConnections });

  await pullToRefresh();

  await waitFor(() => expect(syncConnections).toHaveBeenCalled());
});
