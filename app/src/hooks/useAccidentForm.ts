import { useClaimDraftApi } from '../api/claimDrafts';
import type { Claim, TreatmentType } from '../api/types';
import { hasAccidentDetails } from '../lib/claims';
import { type AutosavedField, useAutosavedField } from './useAutosavedField';

export interface AccidentForm {
  accidentDate: AutosavedField<string>;
  treatmentType: AutosavedField<TreatmentType>;
  description: AutosavedField<string>;
  isComplete: boolean;
  isSaved: boolean;
  /** Rejects if any field is refused. That field then has the error. */
  flushFields: () => Promise<unknown>;
}

/** Each field saves by itself, so a refused date does not keep the description from being saved. */
export function useAccidentForm(claim: Claim): AccidentForm {
  const { updateClaim } = useClaimDraftApi(claim.id);
  const accidentDate = useAutosavedField(claim.accidentDate, (value) =>
    updateClaim({ accidentDate: value }).then((savedClaim) => savedClaim.accidentDate),
  );
  const treatmentType = useAutosavedField(claim.treatmentType, (value) =>
    updateClaim({ treatmentType: value }).then((savedClaim) => savedClaim.treatmentType),
  );
  const description = useAutosavedField(claim.description, (value) =>
    updateClaim({ description: value }).then((savedClaim) => savedClaim.description),
  );
  const fields = [accidentDate, treatmentType, description];
  return {
    accidentDate,
    treatmentType,
    description,
    isComplete: hasAccidentDetails({
      accidentDate: accidentDate.value,
      treatmentType: treatmentType.value,
      description: description.value ?? '',
    }),
    isSaved: fields.every(({ isSaved }) => isSaved),
    flushFields: () => Promise.all(fields.map((field) => field.flushValue())),
  };
}
