import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakePermissions } from '../../../dev/src/fakes/createFakePermissions';
import { createClaimDraft, getClaim } from '../../../dev/testing/claims';
import { createBillImage } from '../../../dev/testing/sampleDocuments';
import { getCurrentYear, getToday } from '../../src/lib/dates';
import { fillField, launchApp, pressButton, pressControl } from '../support/app';
import { acceptClaimConsent, createMember, pickAccidentDate, pickFiles } from '../support/claimJourneys';
import { launchAsMember } from '../support/journeys';

async function choosePolicy(name: string) {
  await pressControl('radio', name);
  await pressButton('Next');
}

async function enterAccident() {
  await pickAccidentDate(getToday());
  await pressControl('radio', 'Fracture, burn');
  await fillField('What happened', 'I slipped on the stairs.');
  await pressButton('Next');
}

async function reachDocumentsWithCameraDenied() {
  const { device } = await createMember('full', {
    permissions: createFakePermissions({ camera: 'undetermined' }, 'denied'),
  });
  await launchApp(device, 'claims/new');
  await choosePolicy('Medical Expense Plus');
  await enterAccident();
  await pressButton('Camera');
  await screen.findByText('Camera access is off');
  return device;
}

async function openAccidentStep() {
  const { tokens, device } = await createMember();
  const { id } = await createClaimDraft(tokens, { description: '' });
  await launchApp(device, `claims/${id}/edit`);
  return { device, getDraft: () => getClaim(tokens, id) };
}

it('saves a draft without a document when the camera is denied', async () => {
  await reachDocumentsWithCameraDenied();

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Draft' })).toHaveTextContent(/Medical Expense Plus/);
});

it('disables Submit while the claim has no document', async () => {
  await reachDocumentsWithCameraDenied();
  await pressButton('Review claim');

  await acceptClaimConsent();

  expect(screen.getByRole('button', { name: 'Submit claim' })).toBeDisabled();
});

it('does not open a denied camera', async () => {
  const device = await reachDocumentsWithCameraDenied();

  expect(device.documentFiles.pickFiles).not.toHaveBeenCalled();
});

it('lists a claim submitted with 2 photos from the library in Claim Status', async () => {
  const { device } = await launchAsMember('full', 'claims');
  await pressButton('File a claim');
  await choosePolicy('Medical Expense Plus');
  await enterAccident();
  await pickFiles(device, 'Photos', [createBillImage('1.png'), createBillImage('2.png')]);
  await screen.findByText('2 of 10 added');
  await pressButton('Review claim');
  await acceptClaimConsent();

  await pressButton('Submit claim');

  await screen.findByText('We received your claim');
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: 'Submitted' })).toHaveTextContent(/C-\d{6}-\d+Medical Expense Plus/);
});

it('saves a description of 1,000 Hangul syllables without being asked', async () => {
  const { getDraft } = await openAccidentStep();

  await fillField('What happened', '가'.repeat(1000));

  await waitFor(async () => expect((await getDraft()).description).toBe('가'.repeat(1000)));
});

it('refuses a description of 1,001 characters at its field', async () => {
  await openAccidentStep();

  await fillField('What happened', '가'.repeat(1001));

  expect(screen.getByText('Use 1,000 characters or fewer.')).toBeOnTheScreen();
});

it('refuses an accident after the policy lapsed', async () => {
  await launchAsMember('full', 'contracts');
  await pressButton('Everyday Accident');
  await pressButton('File a claim');
  await pressButton('Next');

  await pickAccidentDate(getToday());

  expect(await screen.findByText(/^This policy wasn’t in force on the accident date/)).toBeOnTheScreen();
});

it('warns of an accident more than 3 years ago', async () => {
  await launchAsMember('full', 'claims/new');
  await choosePolicy('Everyday Accident');

  await pickAccidentDate(`${getCurrentYear() - 4}-06-01`);

  expect(await screen.findByText(/^This was more than 3 years ago/)).toBeOnTheScreen();
});

it('asks before leaving with text that could not be saved', async () => {
  const { device } = await openAccidentStep();
  await screen.findByLabelText('What happened');
  await act(async () => device.network.disconnect());
  await fillField('What happened', 'I slipped on the stairs.');
  await pressButton('Back');

  await pressButton('Back');

  expect(await screen.findByText('Leave without finishing?')).toBeOnTheScreen();
});

it('saves text that was typed offline when the connection returns', async () => {
  const { device } = await openAccidentStep();
  await screen.findByLabelText('What happened');
  await act(async () => device.network.disconnect());
  await fillField('What happened', 'I slipped on the stairs.');
  await screen.findByText(/^We can’t reach Ondam/);

  await act(async () => device.network.reconnect());

  await waitFor(() => expect(screen.queryByText(/^We can’t reach Ondam/)).not.toBeOnTheScreen());
});

it('deletes a draft', async () => {
  await openAccidentStep();
  await pressButton('Delete draft');

  await pressButton('Delete');

  expect(await screen.findByText('No claims yet')).toBeOnTheScreen();
});

it('disables File a claim while offline', async () => {
  const { device } = await launchAsMember('full', 'contracts');
  await pressButton('Medical Expense Plus');

  await act(async () => device.network.disconnect());

  expect(await screen.findByRole('button', { name: 'File a claim' })).toBeDisabled();
});
