import { crc32 } from 'node:zlib';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { getToday } from '../../../src/common/dates.js';
import { krwSchema } from '../../../src/common/money.js';
import type { CoreContract } from '../../../src/gateways/core-system/core-contract.schema.js';
import { createContractDefaults } from '../../fixtures/contract-defaults.js';
import { getRelativeDate } from '../../fixtures/history.js';
import type { FakeState } from '../state.js';
import { getRequestCustomer } from './request-customer.js';

const pensionParamsSchema = z.object({ applicationId: z.uuid() });
const pensionSchema = z.object({ employer: z.string().nullable(), accountId: z.string(), monthlyKrw: krwSchema });

export function addCorePensionRoutes(server: FastifyInstance, state: FakeState): void {
  server.put('/core/pensions/:applicationId', (request) => {
    const contractNo = deriveContractNo(pensionParamsSchema.parse(request.params).applicationId);
    const { contracts } = getRequestCustomer(state, request);
    const openedEntry = contracts.find(({ contract }) => contract.contractNo === contractNo);
    if (openedEntry) {
      return openedEntry.contract;
    }

    const contract = createIrpContract(contractNo, pensionSchema.parse(request.body).monthlyKrw);
    contracts.push({ contract, history: [] });
    return contract;
  });
}

function deriveContractNo(applicationId: string): string {
  const digits = String(crc32(applicationId)).padStart(10, '0');
  return `90${digits.slice(0, 2)}-${digits.slice(2, 6)}-${digits.slice(6)}`;
}

function createIrpContract(contractNo: string, monthlyKrw: string): CoreContract {
  return {
    ...createContractDefaults(),
    contractNo,
    type: 'pension',
    productName: '온담 다이렉트 IRP',
    productNameEn: 'Ondam Direct IRP',
    principalKrw: '0',
    balanceKrw: '0',
    nextDueDate: getRelativeDate({ months: 1 }),
    nextDueAmount: monthlyKrw,
    terms: { startDate: getToday(), annualFeeRatePct: '0.2', riskLevel: 'low' },
  };
}
