import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { StartupError } from '../errors/startup-error.js';
import { API_PREFIX } from './api-prefix.js';

/** Serves the exported web app. Every screen's URL receives index.html, where the client routes it. */
export async function serveWebApp(fastify: FastifyInstance, directory: string): Promise<void> {
  if (!existsSync(resolve(directory, 'index.html'))) {
    throw new StartupError(`WEB_APP_DIRECTORY ${directory} has no index.html. Run: npm run build`);
  }

  await fastify.register(fastifyStatic, { root: resolve(directory), wildcard: false });
  fastify.get('/*', (request, reply) => {
    const isPageRequest = !request.url.startsWith(`${API_PREFIX}/`) && request.headers.accept?.includes('text/html');
    if (isPageRequest) {
      reply.sendFile('index.html');
    } else {
      reply.callNotFound();
    }
  });
}
