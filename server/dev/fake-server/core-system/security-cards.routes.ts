import { randomInt } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import {
  type CardChallenge,
  cardChallengeSchema,
} from '../../../src/gateways/core-system/core-security-cards.gateway.js';
import { deriveCardCodes } from '../../fixtures/security-cards.js';
import type { Customer, FakeState } from '../state.js';
import { getRequestCustomer } from './request-customer.js';

const serialSchema = z.object({ serial: z.string() });
const answerSchema = cardChallengeSchema.extend({ serial: z.string(), answer: z.string() });

export function addCoreSecurityCardRoutes(server: FastifyInstance, state: FakeState): void {
  server.post('/core/security-card-lookups', (request) => ({
    isIssued: getRequestCustomer(state, request).cardSerials.includes(serialSchema.parse(request.body).serial),
  }));

  server.post('/core/security-card-checks', (request) => {
    const { serial, answer, ...challenge } = answerSchema.parse(request.body);
    return {
      isCorrect:
        getRequestCustomer(state, request).cardSerials.includes(serial) &&
        answer === deriveCardAnswer(serial, challenge),
    };
  });
}

/** Returns the new card's serial. */
export function issueSecurityCard(customer: Customer): string {
  const serial = String(randomInt(1e9, 1e10));
  customer.cardSerials.unshift(serial);
  return serial;
}

export function deriveCardAnswer(serial: string, { firstPosition, secondPosition }: CardChallenge): string {
  const codes = deriveCardCodes(serial);
  return `${codes[firstPosition - 1]?.slice(0, 2)}${codes[secondPosition - 1]?.slice(2)}`;
}
