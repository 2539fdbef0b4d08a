import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { IdentityCheck } from '../../src/gateways/identity/identity.gateway.js';
import { deriveCi, type FakeState, getOrCreateCustomer } from './state.js';

/** The one name that the fake carrier reports as not matching its number. */
export const MISMATCHING_NAME = '불일치';

export const personalDetailsSchema = z.object({ name: z.string(), birthDate: z.iso.date(), phone: z.string() });

export function addIdentityRoutes(server: FastifyInstance, state: FakeState): void {
  server.post('/identity/identity-checks', (request): IdentityCheck => {
    const details = personalDetailsSchema.parse(request.body);
    if (details.name === MISMATCHING_NAME) {
      return { result: 'mismatch' };
    }
    const ci = deriveCi(details);
    getOrCreateCustomer(state, ci).phone = details.phone;
    return { result: 'match', ci };
  });
}
