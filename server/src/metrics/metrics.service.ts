import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { fastify, type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import { collectDefaultMetrics, Histogram, Registry } from 'prom-client';
import { API_PREFIX } from '../common/http/api-prefix.js';

@Injectable()
export class MetricsService implements OnApplicationShutdown {
  readonly registry = new Registry();
  private readonly requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Duration of HTTP requests by route pattern',
    labelNames: ['method', 'route', 'status'],
    registers: [this.registry],
  });
  private server: FastifyInstance | null = null;

  recordResponse(request: FastifyRequest, reply: FastifyReply): void {
    // A URL as the label would expose ids and create a series for each.
    const pattern = request.routeOptions.url;
    const route = pattern?.startsWith(API_PREFIX) ? pattern : 'other';
    this.requestDuration.observe({ method: request.method, route, status: reply.statusCode }, reply.elapsedTime / 1000);
  }

  /** Serves `/metrics` apart from the API, so the public proxy cannot reach it. Returns the server's URL. */
  async startListening(host: string, port: number): Promise<string> {
    collectDefaultMetrics({ register: this.registry });
    this.server = fastify();
    this.server.get('/metrics', async (_request, reply) =>
      reply.type(this.registry.contentType).send(await this.registry.metrics()),
    );
    return this.server.listen({ host, port });
  }

  async onApplicationShutdown(): Promise<void> {
    await this.server?.close();
  }
}
