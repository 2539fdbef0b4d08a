import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';

const fileSchema = z.base64().min(1).max(32_000);

/** The member's files as they were picked, still encrypted with the certificate password. */
export const certificateBundleSchema = z.discriminatedUnion('format', [
  z.object({ format: z.literal('pkcs12'), pkcs12: fileSchema }),
  z.object({ format: z.literal('npki'), certificate: fileSchema, encryptedKey: fileSchema }),
]);

export class TransferContentDto extends createZodDto(z.object({ bundle: certificateBundleSchema })) {}

export class TransferDto extends createZodDto(z.object({ code: z.string(), expiresInSeconds: z.int() })) {}

export class RedeemTransferDto extends createZodDto(z.object({ code: z.string().max(100) })) {}
