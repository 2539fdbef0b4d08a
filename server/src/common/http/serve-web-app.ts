import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { StartupError } from '../errors/startup-error.js';
import { API_PREFIX } from './api-prefix.js';

/** Serves a single-page app under `pathPrefix`. Every page's URL receives index.html, where the client routes it. */
export async function serveWebApp(fastify: FastifyInstance, directory: string, pathPrefix = ''): Promise<void> {
  const root = resolve(directory);
  if (!existsSync(resolve(root, 'index.html'))) {
    throw new StartupError(`Directory ${directory} has no index.html. Run: npm run build`);
  }

  function sendPage(request: FastifyRequest, reply: FastifyReply): void {
    const isPageRequest = !request.url.startsWith(`${API_PREFIX}/`) && request.headers.accept?.includes('text/html');
    if (isPageRequest) {
      reply.sendFile('index.html');
    } else {
      reply.callNotFound();
    }
  }

  await fastify.register(async (scope) => {
    await scope.register(fastifyStatic, { root, prefix: `${pathPrefix}/`, wildcard: false, index: false });
    scope.get(`${pathPrefix}/*`, sendPage);
    if (pathPrefix) {
      scope.get(pathPrefix, (_request, reply) => reply.redirect(`${pathPrefix}/`));
    }
  });
}
