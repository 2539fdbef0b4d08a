import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { certificateProofSchema } from '../../certificates/dto/certificate.dto.js';
import { firstFactorSchema } from '../../credentials/dto/auth-method.dto.js';
import { CONSENT_SCOPES, INDUSTRIES } from '../../gateways/my-data/my-data.types.js';
import { CONNECTION_STATES, getCurrentState, isRenewable } from '../connection-state.js';
import type { Connection } from '../connection.entity.js';

const MAX_INSTITUTION_COUNT = 300;

export const connectionSchema = z.object({
  id: z.string(),
  institutionCode: z.string(),
  institutionName: z.string(),
  institutionNameEn: z.string(),
  industry: z.enum(INDUSTRIES),
  state: z.enum(CONNECTION_STATES),
  consentUntil: z.iso.date().describe('The last day of the consent'),
  isRenewable: z.boolean().describe('The consent has ended or ends within 30 days'),
  isSyncing: z.boolean(),
  lastSyncAt: z.iso.datetime().nullable(),
});

const selectionSchema = z.object({
  institutionCodes: z
    .array(z.string().regex(/^[A-Za-z\d]{1,20}$/))
    .min(1)
    .max(MAX_INSTITUTION_COUNT),
});

export class InstitutionSelectionDto extends createZodDto(selectionSchema) {}

export class LinkInstitutionsDto extends createZodDto(
  selectionSchema.extend({
    ...firstFactorSchema.shape,
    certificateProof: certificateProofSchema.optional().describe('Instead of the PIN: a registered joint certificate'),
  }),
) {}

export class InstitutionListDto extends createZodDto(
  z.object({
    items: z.array(z.object({ code: z.string(), name: z.string(), nameEn: z.string(), industry: z.enum(INDUSTRIES) })),
    consentUntil: z.iso.date().describe('The last day of a consent given today'),
    scope: z.enum(CONSENT_SCOPES).describe('A minor can link deposits only'),
  }),
) {}

export class ConnectionListDto extends createZodDto(z.object({ items: z.array(connectionSchema) })) {}

export function mapToConnectionDto(connection: Connection): z.output<typeof connectionSchema> {
  return {
    ...connection,
    state: getCurrentState(connection),
    isRenewable: isRenewable(connection),
    isSyncing: connection.syncId !== null,
    lastSyncAt: connection.lastSyncAt?.toISOString() ?? null,
  };
}
