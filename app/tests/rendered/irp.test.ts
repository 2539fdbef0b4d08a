import { act, screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl } from '../support/app';
import { expectRole, expectText } from '../support/expectations';
import { createDeferred } from '../support/stubApi';
import { launchStubbedMember } from '../support/stubbedApp';

const ACCOUNT = {
  id: 'account-1',
  bankCode: '001',
  bankName: '한빛은행',
  bankNameEn: 'Hanbit',
  lastFourDigits: '4821',
};

const DRAFT = {
  id: 'irp-1',
  applicationNo: null,
  state: 'draft',
  employer: '한울상사',
  isSelfEmployed: false,
  monthlyKrw: '300000',
  linkedAccount: ACCOUNT,
  idPhotoId: null,
  contractId: null,
  rejectionReason: null,
  dueDate: null,
  submittedAt: null,
  decidedAt: null,
};

function openApprovedApplication(maxMonthlyKrw: string) {
  const application = { ...DRAFT, state: 'approved', contractId: 'pension-1' };
  return launchStubbedMember('irp', { 'GET /irp': () => ({ items: [application], maxMonthlyKrw }) });
}

it('continues a photo upload after Back', async () => {
  const uploadResponse = createDeferred();
  const uploadPhoto = jest.fn(() => uploadResponse.promise);
  const device = await launchStubbedMember('irp/apply', {
    'GET /irp': () => ({ items: [DRAFT], maxMonthlyKrw: '1500000' }),
    'GET /payment-accounts': () => ({ items: [ACCOUNT] }),
    'POST /irp': () => DRAFT,
    'POST /irp/irp-1/photo': uploadPhoto,
  });
  device.documentFiles.pickedFiles = [{ name: 'id.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('photo') }];
  await pressButton('Photos');

  await pressButton('Back');
  await pressButton('Next');

  await expectText('Uploading 0%');
  expect(uploadPhoto.mock.lastCall[0].signal.aborted).toBe(false);
  // Ends the transfer, whose timeout would outlive the test.
  await act(async () => uploadResponse.resolve({}));
});

it('offers another IRP below the yearly limit', async () => {
  await openApprovedApplication('100000');

  await expectRole('button', { name: 'Open another IRP' });
});

it('hides "Open another IRP" at the yearly limit', async () => {
  await openApprovedApplication('0');

  await screen.findByText('Your IRP is open');
  expect(screen.queryByRole('button', { name: 'Open another IRP' })).toBeNull();
});

it('shows the tax credit that the typed contribution would add', async () => {
  await launchStubbedMember('irp/apply', {
    'GET /irp': () => ({ items: [], maxMonthlyKrw: '1500000' }),
    'GET /payment-accounts': () => ({ items: [ACCOUNT] }),
    'POST /tax-credit/preview': () => ({ additionalCreditKrw: '594000' }),
  });
  await pressControl('radio', 'Self-employed');
  await pressButton('Next');

  await fillField('Amount', '300000');

  await expectText('Adds about ₩594,000 to this year’s tax credit');
});
