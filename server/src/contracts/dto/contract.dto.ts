import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { krwSchema } from '../../common/money.js';
import {
  benefitSchema,
  contractStatusSchema,
  contractTermsSchema,
  contractTypeSchema,
} from '../../gateways/core-system/core-contract.schema.js';
import { paymentKindSchema } from '../../gateways/core-system/core-transaction.schema.js';

const contractSummarySchema = z.object({
  id: z.string(),
  type: contractTypeSchema,
  status: contractStatusSchema,
  contractNo: z.string(),
  productName: z.string(),
  productNameEn: z.string(),
  principalKrw: krwSchema,
  balanceKrw: krwSchema,
  coverageKrw: krwSchema.nullable(),
  nextDueDate: z.iso.date().nullable(),
  nextDueAmount: krwSchema.nullable(),
  isRetained: z.boolean().describe('Kept under law after a data deletion'),
  availableKinds: z.array(paymentKindSchema),
});

export class ContractListDto extends createZodDto(
  z.object({ items: z.array(contractSummarySchema), syncedAt: z.iso.datetime() }),
) {}

export class ContractDetailDto extends createZodDto(
  contractSummarySchema.extend({ terms: contractTermsSchema, benefits: z.array(benefitSchema) }),
) {}
