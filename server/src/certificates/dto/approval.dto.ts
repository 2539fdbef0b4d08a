import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { providerSchema } from '../../gateways/certificate-provider/certificate-provider.gateway.js';

export class ProviderListDto extends createZodDto(z.object({ items: z.array(providerSchema) })) {}

export class ApprovalRequestDto extends createZodDto(
  z.object({ requestToken: z.string(), expiresInSeconds: z.int() }),
) {}
