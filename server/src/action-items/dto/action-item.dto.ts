import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { krwSchema, signedKrwSchema } from '../../common/money.js';

const subjectSchema = z.object({
  id: z.string().describe('Of the claim, contract, transaction, connection or application'),
});

const namedSubjectSchema = subjectSchema.extend({
  name: z.string().describe('Of the product or the institution'),
  nameEn: z.string(),
});

const connectionGroupSchema = namedSubjectSchema.extend({
  institutionCodes: z.array(z.string()).describe('Of every affected institution; the other fields describe the first'),
});

const actionItemSchema = z.discriminatedUnion('kind', [
  namedSubjectSchema.extend({ kind: z.enum(['claim_documents', 'claim_payout', 'claim_draft']) }),
  namedSubjectSchema.extend({ kind: z.literal('overdue_premium'), date: z.iso.date(), amountKrw: krwSchema }),
  subjectSchema.extend({ kind: z.literal('pending_transaction'), amountKrw: krwSchema }),
  z.object({ kind: z.literal('shortfall'), date: z.iso.date(), amountKrw: signedKrwSchema }),
  connectionGroupSchema.extend({ kind: z.enum(['consent_ending', 'consent_ended']), date: z.iso.date() }),
  connectionGroupSchema.extend({ kind: z.literal('connection_failed') }),
  subjectSchema.extend({ kind: z.literal('irp_draft') }),
]);

export type ActionItem = z.output<typeof actionItemSchema>;

export class ActionItemListDto extends createZodDto(z.object({ items: z.array(actionItemSchema) })) {}
