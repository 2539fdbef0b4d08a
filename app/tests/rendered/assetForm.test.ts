import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { fillField, pressButton, pressControl } from '../support/app';
import { expectDisplayValue, expectText } from '../support/expectations';
import { createEmptyResponse, createProblem } from '../support/stubApi';
import { CAR, createOverviewOf, USD_RATE } from '../support/stubAssets';
import { launchStubbedMember } from '../support/stubbedApp';

async function openForm(buttonName: string, handlers = {}) {
  const device = await launchStubbedMember('asset-hub', {
    'GET /assets': () => createOverviewOf([CAR]),
    'GET /exchange-rates': () => ({ items: [USD_RATE] }),
    ...handlers,
  });
  await pressButton(buttonName);
  return device;
}

async function submitForm(name: string, amount: string) {
  await fillField('Name', name);
  await fillField('Amount', amount);
  await pressButton('Save');
}

function emitAppState(state: string) {
  const calls = jest.mocked(AppState.addEventListener).mock.calls.filter(([eventName]) => eventName === 'change');
  act(() => calls.forEach(([, listener]) => listener(state)));
}

function listRequestBodies(handler) {
  return handler.mock.calls.map(([{ body }]) => JSON.parse(body));
}

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockClear();
});

it('opens from the action menu', async () => {
  await launchStubbedMember('');
  await pressButton('Open quick actions');

  await pressButton('Add asset');

  await expectText('Add an asset');
});

it('reads an amount with separators and full-width digits', async () => {
  const createAsset = jest.fn(() => CAR);
  await openForm('Add manual asset', { 'POST /assets': createAsset });

  await submitForm('Gold', '１,２００ ０００');

  await screen.findByText('Asset saved');
  expect(listRequestBodies(createAsset)).toMatchObject([{ name: 'Gold', amount: '1200000', currency: 'KRW' }]);
});

it('names the problem of each field', async () => {
  await openForm('Add manual asset');

  await submitForm(' ', '10.5');

  await expectText('Enter a name.');
  expect(screen.getByText('Enter a whole amount, without decimals.')).toBeOnTheScreen();
});

it('accepts cents after the currency changes to dollars', async () => {
  await openForm('Add manual asset');
  await submitForm('Cash', '10.5');
  await pressButton(/^Currency, /);

  await pressControl('radio', 'US dollar (USD)');

  await waitFor(() => expect(screen.queryByText('Enter a whole amount, without decimals.')).not.toBeOnTheScreen());
});

it('offers only won and the currencies with a rate', async () => {
  await openForm('Add manual asset');

  await pressButton(/^Currency, /);

  await screen.findByText('US dollar (USD)');
  expect(screen.getAllByRole('radio', { name: /\([A-Z]{3}\)$/ })).toHaveLength(2);
});

it('repeats a failed save with the same id and input', async () => {
  const createAsset = jest.fn(() => CAR).mockReturnValueOnce(createProblem(500, 'INTERNAL_ERROR'));
  await openForm('Add manual asset', { 'POST /assets': createAsset });
  await submitForm('Gold', '500000');
  await screen.findByRole('alert');

  await pressButton('Save');

  await screen.findByText('Asset saved');
  const [firstBody, secondBody] = listRequestBodies(createAsset);
  expect(firstBody).toHaveProperty('id');
  expect(secondBody).toEqual(firstBody);
});

it('asks before discarding input', async () => {
  await openForm('Add manual asset');
  await fillField('Name', 'Gold');

  await pressButton('Close');

  expect(screen.getByText('Leave without finishing?')).toBeOnTheScreen();
});

it('edits an asset', async () => {
  const updateAsset = jest.fn(() => CAR);
  await openForm('Family car', { 'PUT /assets/car-1': updateAsset });

  await fillField('Amount', '15,000,000');
  await pressButton('Save');

  await screen.findByText('Asset saved');
  expect(listRequestBodies(updateAsset)).toEqual([
    { category: 'vehicle', name: 'Family car', amount: '15000000', currency: 'KRW' },
  ]);
});

it('deletes an asset after a confirmation', async () => {
  await openForm('Family car', { 'DELETE /assets/car-1': createEmptyResponse });
  await pressButton('Delete asset');

  await pressButton('Delete');

  await expectText('Asset deleted');
});

it('does not cover the screen of a tapped notification', async () => {
  const device = await openForm('Add manual asset');

  act(() => device.notifications.tapNotification({ path: '/settings' }));

  await expectText('Due-date reminders');
  expect(screen.queryByText('Add an asset', { includeHiddenElements: true })).toBeNull();
});

it("keeps typed input on a return from a notification's screen", async () => {
  const device = await openForm('Add manual asset');
  await fillField('Name', 'Gold');
  act(() => device.notifications.tapNotification({ path: '/settings' }));

  await pressButton('Back');

  await expectDisplayValue('Gold');
});

it('is invisible in the app switcher', async () => {
  await openForm('Add manual asset');

  emitAppState('inactive');

  expect(screen.getByText('Add an asset')).not.toBeVisible();
});

it('is visible again after the app switcher', async () => {
  await openForm('Add manual asset');
  emitAppState('inactive');

  emitAppState('active');

  expect(screen.getByText('Add an asset')).toBeVisible();
});
