import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { idSchema } from '../../common/id-params.dto.js';
import { krwSchema, positiveKrwSchema } from '../../common/money.js';
import { firstFactorSchema } from '../../credentials/dto/auth-method.dto.js';
import { paymentKindSchema } from '../../gateways/core-system/core-transaction.schema.js';
import { securityCodeSchema } from '../../security-devices/dto/security-device.dto.js';
import { transactionSchema } from '../../transactions/dto/transaction.dto.js';

const paymentTargetSchema = z.object({ contractId: idSchema, kind: paymentKindSchema });

const quoteRequestSchema = paymentTargetSchema.extend({
  amountKrw: positiveKrwSchema,
  paymentAccountId: idSchema,
  dueDate: z.iso
    .date()
    .optional()
    .describe('For a premium: the installment that the member saw. Any other is refused.'),
});

export class PaymentTargetDto extends createZodDto(paymentTargetSchema) {}

export class AmountLimitDto extends createZodDto(
  z.object({ maxAmountKrw: krwSchema.nullable().describe('Null when the kind has no limit') }),
) {}

export class QuoteRequestDto extends createZodDto(quoteRequestSchema) {}

export class QuoteDto extends createZodDto(
  z.object({
    amountKrw: krwSchema,
    feeKrw: krwSchema,
    totalKrw: krwSchema.describe('Debited from the account; for a redemption, the estimated proceeds'),
    balanceAfterKrw: krwSchema,
    requiresSecurityDevice: z.boolean(),
  }),
) {}

export class CreateTransactionDto extends createZodDto(
  quoteRequestSchema.extend({
    feeKrw: krwSchema.describe('The quoted fee that the member confirmed'),
    ...firstFactorSchema.shape,
    securityCode: securityCodeSchema.optional(),
  }),
) {}

export class CreatedTransactionDto extends createZodDto(
  transactionSchema.extend({
    isReplay: z.boolean().describe('An earlier request with this Idempotency-Key created it'),
  }),
) {}
