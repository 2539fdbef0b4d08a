import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { addMessage, type FakeState } from './state.js';

const messageSchema = z.object({ phone: z.string(), text: z.string() });

export function addSmsRoutes(server: FastifyInstance, state: FakeState): void {
  server.post('/sms/messages', (request) => {
    addMessage(state, messageSchema.parse(request.body));
    return { messageId: randomUUID() };
  });
}
