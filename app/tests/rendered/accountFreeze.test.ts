import { Linking } from 'react-native';
import { en } from '../../src/i18n/locales/en';
import { pressButton } from '../support/app';
import { expectRole, expectText } from '../support/expectations';
import { createProblem } from '../support/stubApi';
import { launchStubbedMember } from '../support/stubbedApp';

const FROZEN_HANDLERS = {
  'GET /me': () => ({ id: 'member-a', name: '김서연', birthDate: '1985-03-01', frozenAt: '2027-01-08T01:00:00Z' }),
  'GET /account-freeze/hold': () => ({ holdEndsAt: null }),
  'GET /deletion-requests': () => ({ items: [], closureBlockers: [] }),
};

it('shows a failed freeze in the confirmation', async () => {
  await launchStubbedMember('security/freeze', {
    'POST /account-freeze': () => createProblem(500, 'INTERNAL_ERROR'),
  });
  await pressButton('Freeze account');

  await pressButton('Freeze');

  await expectText(en.errors.INTERNAL_ERROR);
});

it('dials the police', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await launchStubbedMember('security/freeze');

  await pressButton('Police 112');

  expect(openUrl).toHaveBeenCalledWith('tel:112');
});

it('opens the frozen state from the banner on Home', async () => {
  await launchStubbedMember('', FROZEN_HANDLERS);

  await pressButton(/^Your account is frozen/);

  await expectRole('button', { name: 'Lift the freeze' });
});

it("enables the lift when the hold ends later on the server than by the device's clock", async () => {
  const hold = { holdEndsAt: '2020-01-08T01:00:00Z' };
  const getHold = jest
    .fn(() => ({ holdEndsAt: null }))
    .mockReturnValueOnce(hold)
    .mockReturnValueOnce(hold);

  await launchStubbedMember('security/freeze', { ...FROZEN_HANDLERS, 'GET /account-freeze/hold': getHold });

  await expectRole('button', { name: 'Lift the freeze', disabled: false, busy: false });
});

it('blocks the account choice of a refused payout', async () => {
  await launchStubbedMember('claims/claim-1/edit', {
    ...FROZEN_HANDLERS,
    'GET /claims/claim-1': () => ({ id: 'claim-1', state: 'approved', isPayoutRefused: true, siblingClaims: [] }),
  });

  await expectText('Not available while frozen');
});

it.each(['security/password', 'accounts/add', 'connections/new', 'security/deletion'])(
  'leads from %s to the frozen state',
  async (path) => {
    await launchStubbedMember(path, FROZEN_HANDLERS);

    await pressButton('View the freeze');

    await expectRole('button', { name: 'Lift the freeze' });
  },
);
