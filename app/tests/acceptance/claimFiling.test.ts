import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakePermissions } from '../../../dev/src/fakes/createFakePermissions';
import { linkInstitutions } from '../../../dev/testing/assets';
import { createClaimDraft, getClaim, listClaims, submitClaim } from '../../../dev/testing/claims';
import { createBillImage } from '../../../dev/testing/sampleDocuments';
import { getCurrentYear, getToday } from '../../src/lib/dates';
import { fillField, launchApp, pressButton, pressControl } from '../support/app';
import { acceptClaimConsent, createMember, pickAccidentDate, pickFiles } from '../support/claimJourneys';
import { expectLabel, expectText } from '../support/expectations';
import { launchAsMember } from '../support/journeys';
import { createProblem } from '../support/stubApi';

async function enterTreatment(treatment: string, accidentDate = getToday()) {
  await pickAccidentDate(accidentDate);
  await pressControl('radio', treatment);
}

async function reachPolicies(treatment: string) {
  await enterTreatment(treatment);
  await pressButton('Next');
  await screen.findByRole('checkbox', { name: 'Medical Expense Plus' });
}

async function enterDescription() {
  await fillField('What happened', 'I slipped on the stairs.');
  await pressButton('Next');
}

/** An outpatient visit preselects the medical policy only. */
async function enterAccident() {
  await reachPolicies('Outpatient');
  await pressButton('Next');
  await enterDescription();
}

async function reachReviewOfTwoPolicies() {
  const { tokens, device } = await createMember();
  await launchApp(device, 'claims/new');
  await reachPolicies('Fracture, burn');
  await pressButton('Continue with 2 policies');
  await enterDescription();
  await pickFiles(device, 'Photos', [createBillImage('1.png'), createBillImage('2.png')]);
  await screen.findByText('2 of 10 added');
  await pressButton('Review claim');
  await acceptClaimConsent();
  return tokens;
}

async function reachDocumentsWithCameraDenied() {
  const { device } = await createMember('full', {
    permissions: createFakePermissions({ camera: 'undetermined' }, 'denied'),
  });
  await launchApp(device, 'claims/new');
  await enterAccident();
  await pressButton('Camera');
  await screen.findByText('Camera access is off');
  return device;
}

async function openDescriptionStep() {
  const { tokens, device } = await createMember();
  const { id } = await createClaimDraft(tokens, { description: '' });
  await launchApp(device, `claims/${id}/edit`);
  return { device, getDraft: () => getClaim(tokens, id) };
}

it('saves a draft without a document when the camera is denied', async () => {
  await reachDocumentsWithCameraDenied();

  await pressButton('Save');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Draft' })).toHaveTextContent(/Medical Expense Plus/));
});

it('disables Submit while the claim has no document', async () => {
  await reachDocumentsWithCameraDenied();
  await pressButton('Review claim');

  await acceptClaimConsent();

  expect(screen.getByRole('button', { name: 'Submit claim' })).toBeDisabled();
});

it('returns to the documents from a review that has none', async () => {
  await reachDocumentsWithCameraDenied();
  await pressButton('Review claim');

  await pressButton('Add your documents');

  await expectText('0 of 10 added');
});

it('leads a member without an account from the review to adding one', async () => {
  await launchAsMember('insurance', 'claims/new');
  await enterAccident();
  await pressButton('Review claim');

  await pressButton('Add an account for your payout');

  await expectText('Hanbit Bank');
});

it('does not open a denied camera', async () => {
  const device = await reachDocumentsWithCameraDenied();

  expect(device.documentFiles.pickFiles).not.toHaveBeenCalled();
});

it('lists a claim submitted with 2 photos from the library in Claim Status', async () => {
  const { device } = await launchAsMember('full', 'claims');
  await pressButton('File a claim');
  await enterAccident();
  await pickFiles(device, 'Photos', [createBillImage('1.png'), createBillImage('2.png')]);
  await screen.findByText('2 of 10 added');
  await pressButton('Review claim');
  await acceptClaimConsent();

  await pressButton('Submit claim');

  await screen.findByText('We received your claim');
  await pressButton('Back');
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Submitted' })).toHaveTextContent(/C-\d{6}-\d+Medical Expense Plus/),
  );
});

it('saves a description of 1,000 Hangul syllables without being asked', async () => {
  const { getDraft } = await openDescriptionStep();

  await fillField('What happened', '가'.repeat(1000));

  await waitFor(async () => expect((await getDraft()).description).toBe('가'.repeat(1000)));
});

it('refuses a description of 1,001 characters at its field', async () => {
  await openDescriptionStep();

  await fillField('What happened', '가'.repeat(1001));

  expect(screen.getByText('Use 1,000 characters or fewer.')).toBeOnTheScreen();
});

it('gives two claims with the documents for one accident, two policies and a repeated submit', async () => {
  const tokens = await reachReviewOfTwoPolicies();
  const [draft] = await listClaims(tokens);
  await pressButton('Submit 2 claims');
  await screen.findByText('We received 2 claims');

  await Promise.all([submitClaim(tokens, draft.id), submitClaim(tokens, draft.id)]);

  const documents = [{ isSubmitted: true }, { isSubmitted: true }];
  expect(await listClaims(tokens)).toMatchObject([
    { productNameEn: 'Ondam Whole Life', state: 'submitted', documents },
    { productNameEn: 'Medical Expense Plus', state: 'submitted', documents },
  ]);
});

it('creates one draft when the policies are sent again after an error response', async () => {
  const { tokens, device } = await createMember();
  await launchApp(device, 'claims/new');
  await reachPolicies('Outpatient');
  device.network.fetchResponse = async (url, init) => {
    const response = await fetch(url, init);
    return init.method === 'POST' && url.endsWith('/claims') ? createProblem(500, 'INTERNAL_ERROR') : response;
  };
  await pressButton('Next');
  await expectText(/^Something went wrong/);
  device.network.fetchResponse = fetch;

  await pressButton('Next');

  await expectLabel('What happened');
  expect(await listClaims(tokens)).toHaveLength(1);
});

it('opens the second claim from the success screen', async () => {
  await reachReviewOfTwoPolicies();
  await pressButton('Submit 2 claims');

  await pressButton('Ondam Whole Life');

  await expectText('2 files');
});

it('keeps a deselected policy deselected in the draft', async () => {
  await launchAsMember('full', 'claims/new');
  await reachPolicies('Fracture, burn');
  await pressControl('checkbox', 'Ondam Whole Life');
  await pressButton('Next');
  await screen.findByLabelText('What happened');

  await pressButton('Back');

  await waitFor(() => expect(screen.getByRole('checkbox', { name: 'Ondam Whole Life' })).not.toBeChecked());
});

it('preselects the policy that the claim was started from', async () => {
  await launchAsMember('full', 'contracts');
  await pressButton('Ondam Whole Life');
  await pressButton('File a claim');

  await reachPolicies('Outpatient');

  expect(screen.getByRole('checkbox', { name: 'Ondam Whole Life' })).toBeChecked();
});

it('says why a lapsed policy cannot be selected', async () => {
  await launchAsMember('full', 'claims/new');

  await reachPolicies('Fracture, burn');

  expect(screen.getByText('Not in force on the accident date')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: 'Everyday Accident' })).not.toBeOnTheScreen();
});

it('names the insurer of a linked policy that covers the treatment', async () => {
  const { customer, device } = await createMember();
  await linkInstitutions(customer, ['INSU000002']);
  await launchApp(device, 'claims/new');

  await reachPolicies('Outpatient');

  expect(screen.getByText('Claim with Haedeun Insurance')).toBeOnTheScreen();
});

it('warns of an accident more than 3 years ago', async () => {
  await launchAsMember('full', 'claims/new');

  await enterTreatment('Outpatient', `${getCurrentYear() - 4}-06-01`);

  await expectText(/^This was more than 3 years ago/);
});

it('asks before leaving with text that could not be saved', async () => {
  const { device } = await openDescriptionStep();
  await screen.findByLabelText('What happened');
  await act(async () => device.network.disconnect());
  await fillField('What happened', 'I slipped on the stairs.');
  await pressButton('Back');
  await pressButton('Back');

  await pressButton('Back');

  await expectText('Leave without finishing?');
});

it('saves text that was typed offline when the connection returns', async () => {
  const { device } = await openDescriptionStep();
  await screen.findByLabelText('What happened');
  await act(async () => device.network.disconnect());
  await fillField('What happened', 'I slipped on the stairs.');
  await screen.findByText(/^We can’t reach Ondam/);

  await act(async () => device.network.reconnect());

  await waitFor(() => expect(screen.queryByText(/^We can’t reach Ondam/)).not.toBeOnTheScreen());
});

it('deletes a draft', async () => {
  await openDescriptionStep();
  await pressButton('Delete draft');

  await pressButton('Delete');

  await expectText('No claims yet');
});

it('disables File a claim while offline', async () => {
  const { device } = await launchAsMember('full', 'contracts');
  await pressButton('Medical Expense Plus');

  await act(async () => device.network.disconnect());

  await waitFor(() => expect(screen.getByRole('button', { name: 'File a claim' })).toBeDisabled());
});
