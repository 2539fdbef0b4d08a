import { Big } from 'big.js';
import type { IrpApplication } from '../api/types';
import type { StoredFile } from './storedFile';

const MONTHS_PER_YEAR = 12;

export function getIdPhotoFile({ id, idPhotoId }: IrpApplication, fileName: string): StoredFile | null {
  const path = `/irp/${id}/photo`;
  // The photo is shown at the screen's width, which a thumbnail would not fill.
  return idPhotoId === null ? null : { id: idPhotoId, fileName, path, thumbnailPath: path, isPdf: false };
}

/** Whether the application is approved and the core system has yet to open its contract. */
export function isOpeningContract({ state, contractId }: IrpApplication): boolean {
  return state === 'approved' && contractId === null;
}

export function calculateYearlyKrw(monthlyKrw: string): string {
  return new Big(monthlyKrw).times(MONTHS_PER_YEAR).toFixed();
}
