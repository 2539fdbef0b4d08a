import type { Accident, Claim, ClaimDocument, PolicyOption } from '../api/types';
import type { StoredFile } from './storedFile';

/** For the field's counter. The server enforces it. */
export const MAX_DESCRIPTION_LENGTH = 1000;

/** Counts as the server does: code points after NFC, so a Hangul syllable is one however it was typed. */
export function countCharacters(text: string): number {
  return [...text.normalize('NFC').trim()].length;
}

export type AccidentInput = Pick<Claim, 'accidentDate' | 'treatmentType'>;

export function isAccidentComplete(accident: AccidentInput): accident is Accident {
  return accident.accidentDate !== null && accident.treatmentType !== null;
}

export function isClaimable({ eligibility }: PolicyOption): boolean {
  return eligibility === 'covered' || eligibility === 'conditional';
}

/** The documents that the next submission will send. */
export function listNewDocuments({ documents }: Claim): ClaimDocument[] {
  return documents.filter(({ isSubmitted }) => !isSubmitted);
}

/** The reviewer's message that came with the claim's current state. */
export function getCurrentMessage({ events }: Claim): string | null {
  return events.at(-1)?.message ?? null;
}

export function getDocumentFile(claimId: string, { id, fileName, mime, sizeBytes }: ClaimDocument): StoredFile {
  const path = `/claims/${claimId}/documents/${id}`;
  return {
    id,
    fileName,
    sizeBytes,
    path: `${path}?variant=original`,
    thumbnailPath: `${path}?variant=thumbnail`,
    isPdf: mime === 'application/pdf',
  };
}
