import { randomUUID } from 'node:crypto';
import cookie from '@fastify/cookie';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { AppModule } from './app.module.js';
import { API_PREFIX } from './common/http/api-prefix.js';
import { findOriginError } from './common/http/check-origin.js';
import { setSecurityHeaders } from './common/http/security-headers.js';
import { serveWebApp } from './common/http/serve-web-app.js';
import { PinoLogger } from './common/logging/pino-logger.js';
import type { Config } from './config/config.js';
import { registerUploadParser } from './files/file-http.js';
import { MetricsService } from './metrics/metrics.service.js';

const MAX_JSON_BODY_SIZE_BYTES = 65_536;
/** Enough to receive 10 MB at 140 kbit/s. Fastify sets no limit, so a stalled upload would keep its temporary file. */
const REQUEST_TIMEOUT_MS = 600_000;

export async function createApp(config: Config): Promise<NestFastifyApplication> {
  const logger = new PinoLogger(config.LOG_LEVEL);
  const adapter = new FastifyAdapter({
    bodyLimit: MAX_JSON_BODY_SIZE_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    genReqId: () => randomUUID(),
    trustProxy: config.TRUSTED_PROXIES.length > 0 && config.TRUSTED_PROXIES,
  });
  const app = await NestFactory.create<NestFastifyApplication>(AppModule.forRoot(config), adapter, {
    logger,
    abortOnError: false,
    // Leaves Fastify's JSON parser only. Nest would add form bodies, which any site can post without CORS.
    bodyParser: false,
  });

  app.setGlobalPrefix(API_PREFIX);
  const fastify = app.getHttpAdapter().getInstance();
  fastify.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    // Without it, browsers and the phones' HTTP clients write member data to their disk caches. Public files replace it.
    reply.header('cache-control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, () => done(findOriginError(request, config.CORS_ORIGINS)));
  });
  await app.register(cookie);
  if (config.CORS_ORIGINS.length > 0) {
    app.enableCors({
      origin: config.CORS_ORIGINS,
      credentials: true,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    });
  }

  registerUploadParser(fastify);
  const metricsService = app.get(MetricsService);
  fastify.addHook('onResponse', (request, reply, done) => {
    logger.logResponse(request, reply);
    metricsService.recordResponse(request, reply);
    done();
  });
  if (config.WEB_APP_DIRECTORY) {
    await serveWebApp(fastify, config.WEB_APP_DIRECTORY);
  }
  if (config.CONSOLE_DIRECTORY) {
    await serveWebApp(fastify, config.CONSOLE_DIRECTORY, '/console');
  }
  return app;
}
