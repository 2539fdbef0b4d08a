import { setTimeout } from 'node:timers/promises';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

/** Longer than the default gateway timeout. */
const FAULT_DELAY_MS = 8000;

export const faultSchema = z.object({
  /** A prefix of `METHOD /path`, such as `PUT /core/transactions`. */
  route: z.string(),
  /** `error` answers 503 unprocessed; `delay` and `lost_response` process the request first. */
  mode: z.enum(['error', 'delay', 'lost_response']),
  remainingCount: z.coerce.number().int().positive().default(1),
  /** Restricts the fault to one customer's requests. */
  ci: z.string().optional(),
});

export interface Fault extends z.output<typeof faultSchema> {
  /** Decides for each matching request whether the fault applies. */
  shouldApply?: () => boolean;
}

export function addFaultHooks(server: FastifyInstance, faults: Fault[]): void {
  server.addHook('onRequest', async (request, reply) => {
    if (consumeFault(faults, request, 'error')) {
      await reply.status(503).send();
    }
  });

  server.addHook('onSend', async (request) => {
    if (consumeFault(faults, request, 'delay')) {
      await setTimeout(FAULT_DELAY_MS, undefined, { ref: false });
    }
    if (consumeFault(faults, request, 'lost_response')) {
      request.socket.destroy();
    }
  });
}

function consumeFault(faults: Fault[], request: FastifyRequest, mode: Fault['mode']): boolean {
  const fault = faults.find(
    (candidate) =>
      candidate.mode === mode &&
      candidate.remainingCount > 0 &&
      `${request.method} ${request.url}`.startsWith(candidate.route) &&
      (!candidate.ci || candidate.ci === request.headers['x-customer-ci']) &&
      (candidate.shouldApply?.() ?? true),
  );
  if (fault) {
    fault.remainingCount -= 1;
  }
  return fault !== undefined;
}
