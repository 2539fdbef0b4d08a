import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { krwSchema, positiveKrwSchema } from '../../common/money.js';
import { createTextSchema } from '../../common/text-schema.js';
import { paymentAccountSchema } from '../../payment-accounts/dto/payment-account.dto.js';
import type { IrpApplication } from '../irp-application.entity.js';
import { IRP_STATES } from '../irp-state.js';

export const irpApplicationSchema = z.object({
  id: z.string(),
  applicationNo: z.string().nullable(),
  state: z.enum(IRP_STATES),
  employer: z.string().nullable(),
  isSelfEmployed: z.boolean(),
  linkedAccount: paymentAccountSchema,
  monthlyKrw: krwSchema,
  idPhotoId: z.string().nullable().describe('Changes with the photo; null without one'),
  dueDate: z.iso.date().nullable(),
  rejectionReason: z.string().nullable(),
  contractId: z.string().nullable(),
  submittedAt: z.iso.datetime().nullable(),
  decidedAt: z.iso.datetime().nullable(),
});

export class IrpApplicationDto extends createZodDto(irpApplicationSchema) {}

export class IrpApplicationListDto extends createZodDto(
  z.object({
    items: z.array(irpApplicationSchema).describe('Newest first'),
    maxMonthlyKrw: krwSchema.describe("What the yearly limit leaves beside the member's other pensions"),
  }),
) {}

export class SaveIrpDraftDto extends createZodDto(
  z
    .object({
      employer: createTextSchema(100).optional(),
      isSelfEmployed: z.boolean().default(false),
      paymentAccountId: z.uuid(),
      monthlyKrw: positiveKrwSchema,
    })
    .refine(({ employer, isSelfEmployed }) => isSelfEmployed || employer, {
      path: ['employer'],
      error: 'required unless isSelfEmployed',
    }),
) {}

/** `application.linkedAccount` must be loaded. */
export function mapToIrpApplicationDto(application: IrpApplication): IrpApplicationDto {
  return {
    ...application,
    isSelfEmployed: application.employer === null,
    submittedAt: application.submittedAt?.toISOString() ?? null,
    decidedAt: application.decidedAt?.toISOString() ?? null,
  };
}
