import { randomUUID } from 'node:crypto';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { CERTIFICATE_PROVIDERS } from '../fixtures/certificate-providers.js';
import { personalDetailsSchema } from './identity.routes.js';
import { addMessage, deriveCi, type FakeApproval, type FakeState } from './state.js';

const APPROVAL_TTL_SECONDS = 300;

const approvalRequestSchema = personalDetailsSchema.extend({ providerCode: z.string() });
const requestParamsSchema = z.object({ requestId: z.string() });

export function addCertificateProviderRoutes(server: FastifyInstance, state: FakeState): void {
  function findApproval(request: FastifyRequest): FakeApproval | undefined {
    const { requestId } = requestParamsSchema.parse(request.params);
    return state.approvals.find((approval) => approval.requestId === requestId);
  }

  server.get('/certificate-provider/providers', () => ({ items: CERTIFICATE_PROVIDERS }));

  server.post('/certificate-provider/requests', (request, reply) => {
    const { providerCode, ...person } = approvalRequestSchema.parse(request.body);
    const provider = CERTIFICATE_PROVIDERS.find(({ code }) => code === providerCode);
    if (!provider?.isAvailable) {
      return reply.status(503).send();
    }
    const requestId = randomUUID();
    state.approvals.push({ requestId, phone: person.phone, ci: deriveCi(person), state: 'pending', isVerified: false });
    addMessage(state, { phone: person.phone, text: `[${provider.name}] 온담 로그인 인증 요청이 왔어요.` });
    return { requestId, expiresInSeconds: APPROVAL_TTL_SECONDS };
  });

  server.get('/certificate-provider/requests/:requestId', (request) => ({
    state: findApproval(request)?.state ?? 'expired',
  }));

  server.post('/certificate-provider/requests/:requestId/verify', (request, reply) => {
    const approval = findApproval(request);
    if (approval?.state !== 'approved' || approval.isVerified) {
      return reply.status(409).send();
    }
    approval.isVerified = true;
    return { ci: approval.ci };
  });
}
