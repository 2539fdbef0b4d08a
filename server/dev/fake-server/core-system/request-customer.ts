import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { type Customer, type FakeState, getOrCreateCustomer } from '../state.js';

export function getRequestCustomer(state: FakeState, request: FastifyRequest): Customer {
  return getOrCreateCustomer(state, z.string().parse(request.headers['x-customer-ci']));
}
