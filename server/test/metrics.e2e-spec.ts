import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { expect, it } from 'vitest';
import { MetricsService } from '../src/metrics/metrics.service.js';
import { api, app } from './support/stack.js';

it('labels request metrics with the route pattern', async () => {
  const metricsUrl = await app.get(MetricsService).startListening('127.0.0.1', 0);
  await api.get(`/culture/${randomUUID()}`);

  const { text } = await supertest(metricsUrl).get('/metrics');

  expect(text).toContain('http_request_duration_seconds_count{method="GET",route="/api/culture/:id",status="404"} 1');
});
