import { screen, waitFor } from '@testing-library/react-native';
import { PrivateImage } from '../../src/components/shared/PrivateImage';
import { fillField, returnToForeground } from '../support/app';
import { expectDisplayValue, expectText } from '../support/expectations';
import { createProblem } from '../support/stubApi';
import { launchStubbedMember } from '../support/stubbedApp';

const DRAFT = {
  id: 'claim-1',
  claimNo: null,
  state: 'draft',
  accidentDate: '2026-03-02',
  treatmentType: 'outpatient',
  additionalContractIds: [],
  description: '',
  checklist: [],
  documents: [],
  remainingDocumentCount: 10,
  events: [],
};

const PDF = { id: 'document-1', fileName: 'bill.pdf', mime: 'application/pdf', sizeBytes: 900, isSubmitted: false };

function openDraftWithPdf(getThumbnail) {
  const claim = { ...DRAFT, description: 'I fell' };
  return launchStubbedMember('claims/claim-1/edit', {
    'GET /claims/claim-1': () => ({ ...claim, documents: [PDF] }),
    'GET /claims/claim-1/documents/document-1': getThumbnail,
  });
}

it('replaces a saved field with an edit from another channel', async () => {
  const claim = { ...DRAFT };
  await launchStubbedMember('claims/claim-1/edit', {
    'GET /claims/claim-1': () => claim,
    'PATCH /claims/claim-1': () => Object.assign(claim, { description: 'Typed on the phone' }),
  });
  await fillField('What happened', 'Typed on the phone');
  await waitFor(() => expect(claim.description).toBe('Typed on the phone'));

  claim.description = 'Edited on the PC';
  await returnToForeground();

  await expectDisplayValue('Edited on the PC');
});

it('asks for the treatment of a draft that has only its policy', async () => {
  await launchStubbedMember('claims/claim-1/edit', {
    'GET /claims/claim-1': () => ({ ...DRAFT, accidentDate: null, treatmentType: null }),
  });

  await expectText('What treatment did you have?');
});

it("shows a PDF's thumbnail", async () => {
  await openDraftWithPdf(() => new Response('thumbnail', { headers: { 'content-type': 'image/jpeg' } }));

  await waitFor(() => expect(screen.UNSAFE_queryAllByType(PrivateImage)).toHaveLength(1));
});

it('shows the name of a PDF that has no thumbnail', async () => {
  const getThumbnail = jest.fn(() => createProblem(404, 'NOT_FOUND'));
  await openDraftWithPdf(getThumbnail);

  await waitFor(() => expect(getThumbnail).toHaveBeenCalled());

  expect(screen.getByText('bill.pdf')).toBeOnTheScreen();
});
