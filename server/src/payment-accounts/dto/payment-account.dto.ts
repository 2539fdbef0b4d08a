import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { bankSchema } from '../../gateways/core-system/core-accounts.gateway.js';

export const paymentAccountSchema = bankSchema.extend({ id: z.string(), lastFourDigits: z.string() });

export class PaymentAccountDto extends createZodDto(paymentAccountSchema) {}

export class PaymentAccountListDto extends createZodDto(
  z.object({ items: z.array(paymentAccountSchema).describe('The default account comes first') }),
) {}

export class BankListDto extends createZodDto(z.object({ items: z.array(bankSchema) })) {}

export class BankAccountDto extends createZodDto(
  z.object({ bankCode: z.string().regex(/^\d{3}$/, 'expected 3 digits'), accountNumber: z.string().max(100) }),
) {}
