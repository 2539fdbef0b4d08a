import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { coreContractSchema, coreHistoryEntrySchema } from './core-contract.schema.js';
import { CoreSystemClient } from './core-system.client.js';

const contractWithHistorySchema = z.object({ contract: coreContractSchema, history: z.array(coreHistoryEntrySchema) });
const contractListSchema = z.object({ items: z.array(contractWithHistorySchema) });

export type CoreContractWithHistory = z.output<typeof contractWithHistorySchema>;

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
}
