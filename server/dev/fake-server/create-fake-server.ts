import { fastify, type FastifyInstance } from 'fastify';
import { FAKE_API_KEY } from '../dev-environment.js';
import { addCertificateProviderRoutes } from './certificate-provider.routes.js';
import { addControlRoutes } from './control.routes.js';
import { addCoreAccountRoutes } from './core-system/accounts.routes.js';
import { addCoreContractRoutes } from './core-system/contracts.routes.js';
import { addCorePayoutRoutes } from './core-system/payouts.routes.js';
import { addCorePensionRoutes } from './core-system/pensions.routes.js';
import { addCoreSecurityCardRoutes } from './core-system/security-cards.routes.js';
import { addExchangeRateRoutes } from './exchange-rates.routes.js';
import { addFaultHooks, type Fault } from './faults.js';
import { addIdentityRoutes } from './identity.routes.js';
import { addMyDataHoldingRoutes } from './my-data/holdings.routes.js';
import { addMyDataOauthRoutes } from './my-data/oauth.routes.js';
import { addPkiRoutes } from './pki/pki.routes.js';
import { addSmsRoutes } from './sms.routes.js';
import type { FakeState } from './state.js';

export interface FakeServer {
  server: FastifyInstance;
  state: FakeState;
  faults: Fault[];
}

/** One HTTP server that implements every external system, plus a control page and API. */
export function createFakeServer(state: FakeState): FakeServer {
  const server = fastify({ forceCloseConnections: true });
  const faults: Fault[] = [];

  server.register((control) => addControlRoutes(control, state, faults));
  server.register((systems, _options, done) => {
    systems.addHook('onRequest', async (request, reply) => {
      if (request.headers.authorization !== `Bearer ${FAKE_API_KEY}`) {
        await reply.status(401).send();
      }
    });
    addFaultHooks(systems, faults);
    addSmsRoutes(systems, state);
    addIdentityRoutes(systems, state);
    addCoreContractRoutes(systems, state);
    addCorePayoutRoutes(systems, state);
    addCorePensionRoutes(systems, state);
    addCoreAccountRoutes(systems, state);
    addCoreSecurityCardRoutes(systems, state);
    addCertificateProviderRoutes(systems, state);
    done();
  });
  // These are public, or carry their credentials in a query, a form or a member's token.
  server.register((systems, _options, done) => {
    addFaultHooks(systems, faults);
    addPkiRoutes(systems, state.authority);
    addExchangeRateRoutes(systems, state);
    addMyDataOauthRoutes(systems, state);
    addMyDataHoldingRoutes(systems, state);
    done();
  });
  return { server, state, faults };
}
