import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { approvalStateSchema } from '../../src/gateways/certificate-provider/certificate-provider.gateway.js';
import { DEV_PORTS } from '../dev-ports.js';
import { deriveCardCodes } from '../fixtures/security-cards.js';
import { TEST_LOGINS } from '../fixtures/test-logins.js';
import { renderControlPage } from './control-page.js';
import { issueSecurityCard } from './core-system/security-cards.routes.js';
import { type Fault, faultSchema } from './faults.js';
import { getMyDataAccount, myDataSettingsSchema } from './my-data/accounts.js';
import { type FakeState, getOrCreateCustomer } from './state.js';

const customerQuerySchema = z.object({ ci: z.string() });
const approvalDecisionSchema = z.object({ phone: z.string(), state: approvalStateSchema, ci: z.string().optional() });
const myDataChangeSchema = customerQuerySchema.extend({
  institutionCode: z.string(),
  ...myDataSettingsSchema.partial().shape,
});
const feeChangeSchema = customerQuerySchema.extend({ prepaymentFeeRatePct: z.string() });

export async function addControlRoutes(server: FastifyInstance, state: FakeState, faults: Fault[]): Promise<void> {
  await server.register(cors);

  server.get('/', (request, reply) =>
    reply.type('text/html').send(renderControlPage(state, faults, `${request.hostname}:${DEV_PORTS.expo}`)),
  );

  server.get('/control/messages', () => ({ items: state.messages }));

  server.get('/control/test-logins', () => ({ items: TEST_LOGINS }));

  server.get('/control/payments', (request) => {
    const { contracts } = getOrCreateCustomer(state, customerQuerySchema.parse(request.query).ci);
    return { items: contracts.flatMap(({ history }) => history).filter(({ transactionId }) => transactionId !== null) };
  });

  server.post('/control/fee-changes', (request) => {
    const { ci, prepaymentFeeRatePct } = feeChangeSchema.parse(request.body);
    const loans = getOrCreateCustomer(state, ci).contracts.filter(({ contract }) => contract.type === 'loan');
    for (const { contract } of loans) {
      contract.terms.prepaymentFeeRatePct = prepaymentFeeRatePct;
      contract.version += 1;
    }
    return { changedCount: loans.length };
  });

  server.post('/control/account-closures', (request) => {
    const { accounts } = getOrCreateCustomer(state, customerQuerySchema.parse(request.body).ci);
    return { accountId: accounts.shift()?.accountId };
  });

  server.post('/control/security-cards', (request) => {
    const serial = issueSecurityCard(getOrCreateCustomer(state, customerQuerySchema.parse(request.body).ci));
    return { serial, codes: deriveCardCodes(serial) };
  });

  server.post('/control/approvals', (request) => {
    const decision = approvalDecisionSchema.parse(request.body);
    const approvals = state.approvals.filter(
      (approval) => approval.phone === decision.phone && approval.state === 'pending',
    );
    for (const approval of approvals) {
      approval.state = decision.state;
      approval.ci = decision.ci ?? approval.ci;
    }
    return { changedCount: approvals.length };
  });

  server.post('/control/mydata', (request) => {
    const { ci, institutionCode, ...settings } = myDataChangeSchema.parse(request.body);
    return Object.assign(getMyDataAccount(state, ci, institutionCode), settings);
  });

  server.post('/control/faults', (request) => {
    faults.push(faultSchema.parse(request.body));
    return { items: faults };
  });

  server.delete('/control/faults', () => {
    faults.length = 0;
    return { items: faults };
  });
}
