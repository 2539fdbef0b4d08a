import { screen } from '@testing-library/react-native';
import { runJobs } from '../../../dev/testing/backend';
import { createIrpDraft, createSubmittedIrpApplication, decideIrpApplication } from '../../../dev/testing/claims';
import { createIdCardImage } from '../../../dev/testing/sampleDocuments';
import { fillField, launchApp, pressButton, pressControl, pullToRefresh } from '../support/app';
import { createMember, pickFiles } from '../support/claimJourneys';
import { expectDisplayValue, expectRole, expectText } from '../support/expectations';
import { launchAsMember } from '../support/journeys';

async function reachContributionStep() {
  const { device } = await launchAsMember('loan', 'contracts/pension');
  await pressButton('Open an IRP');
  await pressButton('Start application');
  await pressControl('radio', 'Self-employed');
  await pressButton('Next');
  return device;
}

async function reachPhotoStep() {
  const device = await reachContributionStep();
  await fillField('Amount', '1500000');
  await pressButton('Next');
  await pressButton('Next');
  await screen.findByText('Add a photo of your ID');
  return device;
}

it('submits the application of a self-employed member', async () => {
  const device = await reachPhotoStep();
  await pickFiles(device, 'Camera', [createIdCardImage()]);

  await pressButton('Submit application');

  await expectText('We received your application');
});

it('refuses a contribution over the yearly limit', async () => {
  await reachContributionStep();

  await fillField('Amount', '1500001');

  expect(screen.getByText(/^Over the yearly limit/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

it('disables Submit without a photo', async () => {
  await reachPhotoStep();

  expect(screen.getByRole('button', { name: 'Submit application' })).toBeDisabled();
});

it('keeps an application without a photo as a draft', async () => {
  await reachPhotoStep();

  await pressButton('Save');

  await expectText('Your application isn’t submitted yet');
});

it('deletes a draft', async () => {
  const { tokens, device } = await createMember('loan');
  await createIrpDraft(tokens);
  await launchApp(device, 'irp');
  await pressButton('Delete draft');

  await pressButton('Delete');

  await expectRole('button', { name: 'Start application' });
});

it('starts a new application from the details of a rejected one', async () => {
  const { customer, tokens, device } = await createMember('loan');
  await createSubmittedIrpApplication(tokens);
  await decideIrpApplication(customer, { decision: 'rejected', message: 'The photo is blurred.' });
  await launchApp(device, 'irp');
  await screen.findByText('The photo is blurred.');

  await pressButton('Apply again');

  await expectDisplayValue('Hanul Trading');
});

it('adds the opened IRP to My Contracts', async () => {
  const { customer, tokens, device } = await createMember('loan');
  await createSubmittedIrpApplication(tokens);
  await launchApp(device, 'contracts/pension');
  await pressButton('View my application');
  await decideIrpApplication(customer, { decision: 'approved' });

  await runJobs(customer);

  await pullToRefresh();
  await screen.findByText('Your IRP is open');
  await pressButton('Back');
  await expectRole('button', { name: /^Contribute, / });
});
