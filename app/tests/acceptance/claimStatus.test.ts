import { screen, waitFor } from '@testing-library/react-native';
import { runJobs } from '../../../dev/testing/backend';
import { closeDefaultAccount, createSubmittedClaim, decideClaim } from '../../../dev/testing/claims';
import { createPdf } from '../../../dev/testing/sampleDocuments';
import { launchApp, pressButton, pullToRefresh } from '../support/app';
import { acceptClaimConsent, createMember, pickFiles } from '../support/claimJourneys';
import { expectText } from '../support/expectations';

async function createDecidedClaim(decision) {
  const { customer, tokens, device } = await createMember();
  const claim = await createSubmittedClaim(tokens);
  await decideClaim(customer, decision);
  return { customer, device, claim };
}

it('resubmits a claim with the document that the reviewer asked for', async () => {
  const { device } = await createDecidedClaim({ decision: 'more_info', message: 'Please add the itemized bill.' });
  await launchApp(device);
  await pressButton(/Your claim needs one more document/);
  await screen.findByText('Please add the itemized bill.');
  await pressButton('Add document');
  await pickFiles(device, 'Files', [createPdf()]);
  await acceptClaimConsent();

  await pressButton('Send documents');

  await screen.findByText('We received your claim');
  expect(screen.getByText('2 files')).toBeOnTheScreen();
});

it('returns a claim to review when the member cannot get the document', async () => {
  const { device, claim } = await createDecidedClaim({ decision: 'more_info', message: 'Please add the receipt.' });
  await launchApp(device, `claims/${claim.id}/edit`);
  await pressButton('I can’t get this document');

  await pressButton('Continue review');

  await expectText('We received your claim');
});

it('sends a refused payout to another account', async () => {
  const { customer, device } = await createDecidedClaim({ decision: 'approved' });
  await closeDefaultAccount(customer);
  await runJobs(customer);
  await launchApp(device);
  await pressButton('Choose an account for your payout');
  await pressButton('Choose an account');

  await pressButton('Send to this account');

  await screen.findByText('Your claim is approved');
  expect(screen.getByText(/^To Nuri Bank/)).toBeOnTheScreen();
});

it('offers no way to remove a submitted document', async () => {
  const { device, claim } = await createDecidedClaim({ decision: 'more_info', message: 'Please add the receipt.' });

  await launchApp(device, `claims/${claim.id}`);

  await screen.findByRole('button', { name: 'Preview bill.png' });
  expect(screen.queryByRole('button', { name: 'Remove bill.png' })).toBeNull();
});

it('shows the reason for a rejection', async () => {
  const { device, claim } = await createDecidedClaim({ decision: 'rejected', message: 'Cosmetic care isn’t covered.' });

  await launchApp(device, `claims/${claim.id}`);

  await expectText('Cosmetic care isn’t covered.');
});

it('starts a new claim from a rejected one', async () => {
  const { device, claim } = await createDecidedClaim({ decision: 'rejected', message: 'The receipt is missing.' });
  await launchApp(device, `claims/${claim.id}`);

  await pressButton('File a new claim');

  await expectText('What treatment did you have?');
});

it('shows the payout on the contract once the claim is paid', async () => {
  const { customer, device, claim } = await createDecidedClaim({ decision: 'approved', amountKrw: '184000' });
  await launchApp(device, `claims/${claim.id}`);
  // Another test's job run may have paid the claim already.
  await screen.findByText('I slipped on the stairs.');

  await runJobs(customer);

  await pullToRefresh();
  await pressButton('View contract');
  await waitFor(() => expect(screen.getByRole('button', { name: '+₩184,000' })).toHaveTextContent(/Claim payout/));
});

it("does not find another member's claim", async () => {
  const owner = await createMember();
  const claim = await createSubmittedClaim(owner.tokens);
  const { device } = await createMember();

  await launchApp(device, `claims/${claim.id}`);

  await expectText('We can’t find this claim');
});
