export const TREATMENT_TYPES = [
  'outpatient',
  'inpatient',
  'surgery',
  'fracture_or_burn',
  'cancer',
  'disability',
] as const;
export type TreatmentType = (typeof TREATMENT_TYPES)[number];

export const DOCUMENT_KINDS = [
  'receipt',
  'itemized_bill',
  'prescription',
  'medical_certificate',
  'medical_certificate_or_admission_record',
  'medical_certificate_or_treatment_confirmation',
  'surgery_confirmation',
  'biopsy_report',
  'disability_certificate',
  'imaging',
] as const;
type DocumentKind = (typeof DOCUMENT_KINDS)[number];

/** The usual documents of each treatment. They are guidance; any one document allows submission. */
export const CHECKLISTS: Record<TreatmentType, DocumentKind[]> = {
  outpatient: ['receipt', 'itemized_bill', 'prescription'],
  inpatient: ['receipt', 'itemized_bill', 'medical_certificate_or_admission_record'],
  surgery: ['surgery_confirmation'],
  fracture_or_burn: ['medical_certificate_or_treatment_confirmation', 'receipt'],
  cancer: ['medical_certificate', 'biopsy_report'],
  disability: ['disability_certificate', 'imaging'],
};
