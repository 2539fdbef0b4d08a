import type { FastifyRequest } from 'fastify';

export function isReadRequest({ method }: FastifyRequest): boolean {
  return method === 'GET' || method === 'HEAD' || method === 'OPTIONS';
}
