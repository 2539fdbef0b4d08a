import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { clientIdSchema, idSchema } from '../../common/id-params.dto.js';
import { krwSchema } from '../../common/money.js';
import { nextCursorSchema } from '../../common/pagination.js';
import { createTextSchema } from '../../common/text-schema.js';
import { FILE_MIMES } from '../../files/stored-file.entity.js';
import { paymentAccountSchema } from '../../payment-accounts/dto/payment-account.dto.js';
import type { ClaimDocument } from '../claim-document.entity.js';
import { CLAIM_STATES } from '../claim-state.js';
import type { Claim } from '../claim.entity.js';
import { DOCUMENT_KINDS, TREATMENT_TYPES } from '../treatment-types.js';

const MAX_DESCRIPTION_LENGTH = 1000;
const MAX_FILE_NAME_LENGTH = 255;
const MAX_ADDITIONAL_POLICY_COUNT = 50;

const claimFieldsSchema = z.object({
  contractId: idSchema,
  additionalContractIds: z
    .array(idSchema)
    .max(MAX_ADDITIONAL_POLICY_COUNT)
    .optional()
    .describe('Other policies, each of which gets its own claim at submission'),
  accidentDate: z.iso.date().optional(),
  treatmentType: z.enum(TREATMENT_TYPES).optional(),
  description: createTextSchema(MAX_DESCRIPTION_LENGTH).optional(),
  payoutAccountId: z.uuid().optional(),
});

export const claimSummarySchema = z.object({
  id: z.string(),
  claimNo: z.string().nullable(),
  contractId: z.string(),
  additionalContractIds: z.array(z.string()).describe('Empty after submission'),
  productName: z.string(),
  productNameEn: z.string(),
  state: z.enum(CLAIM_STATES),
  accidentDate: z.iso.date().nullable(),
  treatmentType: z.enum(TREATMENT_TYPES).nullable(),
  dueDate: z.iso.date().nullable().describe('The expected date of the decision and payment'),
  approvedAmountKrw: krwSchema.nullable(),
  paidAmountKrw: krwSchema.nullable(),
  isPayoutRefused: z.boolean().describe('The approved claim waits for the member to choose an account'),
  updatedAt: z.iso.datetime(),
});

export const claimDocumentSchema = z.object({
  id: z.string(),
  uploadId: z.string(),
  fileName: z.string(),
  mime: z.enum(FILE_MIMES),
  sizeBytes: z.int(),
  isSubmitted: z.boolean(),
});

export const claimEventSchema = z.object({
  state: z.enum(CLAIM_STATES),
  message: z.string().nullable(),
  at: z.iso.datetime(),
});

export const claimSchema = claimSummarySchema.extend({
  description: z.string(),
  payoutAccountId: z.string().nullable(),
  payoutAccount: paymentAccountSchema.nullable(),
  isPastClaimPeriod: z.boolean().describe('The accident was more than 3 years ago'),
  checklist: z.array(z.enum(DOCUMENT_KINDS)),
  documents: z.array(claimDocumentSchema),
  remainingDocumentCount: z.int(),
  events: z.array(claimEventSchema).describe('Oldest first'),
  siblingClaims: z.array(claimSummarySchema).describe('Filed with this claim, for the same accident on other policies'),
});

export class CreateClaimDto extends createZodDto(claimFieldsSchema.extend({ id: clientIdSchema })) {}

export class UpdateClaimDto extends createZodDto(claimFieldsSchema.partial()) {}

export class SubmitClaimDto extends createZodDto(z.object({ consentAccepted: z.literal(true) })) {}

export class RetryPayoutDto extends createZodDto(z.object({ payoutAccountId: z.uuid() })) {}

export class ClaimDto extends createZodDto(claimSchema) {}

export class ClaimPageDto extends createZodDto(
  z.object({ items: z.array(claimSummarySchema), nextCursor: nextCursorSchema }),
) {}

export class ClaimDocumentDto extends createZodDto(claimDocumentSchema) {}

export class DocumentUploadDto extends createZodDto(
  z.object({ uploadId: idSchema, fileName: createTextSchema(MAX_FILE_NAME_LENGTH).min(1) }),
) {}

export class DocumentParamsDto extends createZodDto(z.object({ id: z.uuid(), documentId: z.uuid() })) {}

/** `claim.contract` must be loaded. */
export function mapToClaimSummary(claim: Claim): z.output<typeof claimSummarySchema> {
  const { productName, productNameEn } = claim.contract;
  return { ...claim, productName, productNameEn, updatedAt: claim.updatedAt.toISOString() };
}

/** `document.file` must be loaded. */
export function mapToClaimDocumentDto({
  id,
  uploadId,
  fileName,
  file,
  submittedInVersion,
}: ClaimDocument): ClaimDocumentDto {
  return {
    id,
    uploadId,
    fileName,
    mime: file.mime,
    sizeBytes: file.sizeBytes,
    isSubmitted: submittedInVersion !== null,
  };
}
