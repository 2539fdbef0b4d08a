import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { type CoreContract, coreContractSchema, coreHistoryEntrySchema } from './core-contract.schema.js';
import { CoreSystemClient } from './core-system.client.js';

const contractWithHistorySchema = z.object({ contract: coreContractSchema, history: z.array(coreHistoryEntrySchema) });
const contractListSchema = z.object({ items: z.array(contractWithHistorySchema) });

export type CoreContractWithHistory = z.output<typeof contractWithHistorySchema>;

interface PensionRequest {
  /** Null for a self-employed customer. */
  employer: string | null;
  accountId: string;
  monthlyKrw: string;
}

@Injectable()
export class CoreContractsGateway {
  constructor(private readonly client: CoreSystemClient) {}

  async listContracts(ci: string): Promise<CoreContractWithHistory[]> {
    const { items } = await this.client.sendRequest({
      method: 'GET',
      path: '/contracts',
      ci,
      responseSchema: contractListSchema,
    });
    return items;
  }

  /** Idempotent: the core system opens one contract for each `applicationId` and returns it again. */
  openPension(ci: string, applicationId: string, request: PensionRequest): Promise<CoreContract> {
    return this.client.sendRequest({
      method: 'PUT',
      path: `/pensions/${applicationId}`,
      ci,
      body: request,
      responseSchema: coreContractSchema,
    });
  }
}
