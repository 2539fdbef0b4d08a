import { existsSync } from 'node:fs';
import { relative, resolve, sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { StartupError } from '../errors/startup-error.js';
import { API_PREFIX } from './api-prefix.js';

/** Expo and Vite put a content hash in the name of every file in these directories. */
const HASHED_DIRECTORIES = ['_expo', 'assets'];

/** Build records, and the compressed copies, which are served under the name of their source. */
const UNLISTED_FILES = ['metadata.json', '**/*.{map,br,gz}'];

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
    await scope.register(fastifyStatic, {
      root,
      prefix: `${pathPrefix}/`,
      wildcard: false,
      index: false,
      globIgnore: UNLISTED_FILES,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (reply, path) => {
        reply.header('cache-control', getCacheControl(relative(root, path)));
      },
    });
    scope.get(`${pathPrefix}/*`, sendPage);
    if (pathPrefix) {
      scope.get(pathPrefix, (_request, reply) => reply.redirect(`${pathPrefix}/`));
    }
  });
}

function getCacheControl(relativePath: string): string {
  if (relativePath.startsWith('index.html')) {
    return 'no-store';
  }
  const isHashed = HASHED_DIRECTORIES.some((directory) => relativePath.startsWith(`${directory}${sep}`));
  return isHashed ? 'public, max-age=31536000, immutable' : 'no-cache';
}
