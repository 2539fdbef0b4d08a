import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { pinSchema } from '../../credentials/pin-policy.js';
import { DELETION_STATES, type DeletionRequest } from '../deletion-request.entity.js';

const requestSchema = z.object({
  id: z.string(),
  state: z.enum(DELETION_STATES),
  closesAccount: z.boolean(),
  requestedAt: z.iso.datetime(),
  dataDeletedAt: z.iso.datetime().nullable().describe('Set before doneAt while a closure waits'),
  doneAt: z.iso.datetime().nullable(),
});

const blockerSchema = z.enum(['pending_transaction', 'open_claim', 'open_irp_application']);

export type ClosureBlocker = z.output<typeof blockerSchema>;

export class CreateDeletionRequestDto extends createZodDto(
  z.object({ pin: pinSchema, closesAccount: z.boolean().optional() }),
) {}

export class DeletionRequestDto extends createZodDto(requestSchema) {}

export class DeletionRequestListDto extends createZodDto(
  z.object({
    items: z.array(requestSchema).describe('The latest requests, newest first'),
    closureBlockers: z.array(blockerSchema).describe('What a closure of the account waits for'),
  }),
) {}

export function mapToDeletionRequestDto(request: DeletionRequest): DeletionRequestDto {
  return {
    ...request,
    requestedAt: request.requestedAt.toISOString(),
    dataDeletedAt: request.dataDeletedAt?.toISOString() ?? null,
    doneAt: request.doneAt?.toISOString() ?? null,
  };
}
