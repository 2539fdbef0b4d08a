import { screen, waitFor } from '@testing-library/react-native';
import { createClaimDraft, getClaim } from '../../../dev/testing/claims';
import { createBillImage, createPdf } from '../../../dev/testing/sampleDocuments';
import { launchApp, pressButton } from '../support/app';
import { createMember, pickFiles } from '../support/claimJourneys';
import { expectText } from '../support/expectations';
import { createDeferred } from '../support/stubApi';

async function openDocumentsStep() {
  const { tokens, device } = await createMember();
  const { id } = await createClaimDraft(tokens);
  await launchApp(device, `claims/${id}/edit`);
  const listFileNames = async () => (await getClaim(tokens, id)).documents.map(({ fileName }) => fileName);
  return { device, listFileNames };
}

function loseNextUploadResponse({ fileUploader }) {
  const { uploadFile } = fileUploader;
  jest.spyOn(fileUploader, 'uploadFile').mockImplementationOnce(async (request) => {
    await uploadFile(request);
    throw new Error('The connection closed');
  });
}

it('stores a document once when its upload is retried after a lost response', async () => {
  const { device, listFileNames } = await openDocumentsStep();
  loseNextUploadResponse(device);
  await pickFiles(device, 'Files', [createPdf('진단서 (1).pdf')]);

  await pressButton('Try again, 진단서 (1).pdf');

  await screen.findByText('1 of 10 added');
  expect(await listFileNames()).toEqual(['진단서 (1).pdf']);
});

it.each([
  ['HTML named .jpg', Buffer.from('<html></html>'), 'This isn’t a JPEG, PNG or PDF file.'],
  ['an empty file', Buffer.alloc(0), 'This file is empty. Choose another one.'],
  ['a file one byte over the limit', Buffer.alloc(10_485_761), /^This file is over 10 MB/],
])('refuses %s with the cause and keeps the other document', async (_name, buffer, expectedMessage) => {
  const { device, listFileNames } = await openDocumentsStep();

  await pickFiles(device, 'Files', [createBillImage('bill.png'), { name: 'bad.jpg', mimeType: 'image/jpeg', buffer }]);

  await expectText(expectedMessage);
  expect(await listFileNames()).toEqual(['bill.png']);
});

it('takes only the first 10 of 12 files', async () => {
  const { device } = await openDocumentsStep();

  await pickFiles(
    device,
    'Files',
    Array.from({ length: 12 }, (_, index) => createPdf(`${index}.pdf`)),
  );

  await screen.findByText('10 of 10 added', {}, { timeout: 60_000 });
  expect(screen.queryByLabelText('Preview 10.pdf')).toBeNull();
});

it('removes a document', async () => {
  const { device, listFileNames } = await openDocumentsStep();
  await pickFiles(device, 'Camera', [createBillImage('bill.png')]);
  await screen.findByText('1 of 10 added');

  await pressButton('Remove bill.png');

  await screen.findByText('0 of 10 added');
  expect(await listFileNames()).toEqual([]);
});

it('previews a stored photo from memory', async () => {
  const { device } = await openDocumentsStep();
  await pickFiles(device, 'Photos', [createBillImage('bill.png')]);

  await pressButton('Preview bill.png');

  await screen.findByRole('button', { name: 'Zoom in' });
  expect(screen.getAllByLabelText('bill.png').at(-1).props).toMatchObject({
    cachePolicy: 'none',
    source: [{ uri: expect.stringMatching(/^data:image\//) }],
  });
});

it('hands a stored PDF to the system', async () => {
  const { device } = await openDocumentsStep();
  await pickFiles(device, 'Files', [createPdf('bill.pdf')]);
  await pressButton('Preview bill.pdf');

  await pressButton('Open PDF');

  await waitFor(() => expect(device.pdfViewer.openPdf).toHaveBeenCalledWith(expect.any(Uint8Array), 'bill.pdf'));
  expect(Buffer.from(device.pdfViewer.openPdf.mock.calls[0][0]).toString()).toContain('Medical certificate');
});

it('attaches a photo that was taken while the system had destroyed the app', async () => {
  const { device, listFileNames } = await openDocumentsStep();
  device.documentFiles.pickFiles.mockReturnValueOnce(createDeferred().promise);
  await pressButton('Camera');
  await waitFor(() => expect(device.documentFiles.pickFiles).toHaveBeenCalled());
  screen.unmount();
  device.documentFiles.pendingFiles = [createBillImage('photo.png')];

  await launchApp(device);

  await screen.findByText('1 of 10 added');
  expect(await listFileNames()).toEqual(['photo.png']);
});
